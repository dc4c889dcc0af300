import { Linking } from 'react-native';
import type { DeepLinks } from '../src/device';

export const deepLinks: DeepLinks = {
  getLaunchUrl: () => Linking.getInitialURL(),
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
