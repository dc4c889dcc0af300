import type { Wallet } from '@rangebell/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useRetryScan } from '../../hooks/wallets/useRetryScan';
import { spacing } from '../../theme';
import { describeScanFailures } from '../../utils/walletScans';
import Chip from '../common/Chip';
import ErrorText from '../common/ErrorText';
import IconNote from './IconNote';

type Props = { wallet: Wallet };

export default function ScanFailure({ wallet }: Props) {
  const retry = useRetryScan();
  return (
    <View style={styles.row}>
      <View style={styles.messages}>
        {describeScanFailures(wallet).map(message => (
          <IconNote
            key={message}
            icon={TriangleAlert}
            color="caution"
            message={message}
          />
        ))}
        {retry.isError && <ErrorText message={getErrorMessage(retry.error)} />}
      </View>
      <Chip
        label="Retry"
        isHighlighted
        disabled={retry.isPending}
        onPress={() => retry.mutate(wallet.address)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  messages: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
});
