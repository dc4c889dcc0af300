import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function AlertHistoryScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="AlertHistory" />
    </ScreenFrame>
  );
}
