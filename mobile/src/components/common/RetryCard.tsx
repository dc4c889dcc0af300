import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { spacing } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

type Props = { title: string; message: string; onRetry: () => void };

export default function RetryCard({ title, message, onRetry }: Props) {
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card}>
      <AppText weight="semibold">{title}</AppText>
      <AppText variant="tab" color="textSecondary">
        {message}
      </AppText>
      <Button title="Retry" onPress={onRetry} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
