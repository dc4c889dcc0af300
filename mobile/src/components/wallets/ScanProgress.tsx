import { NETWORK_IDS, type Wallet } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';

type Props = { wallet: Wallet };

export default function ScanProgress({ wallet }: Props) {
  const scannedCount = Object.keys(wallet.networkScans).length;
  return (
    <View style={styles.progress}>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * scannedCount) / NETWORK_IDS.length}%` },
          ]}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        Scanning: {scannedCount} of {NETWORK_IDS.length} networks
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  track: {
    height: sizes.track,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: sizes.track,
    minWidth: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
