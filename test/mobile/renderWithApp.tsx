import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { isValidElement, type ElementType, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from '../../mobile/src/device';
import {
  DEFAULT_PREFERENCES,
  PreferencesProvider,
  type Preferences,
} from '../../mobile/src/store/preferences';
import { AccountContext } from '../../mobile/src/store/useAccount';
import { USER_ID } from '../fixtures';
import {
  createSeededQueryClient,
  type CachedData,
} from './createSeededQueryClient';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { testSession } from './testSession';

type Options = CachedData & {
  preferences?: Partial<Preferences>;
  params?: object;
  isOnline?: boolean;
  device?: TestDevice;
};

const Stack = createNativeStackNavigator();
const DESTINATION_NAMES = [
  'Tabs',
  'Positions',
  'Folders',
  'Wallets',
  'PositionDetail',
  'Folder',
  'AlertHistory',
  'Privacy',
];

/** Renders an element, or a screen component with its route props, inside the app's providers. */
export async function renderWithApp(
  Subject: ReactElement | ElementType,
  options: Options = {},
) {
  const { device = createTestDevice(), isOnline = true } = options;
  const queryClient = createSeededQueryClient(options);
  const navigationRef = createNavigationContainerRef();
  const account = {
    userId: USER_ID,
    deviceId: 'device-1',
    getSession: async () => testSession,
    resetAccount: jest.fn(async () => {}),
  };
  onlineManager.setOnline(isOnline);

  await renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <AccountContext value={account}>
            <PreferencesProvider
              initialPreferences={{
                ...DEFAULT_PREFERENCES,
                ...options.preferences,
              }}
            >
              <QueryClientProvider client={queryClient}>
                <NavigationContainer ref={navigationRef}>
                  <BottomSheetModalProvider>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen
                        name="Subject"
                        initialParams={options.params}
                      >
                        {props =>
                          isValidElement(Subject) ? (
                            Subject
                          ) : (
                            <Subject {...props} />
                          )
                        }
                      </Stack.Screen>
                      {DESTINATION_NAMES.map(name => (
                        <Stack.Screen key={name} name={name} component={View} />
                      ))}
                    </Stack.Navigator>
                  </BottomSheetModalProvider>
                </NavigationContainer>
              </QueryClientProvider>
            </PreferencesProvider>
          </AccountContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return { device, account, queryClient, navigationRef };
}
