import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function PrivacyScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Privacy" />
    </ScreenFrame>
  );
}
