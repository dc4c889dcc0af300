import SearchX from 'lucide-react-native/icons/search-x';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import EmptyState from '../../components/common/EmptyState';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import BalancesCard from '../../components/positionDetail/BalancesCard';
import PositionActions from '../../components/positionDetail/PositionActions';
import PositionHeader from '../../components/positionDetail/PositionHeader';
import PriceCard from '../../components/positionDetail/PriceCard';
import TrackingCard from '../../components/positionDetail/TrackingCard';
import TokenWarning from '../../components/tokens/TokenWarning';
import { usePosition } from '../../hooks/positions/usePosition';
import type { RootStackScreenProps } from '../../navigation/types';

type Props = RootStackScreenProps<'PositionDetail'>;

export default function PositionDetailScreen({ navigation, route }: Props) {
  const { position, query } = usePosition(route.params.positionId);

  if (!position) {
    return (
      <ScreenFrame>
        <ScreenHeader title="Position" onBack={navigation.goBack} />
        <ScreenScrollView>
          {position === null ? (
            <EmptyState
              icon={SearchX}
              title="This position is no longer tracked"
              message="It was burned or sent to another address, or its wallet was removed."
              action={{
                title: 'See all positions',
                onPress: () =>
                  navigation.popTo('Tabs', { screen: 'Positions' }),
              }}
            />
          ) : (
            <QueryFallback query={query} subject="details" />
          )}
        </ScreenScrollView>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame>
      <PositionHeader position={position} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ConnectionBanner updatedAt={position.updatedAt} />
        <TokenWarning pool={position} />
        <PriceCard position={position} />
        <BalancesCard position={position} />
        <TrackingCard position={position} />
        <PositionActions position={position} />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
