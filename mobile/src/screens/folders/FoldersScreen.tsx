import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function FoldersScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Folders" />
    </ScreenFrame>
  );
}
