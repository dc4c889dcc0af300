import {
  ALL_FOLDER_ID,
  buildWidgetSnapshot,
  isClosedFolder,
  type Folder,
  type WidgetSnapshot,
  type WidgetSource,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../../context';
import { getFoldersCollection } from '../../db/folders';
import { listNetworkChecks } from '../../db/networkChecks';
import {
  listFolderItems,
  listFolderItemsByPosition,
  listLatestClosedPositions,
  listOpenPositions,
  listOpenPositionsById,
  listOpenPositionsByRule,
  listUncheckedWallets,
} from '../../db/widgetQueries';

/** Reads no position that the folder's widget would omit. */
async function readFolderContents(
  db: Firestore,
  userId: string,
  folder: Folder | null,
): Promise<Omit<WidgetSource, 'networkChecks'>> {
  if (folder === null) {
    return { positions: await listOpenPositions(db, userId), items: [] };
  }
  if (folder.kind === 'manual') {
    const items = await listFolderItems(db, userId, folder.id);
    const positionIds = items.map(item => item.positionId);
    const positions = await listOpenPositionsById(db, userId, positionIds);
    return { positions, items };
  }
  const members = isClosedFolder(folder)
    ? await listLatestClosedPositions(db, userId)
    : {
        positions: await listOpenPositionsByRule(
          db,
          userId,
          folder.kind,
          folder.ruleValue,
        ),
      };
  const positionIds = members.positions.map(position => position.id);
  return {
    ...members,
    items: await listFolderItemsByPosition(db, userId, folder.id, positionIds),
  };
}

/** Returns null when the user has no folder with folderId. */
export async function readWidgetSnapshot(
  { db }: BackendContext,
  userId: string,
  folderId: string,
): Promise<WidgetSnapshot | null> {
  const folder =
    folderId === ALL_FOLDER_ID
      ? null
      : (await getFoldersCollection(db, userId).doc(folderId).get()).data();
  if (folder === undefined) {
    return null;
  }
  // Checks are read first, so that no status is older than the time shown with it.
  const networkChecks = await listNetworkChecks(db);
  const wallets = await listUncheckedWallets(db, userId);
  const contents = await readFolderContents(db, userId, folder);
  return buildWidgetSnapshot(folder, { ...contents, networkChecks, wallets });
}
