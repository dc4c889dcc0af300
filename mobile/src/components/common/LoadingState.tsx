import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';

type Props = { label: string };

export default function LoadingState({ label }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.spinner}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
