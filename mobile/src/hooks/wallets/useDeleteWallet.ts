import { getWalletName, type Folder, type Wallet } from '@rangebell/core';
import { deleteWallet } from '../../api/wallets';
import { useDevice } from '../../device';
import { useAccountMutation } from '../common/useAccountMutation';
import { useFolders } from '../folders/useFolders';

function describeDeletion(walletFolders: Folder[]): string {
  const folderNames = walletFolders
    .map(folder => `“${folder.name}”`)
    .join(', ');
  const folderNoun = walletFolders.length === 1 ? 'folder' : 'folders';
  const removedData =
    walletFolders.length === 0
      ? 'its positions'
      : `its positions and the ${folderNoun} ${folderNames}`;
  return `Rangebell removes ${removedData} and stops its alerts. Nothing changes on chain.`;
}

export function useDeleteWallet() {
  const device = useDevice();
  const { data: folders = [] } = useFolders();
  const deletion = useAccountMutation({ mutationFn: deleteWallet });

  async function confirmDeletion(wallet: Wallet) {
    const walletFolders = folders.filter(
      ({ kind, ruleValue }) =>
        kind === 'by_wallet' && ruleValue === wallet.address,
    );
    const isConfirmed = await device.confirmAction({
      title: `Delete ${getWalletName(wallet)}?`,
      message: describeDeletion(walletFolders),
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deletion.mutate({
        address: wallet.address,
        folderIds: walletFolders.map(folder => folder.id),
      });
    }
  }

  return { deletion, confirmDeletion };
}
