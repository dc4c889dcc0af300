import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function PositionDetailScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="PositionDetail" />
    </ScreenFrame>
  );
}
