import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushMessage } from '../../device';
import { useForegroundPushes } from '../../hooks/alerts/useForegroundPushes';
import { useOpenLink } from '../../navigation/useOpenLink';
import { spacing } from '../../theme';
import PushBanner from './PushBanner';

export default function PushBannerOverlay() {
  const insets = useSafeAreaInsets();
  const openLink = useOpenLink();
  const { pushes, dismissPush } = useForegroundPushes();

  function openPush(push: PushMessage) {
    dismissPush(push);
    if (push.link !== null) {
      openLink(push.link);
    }
  }

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      {pushes.map(push => (
        <PushBanner
          key={push.link ?? push.title}
          push={push}
          onPress={() => openPush(push)}
          onDismiss={() => dismissPush(push)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
  },
});
