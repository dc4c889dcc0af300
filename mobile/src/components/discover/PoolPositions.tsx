import { formatCount, getPoolId, sortPositions } from '@rangebell/core';
import { View } from 'react-native';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import { useWalletNames } from '../../hooks/wallets/useWalletNames';
import AppText from '../common/AppText';
import SectionHeader from '../common/SectionHeader';
import PositionRow from '../positions/PositionRow';

type Props = { poolId: string; onPress: (positionId: string) => void };

/** The sheet is not virtualized, so it shows only the most urgent positions. */
const MAX_ROW_COUNT = 20;

/** The user's own positions in a pool. Renders nothing without any. */
export default function PoolPositions({ poolId, onPress }: Props) {
  const { data: activePositions = [] } = useActivePositions();
  const walletNames = useWalletNames();
  const positions = activePositions.filter(
    position => getPoolId(position.network, position.poolAddress) === poolId,
  );
  if (positions.length === 0) {
    return null;
  }

  const omittedCount = positions.length - MAX_ROW_COUNT;
  return (
    <View>
      <SectionHeader title="Your positions" />
      {sortPositions(positions, 'urgency')
        .slice(0, MAX_ROW_COUNT)
        .map(position => (
          <PositionRow
            key={position.id}
            position={position}
            walletName={walletNames.get(position.walletId)}
            onPress={onPress}
          />
        ))}
      {omittedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          See {formatCount(omittedCount, 'more position')} on the Positions tab.
        </AppText>
      )}
    </View>
  );
}
