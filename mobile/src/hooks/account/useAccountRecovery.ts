import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device';
import { useAccount } from '../../store/useAccount';

/** Auth hides why it could not restore the user, so only the user can decide to abandon the account. */
export function useAccountRecovery() {
  const device = useDevice();
  const { getSession, resetAccount } = useAccount();
  const { failureCount } = useQuery({
    queryKey: ['signedInUserId'],
    queryFn: async () => (await getSession()).userId,
    retry: true,
    meta: { persist: false },
  });

  async function confirmReset() {
    const isConfirmed = await device.confirmAction({
      title: "Can't sign in",
      message:
        'This is usually a short outage, and Rangebell keeps trying. Start over only if you deleted your data: this phone loses its wallets and folders for good.',
      confirmLabel: 'Start over',
    });
    if (isConfirmed) {
      await resetAccount();
    }
  }

  return { isAccountUnavailable: failureCount > 0, confirmReset };
}
