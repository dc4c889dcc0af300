import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { colors, radius, spacing } from '../../theme';
import AppText from '../common/AppText';

type Props = { message: string };

/** Floats over the top of the list, where the refresh spinner was. */
export default function RefreshNotice({ message }: Props) {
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
    top: -spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
});
