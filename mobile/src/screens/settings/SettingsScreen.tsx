import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function SettingsScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Settings" />
    </ScreenFrame>
  );
}
