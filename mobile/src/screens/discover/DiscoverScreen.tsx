import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';

export default function DiscoverScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Discover" />
    </ScreenFrame>
  );
}
