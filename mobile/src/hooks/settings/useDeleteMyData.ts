import {
  DELETE_MY_DATA_TIMEOUT_MS,
  deleteMyData,
} from '../../api/deleteMyData';
import { useDevice } from '../../device';
import { useAccount } from '../../store/useAccount';
import { useAccountMutation } from '../common/useAccountMutation';

export function useDeleteMyData() {
  const device = useDevice();
  const { resetAccount } = useAccount();
  const deletion = useAccountMutation({
    mutationFn: deleteMyData,
    timeoutMs: DELETE_MY_DATA_TIMEOUT_MS,
    onSuccess: resetAccount,
  });

  async function confirmDeletion() {
    const isConfirmed = await device.confirmAction({
      title: 'Delete my data?',
      message:
        "This removes your account, wallet list, folders and alert history from Rangebell and can't be undone. Your funds are not affected.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return { deletion, confirmDeletion };
}
