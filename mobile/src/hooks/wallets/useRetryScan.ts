import { retryWalletScan } from '../../api/wallets';
import { useAccountMutation } from '../common/useAccountMutation';

export function useRetryScan() {
  return useAccountMutation({ mutationFn: retryWalletScan });
}
