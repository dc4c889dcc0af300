import { useQuery } from '@tanstack/react-query';
import { updateUser } from '../../api/user';
import { useAccount } from '../../store/useAccount';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { useUser } from './useUser';

/** Compares the user's timeZone with the phone's on each return to the foreground, for quiet hours. */
export function useTimeZoneSync(): void {
  const { getSession } = useAccount();
  const savedTimeZone = useUser().data?.timeZone;

  useQuery({
    queryKey: ['timeZoneSync'],
    queryFn: async () => {
      const timeZone = getDeviceTimeZone();
      if (timeZone !== savedTimeZone) {
        await updateUser(await getSession(), { timeZone });
      }
      return timeZone;
    },
    enabled: savedTimeZone !== undefined,
    meta: { persist: false },
  });
}
