import {
  getPairName,
  getPoolExplorerUrl,
  getTokenPair,
  isSingletonPoolId,
  type Pool,
} from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import X from 'lucide-react-native/icons/x';
import { Linking, StyleSheet, View } from 'react-native';
import AddressRow from '../common/AddressRow';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ListCard from '../common/ListCard';
import Sheet from '../common/Sheet';
import TokenWarning from '../tokens/TokenWarning';
import PoolFigureTiles from './PoolFigureTiles';
import PoolIdentity from './PoolIdentity';
import PoolPositions from './PoolPositions';
import PoolPrice from './PoolPrice';

type Props = { pool: Pool; onClose: () => void };

export default function PoolDetailSheet({ pool, onClose }: Props) {
  const navigation = useNavigation();
  const pair = getTokenPair(pool);
  const isContract = !isSingletonPoolId(pool.address);

  function openPosition(positionId: string) {
    onClose();
    navigation.navigate('PositionDetail', { positionId });
  }

  return (
    <Sheet
      title={`${getPairName(pool)} pool`}
      header={
        <View style={styles.header}>
          <View style={styles.identity}>
            <PoolIdentity pool={pool} titleVariant="section" />
          </View>
          <IconButton
            icon={X}
            label="Close pool"
            variant="plain"
            color="textSecondary"
            onPress={onClose}
          />
        </View>
      }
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1 },
});
