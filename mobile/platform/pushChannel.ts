import type { EventSubscription } from 'react-native';
import type { PushChannel, Unsubscribe } from '../src/device';
import NativePushChannel from './specs/NativePushChannel';

function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

export const pushChannel: PushChannel = {
  requestPermission: () => NativePushChannel.requestPermission(),
  getPermission: () => NativePushChannel.getPermission(),
  getToken: () => NativePushChannel.getToken(),
  takeLaunchMessage: () => NativePushChannel.takeTappedMessage(),
  onTokenChange: listener =>
    toUnsubscribe(NativePushChannel.onTokenChange(listener)),
  onReceive: listener => toUnsubscribe(NativePushChannel.onReceive(listener)),
  onTap: listener =>
    toUnsubscribe(
      NativePushChannel.onTap(async () => {
        const message = await NativePushChannel.takeTappedMessage();
        if (message) {
          listener(message);
        }
      }),
    ),
};
