import { keyBy, minBy, partition } from 'es-toolkit';
import { getSafePairName, STATUS_LABELS } from '../display';
import {
  ALL_FOLDER_ID,
  type Folder,
  type FolderItem,
  type NetworkCheck,
  type Position,
  type Wallet,
} from '../documents';
import { getFolderPositions, isClosedFolder } from '../folders';
import { getFolderLink } from '../links';
import { NETWORKS } from '../networks';
import {
  getNetworkCheckedAt,
  getStatusCheckedAt,
  STALE_AFTER_MS,
} from '../positions';
import type { WidgetRow, WidgetSnapshot } from './types';

/** The row count of the large widget. */
export const MAX_WIDGET_ROWS = 10;

export type WidgetSource = {
  /** May include positions that are not in the folder. */
  positions: readonly Position[];
  items: readonly FolderItem[];
  networkChecks: readonly NetworkCheck[];
  /** May omit wallets that are fully scanned and not throttled. */
  wallets?: readonly Wallet[];
  /** The number of closed positions that exist but are not in positions. */
  unloadedClosedCount?: number;
};

function buildRow(position: Position): WidgetRow {
  return {
    positionId: position.id,
    pairName: getSafePairName(position),
    networkName: NETWORKS[position.network].name,
    status: position.status,
    statusLabel: STATUS_LABELS[position.status],
  };
}

function listCheckTimes(
  folder: Folder | null,
  members: readonly Position[],
  { networkChecks, wallets = [] }: WidgetSource,
): number[] {
  if (members.length > 0) {
    const walletsById = keyBy(wallets, wallet => wallet.id);
    return members.map(member =>
      getStatusCheckedAt(member, networkChecks, walletsById[member.walletId]),
    );
  }
  // An empty folder, such as "Out of range", depends on every network that could fill it.
  return networkChecks
    .filter(
      ({ network }) =>
        folder?.kind !== 'by_network' || folder.ruleValue === network,
    )
    .map(({ network }) => getNetworkCheckedAt(network, networkChecks));
}

/** The app and the server both call this. A null folder is the built-in "All" list. */
export function buildWidgetSnapshot(
  folder: Folder | null,
  source: WidgetSource,
): WidgetSnapshot {
  const { positions, items, unloadedClosedCount = 0 } = source;
  const folderId = folder?.id ?? ALL_FOLDER_ID;
  const showsClosed = isClosedFolder(folder);
  const members = getFolderPositions(folder, positions, items).filter(
    position => showsClosed || position.status !== 'closed',
  );
  const [outOfRange, others] = partition(
    members,
    position => position.status === 'out_of_range',
  );
  const checkTimes = listCheckTimes(folder, members, source);
  const checkedAt = minBy(checkTimes, checkTime => checkTime) ?? null;
  return {
    folderId,
    folderName: folder?.name ?? 'All',
    link: getFolderLink(folderId),
    positionCount: members.length + (showsClosed ? unloadedClosedCount : 0),
    outOfRangeCount: outOfRange.length,
    rows: [...outOfRange, ...others].slice(0, MAX_WIDGET_ROWS).map(buildRow),
    checkedAt,
    staleAt: checkedAt === null ? null : checkedAt + STALE_AFTER_MS,
  };
}
