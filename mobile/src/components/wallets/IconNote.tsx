import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

type Props = { icon: LucideIcon; message: string; color?: ColorName };

export default function IconNote({
  icon,
  message,
  color = 'textSecondary',
}: Props) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} color={color} size="sm" />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
