import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';

type Props = { icon: LucideIcon; title: string; description: string };

export default function FeatureRow({ icon, title, description }: Props) {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} size="large" />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
