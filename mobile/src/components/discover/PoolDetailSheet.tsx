import {
  addressSchema,
  getPairName,
  getPoolExplorerUrl,
  getTokenPair,
  type Pool,
} from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import Sheet from '../common/Sheet';
import TokenWarning from '../positionDetail/TokenWarning';
import AddressRow from './AddressRow';
import PoolFigureTiles from './PoolFigureTiles';
import PoolIdentity from './PoolIdentity';
import PoolPositions from './PoolPositions';
import PoolPrice from './PoolPrice';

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
      <TokenWarning pool={pool} />
      <PoolPrice pool={pool} />
      <PoolFigureTiles pool={pool} />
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
