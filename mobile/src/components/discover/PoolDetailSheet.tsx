import {
  addressSchema,
  formatPercent,
  formatPoolPrice,
  formatPriceUnit,
  formatUsdCompact,
  getPairName,
  getPoolExplorerUrl,
  getTokenPair,
  type Pool,
} from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, View } from 'react-native';
import PriceChart from '../chart/PriceChart';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import AddressRow from './AddressRow';
import PoolIdentity from './PoolIdentity';
import PoolPositions from './PoolPositions';

type Props = { pool: Pool; onClose: () => void };

export default function PoolDetailSheet({ pool, onClose }: Props) {
  const navigation = useNavigation();
  const pair = getTokenPair(pool);
  const isContract = addressSchema.safeParse(pool.address).success;

  function openPosition(positionId: string) {
    onClose();
    navigation.navigate('PositionDetail', { positionId });
  }

  return (
    <Sheet
      title={`${getPairName(pool)} pool`}
      header={<PoolIdentity pool={pool} titleVariant="section" />}
      onClose={onClose}
    >
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {formatPriceUnit(pair)}
        </AppText>
        <AppText variant="headline">{formatPoolPrice(pool)}</AppText>
      </View>
      <PriceChart pool={pool} poolId={pool.id} updatedAt={pool.updatedAt} />
      <ListCard>
        <ListRow title="TVL" value={formatUsdCompact(pool.tvlUsd)} />
        <ListRow
          title="24h volume"
          value={formatUsdCompact(pool.volume24hUsd)}
        />
        <ListRow title="24h fees" value={formatUsdCompact(pool.fees24hUsd)} />
        <ListRow title="Fee APR" value={formatPercent(pool.feeApr)} />
      </ListCard>
      <PoolPositions poolId={pool.id} onPress={openPosition} />
      <ListCard>
        <AddressRow title={pair.base.symbol} address={pair.base.address} />
        <AddressRow title={pair.quote.symbol} address={pair.quote.address} />
        <AddressRow
          title={isContract ? 'Pool' : 'Pool ID'}
          address={pool.address}
        />
      </ListCard>
      <Button
        title={
          isContract ? 'View on explorer' : 'View pool manager on explorer'
        }
        variant="secondary"
        icon={ExternalLink}
        onPress={() => Linking.openURL(getPoolExplorerUrl(pool))}
      />
    </Sheet>
  );
}
