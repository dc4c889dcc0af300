import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

type Props = { label: string };

export default function LoadingState({ label }: Props) {
  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
