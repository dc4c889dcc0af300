import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import { useDevice } from '../device';
import { STORAGE_KEYS } from '../store/storage';

type Props = FallbackProps;

export default function CrashScreen({ resetErrorBoundary }: Props) {
  const { storage } = useDevice();

  // Cached data may be what failed to render, and would fail again.
  function restartApp() {
    storage.removeItem(STORAGE_KEYS.queryCache).finally(resetErrorBoundary);
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your wallets and folders are safe, and alerts keep arriving."
        action={{ title: 'Restart', onPress: restartApp }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
