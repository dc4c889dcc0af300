import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import type { PushMessage } from '../../device';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { colors, radius, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';

type Props = { push: PushMessage; onPress: () => void; onDismiss: () => void };

export default function PushBanner({ push, onPress, onDismiss }: Props) {
  useAnnouncement(`${push.title}. ${push.body}`);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={styles.banner}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <IconCircle icon={BellRing} />
        <View style={styles.texts}>
          <AppText weight="semibold">{push.title}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {push.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss"
        variant="plain"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: sizes.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tile,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
