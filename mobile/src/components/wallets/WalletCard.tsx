import type { PositionTotals, Wallet } from '@rangebell/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { countStoredPositions, isScanning } from '../../utils/walletScans';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SwipeableRow from '../common/SwipeableRow';
import Touchable from '../common/Touchable';
import IconNote from './IconNote';
import ScanFailure from './ScanFailure';
import ScanProgress from './ScanProgress';
import WalletSummary from './WalletSummary';

type Props = {
  wallet: Wallet;
  totals: PositionTotals | undefined;
  onPress: () => void;
  onDelete: () => void;
};

export default function WalletCard({
  wallet,
  totals,
  onPress,
  onDelete,
}: Props) {
  const isEmpty =
    wallet.scanState === 'done' &&
    !totals &&
    countStoredPositions(wallet) === 0;
  const hasStatus = wallet.scanState !== 'done' || isEmpty || wallet.throttled;

  return (
    // The key stops a recycled list cell from keeping another wallet's swipe or retry state.
    <SwipeableRow
      key={wallet.id}
      actionTitle="Delete"
      actionIcon={Trash}
      onAction={onDelete}
    >
      <Card testID="wallet-card" style={styles.card}>
        <Touchable
          accessibilityHint="Edits the label or copies the address"
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={onDelete}
          onPress={onPress}
          style={styles.summary}
        >
          <WalletSummary wallet={wallet} totals={totals} />
        </Touchable>
        {hasStatus && (
          <View style={styles.status}>
            {isScanning(wallet) && <ScanProgress wallet={wallet} />}
            {wallet.scanState === 'failed' && <ScanFailure wallet={wallet} />}
            {isEmpty && (
              <AppText variant="caption" color="textSecondary">
                No positions found on supported exchanges
              </AppText>
            )}
            {wallet.throttled && (
              <IconNote
                icon={Hourglass}
                color="caution"
                message="Your account is very large, so this wallet is checked less often and its alerts can be late."
              />
            )}
          </View>
        )}
      </Card>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  summary: { paddingVertical: spacing.md },
  status: { gap: spacing.sm, paddingBottom: spacing.md },
});
