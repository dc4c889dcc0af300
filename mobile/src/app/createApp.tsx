import { focusManager, onlineManager } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createAuthClient } from '../api/authClient';
import type { ConnectFirebase } from '../api/firebase';
import { DeviceContext, type DeviceServices } from '../device';
import { colors } from '../theme';
import AccountGate from './AccountGate';
import CrashScreen from './CrashScreen';

type Dependencies = {
  connectFirebase: ConnectFirebase;
  device: DeviceServices;
};

/** Returns the root component. Each entry point supplies its own dependencies. */
export function createApp({ connectFirebase, device }: Dependencies) {
  const authClient = createAuthClient(connectFirebase, device.storage);

  onlineManager.setEventListener(setOnline =>
    device.connectivity.subscribe(setOnline),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <DeviceContext value={device}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AccountGate authClient={authClient} />
            </ErrorBoundary>
          </DeviceContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
