import { getTokenPair, type PoolTokens } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import TokenAvatar from './TokenAvatar';

type Props = { pool: PoolTokens };

export default function TokenPairAvatar({ pool }: Props) {
  const { base, quote } = getTokenPair(pool);
  return (
    <View aria-hidden style={styles.pair}>
      <TokenAvatar network={pool.network} token={base} />
      <View style={styles.overlap}>
        <TokenAvatar network={pool.network} token={quote} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  overlap: { marginLeft: -spacing.sm },
});
