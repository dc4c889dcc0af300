import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function WalletsScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Wallets" />
    </ScreenFrame>
  );
}
