import type { Position } from '@rangebell/core';
import ListCard from '../common/ListCard';
import AlertSwitchRow from './AlertSwitchRow';
import FolderChipsRow from './FolderChipsRow';
import OwnerWalletRow from './OwnerWalletRow';

type Props = { position: Position };

export default function TrackingCard({ position }: Props) {
  return (
    <ListCard>
      <AlertSwitchRow position={position} />
      <OwnerWalletRow address={position.walletId} />
      <FolderChipsRow position={position} />
    </ListCard>
  );
}
