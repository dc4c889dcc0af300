import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function PositionsScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Positions" />
    </ScreenFrame>
  );
}
