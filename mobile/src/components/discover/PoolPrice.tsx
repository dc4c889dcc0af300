import {
  formatPoolPrice,
  formatPriceUnit,
  getTokenPair,
  type Pool,
} from '@rangebell/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import { usePriceFlip } from '../../hooks/positions/usePriceFlip';
import PriceChart from '../chart/PriceChart';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

type Props = { pool: Pool };

export default function PoolPrice({ pool }: Props) {
  const { isFlipped, flipPrice } = usePriceFlip(pool);
  return (
    <>
      <View style={styles.header}>
        <View accessible style={styles.price}>
          <AppText variant="caption" color="textSecondary">
            {formatPriceUnit(getTokenPair(pool, isFlipped))}
          </AppText>
          <AppText variant="headline">
            {formatPoolPrice(pool, isFlipped)}
          </AppText>
        </View>
        <IconButton
          icon={ArrowLeftRight}
          label="Flip price"
          onPress={flipPrice}
        />
      </View>
      <PriceChart
        pool={pool}
        poolId={pool.id}
        updatedAt={pool.updatedAt}
        isFlipped={isFlipped}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  price: { flex: 1 },
});
