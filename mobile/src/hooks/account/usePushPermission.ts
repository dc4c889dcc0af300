import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device';

/** The notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const device = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => device.pushChannel.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });

  /** iOS prompts only once; after that the choice is in system settings. */
  async function enableNotifications() {
    if (permission === 'undetermined') {
      await device.pushChannel.requestPermission();
    } else {
      await device.openSystemSettings();
    }
    await refetch();
  }

  return { permission, enableNotifications };
}
