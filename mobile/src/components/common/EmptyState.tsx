import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

type Props = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void };
};

export default function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size="large" />
      <AppText variant="button" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="tab" color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
