import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function FolderScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Folder" />
    </ScreenFrame>
  );
}
