import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { colors, radius, spacing } from '../../theme';
import AppText from './AppText';

type Props = { message: string };

/** Floats above the bottom edge of its parent. */
export default function Toast({ message }: Props) {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.notice}>
      <AppText variant="tab" weight="medium" color="textInverse" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
});
