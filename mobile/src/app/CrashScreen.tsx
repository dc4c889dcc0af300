import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';

type Props = FallbackProps;

export default function CrashScreen({ resetErrorBoundary }: Props) {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your wallets and folders are safe, and alerts keep arriving."
        action={{ title: 'Restart', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
