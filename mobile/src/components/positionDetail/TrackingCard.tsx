import type { Position } from '@rangebell/core';
import { useWallets } from '../../hooks/wallets/useWallets';
import AddressRow from '../common/AddressRow';
import ListCard from '../common/ListCard';
import AlertSwitchRow from './AlertSwitchRow';
import FolderChipsRow from './FolderChipsRow';

type Props = { position: Position };

export default function TrackingCard({ position }: Props) {
  const wallet = useWallets().data?.find(({ id }) => id === position.walletId);

  return (
    <ListCard>
      <AlertSwitchRow position={position} />
      <AddressRow
        title="Wallet"
        subtitle={wallet?.label ?? undefined}
        address={position.walletId}
      />
      <FolderChipsRow position={position} />
    </ListCard>
  );
}
