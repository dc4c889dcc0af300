import {
  formatCount,
  formatInteger,
  formatUsdRounded,
  getWalletName,
  shortenAddress,
  type PositionTotals,
  type Wallet,
} from '@rangebell/core';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { spacing } from '../../theme';
import { countStoredPositions, isScanning } from '../../utils/walletScans';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';

type Props = { wallet: Wallet; totals: PositionTotals | undefined };

function describeCount({ wallet, totals }: Props): string | null {
  const foundCount = countStoredPositions(wallet);
  if (isScanning(wallet)) {
    return `${formatInteger(foundCount)} found`;
  }
  if (totals && totals.openCount > 0) {
    return formatCount(totals.openCount, 'position');
  }
  return foundCount > 0 ? 'No open positions' : null;
}

export default function WalletSummary({ wallet, totals }: Props) {
  const maskAmount = useAmountMask();
  const hasValue =
    totals !== undefined && totals.openCount > 0 && !isScanning(wallet);

  return (
    <View style={styles.summary}>
      <IconCircle icon={WalletIcon} />
      <View style={styles.identity}>
        <AppText
          weight="semibold"
          numberOfLines={2}
          monospace={wallet.label === null}
        >
          {getWalletName(wallet)}
        </AppText>
        {wallet.label !== null && (
          <AppText variant="caption" color="textSecondary" monospace>
            {shortenAddress(wallet.address)}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        {hasValue && (
          <AppText weight="semibold">
            {maskAmount(formatUsdRounded(totals.valueUsd))}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" align="right">
          {describeCount({ wallet, totals })}
        </AppText>
        {hasValue && totals.unpricedCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {formatInteger(totals.unpricedCount)} unpriced
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: { flex: 1, gap: spacing.xxs },
  figures: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xxs },
});
