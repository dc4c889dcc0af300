import {
  formatCount,
  getWalletName,
  WALLET_IMPORT_MESSAGES,
  type WalletImportResult,
} from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconNote from './IconNote';

type Props = { results: WalletImportResult[]; onDismiss: () => void };

export default function ImportResults({ results, onDismiss }: Props) {
  const addedCount = results.filter(result => result.error === null).length;
  const summary = `Added ${addedCount} of ${formatCount(results.length, 'wallet')}`;
  useAnnouncement(summary);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText weight="semibold" style={styles.summary}>
          {summary}
        </AppText>
        <IconButton
          icon={X}
          label="Dismiss results"
          variant="plain"
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
      {results.map(result =>
        result.error === null ? (
          <IconNote
            key={result.lineNumber}
            icon={Check}
            color="success"
            message={`Line ${result.lineNumber}: Added ${getWalletName(result)}`}
          />
        ) : (
          <IconNote
            key={result.lineNumber}
            icon={CircleAlert}
            color={result.error === 'duplicate' ? 'textSecondary' : 'danger'}
            message={`Line ${result.lineNumber}: ${WALLET_IMPORT_MESSAGES[result.error]}`}
          />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  summary: { flex: 1 },
});
