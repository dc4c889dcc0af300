import { formatTime } from '@rangebell/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/errors';
import { useAccountRecovery } from '../../hooks/account/useAccountRecovery';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import Banner from './Banner';

type Props = {
  /** When the data on screen was read, in epoch milliseconds. 0 when there is none. */
  updatedAt: number;
  style?: StyleProp<ViewStyle>;
};

function appendUpdateTime(message: string, updatedAt: number): string {
  return updatedAt === 0
    ? message
    : `${message} · Last updated ${formatTime(updatedAt, Date.now())}`;
}

/** Says that the screen shows cached data. Renders nothing while the account is reachable. */
export default function ConnectionBanner({ updatedAt, style }: Props) {
  const isOnline = useIsOnline();
  const { isAccountUnavailable, confirmReset } = useAccountRecovery();

  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        message={appendUpdateTime(OFFLINE_MESSAGE, updatedAt)}
        style={style}
      />
    );
  }
  if (isAccountUnavailable) {
    return (
      <Banner
        icon={CloudAlert}
        message={appendUpdateTime("Can't sign in, still trying", updatedAt)}
        onPress={confirmReset}
        style={style}
      />
    );
  }
  return null;
}
