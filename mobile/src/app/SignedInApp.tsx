import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { Wallet } from '@rangebell/core';
import { NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import PushBannerOverlay from '../components/alerts/PushBannerOverlay';
import { useDeviceRegistration } from '../hooks/account/useDeviceRegistration';
import { useReconnection } from '../hooks/account/useReconnection';
import { useTimeZoneSync } from '../hooks/account/useTimeZoneSync';
import { WALLETS_QUERY_KEY } from '../hooks/wallets/useWallets';
import { useWidgetSync } from '../hooks/widget/useWidgetSync';
import { navigationTheme } from '../navigation/navigationTheme';
import RootStack from '../navigation/RootStack';
import { useIncomingLinks } from '../navigation/useIncomingLinks';

type Props = { isNewAccount: boolean };

const WALLETS_TAB_STATE = {
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'Wallets' }] } }],
};

export default function SignedInApp({ isNewAccount }: Props) {
  const cachedWallets =
    useQueryClient().getQueryData<Wallet[]>(WALLETS_QUERY_KEY);
  const hasNoWallet = isNewAccount || cachedWallets?.length === 0;

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={hasNoWallet ? WALLETS_TAB_STATE : undefined}
    >
      <BottomSheetModalProvider>
        <RootStack />
        <PushBannerOverlay />
        <BackgroundEffects isNewAccount={isNewAccount} />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

/** A separate component, so that these subscriptions never re-render the navigator. */
function BackgroundEffects({ isNewAccount }: Props) {
  useReconnection();
  useDeviceRegistration();
  useTimeZoneSync();
  useWidgetSync();
  useIncomingLinks({ shouldOpenLaunchLink: !isNewAccount });
  return null;
}
