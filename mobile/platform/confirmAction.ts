import { Alert } from 'react-native';
import type { Confirmation } from '../src/device';

export function confirmAction({
  title,
  message,
  confirmLabel,
}: Confirmation): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert(title, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: 'destructive',
        onPress: () => resolve(true),
      },
    ]),
  );
}
