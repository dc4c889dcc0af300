import type { Address, Folder, User } from '@rangebell/core';
import { getDevicesCollection } from '../../../backend/src/db/devices';
import { getFolderItemRef } from '../../../backend/src/db/folderItems';
import { getFoldersCollection } from '../../../backend/src/db/folders';
import type { WatchEntry } from '../../../backend/src/db/networkWatch';
import { getUserRef } from '../../../backend/src/db/users';
import { getWalletRef, type WalletKey } from '../../../backend/src/db/wallets';
import { updateNetworkWatch } from '../../../backend/src/db/watchRecords';
import {
  startCheckPass,
  startWatchPass,
} from '../../../backend/src/services/checks/startPass';
import {
  runWalletTransaction,
  saveRecord,
} from '../../../backend/src/services/sync/walletTransaction';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import {
  buildFolder,
  buildUser,
  buildWallet,
  USER_ID,
  WALLET_ADDRESS,
  WETH_USDC_TICKS,
} from '../../fixtures';
import type { PipelineContext } from './createTestContext';

export const IN_RANGE_TICK = WETH_USDC_TICKS.currentTick;
export const OUT_OF_RANGE_TICK = WETH_USDC_TICKS.tickUpper + 370;

export function toAddress(index: number): Address {
  return `0x${index.toString(16).padStart(40, '0')}`;
}

export const WALLET: WalletKey = { userId: USER_ID, address: WALLET_ADDRESS };
export const SECOND_WALLET: WalletKey = {
  userId: USER_ID,
  address: toAddress(0xcd),
};

/** Creates a user with one device, whose push token is the user id. */
export async function createAccount(
  { db, getNow }: PipelineContext,
  overrides: Partial<User> = {},
): Promise<void> {
  const user = buildUser(overrides);
  await db
    .batch()
    .set(getUserRef(db, user.id), user)
    .set(getDevicesCollection(db, user.id).doc('phone'), {
      id: 'phone',
      userId: user.id,
      pushToken: user.id,
      platform: 'ios',
      lastSeen: getNow(),
    })
    .commit();
}

/** Writes the document that the app writes. No trigger runs. */
export async function writePendingWallet(
  { db, getNow }: PipelineContext,
  key = WALLET,
): Promise<void> {
  await getWalletRef(db, key).create(
    buildWallet({
      ...key,
      createdAt: getNow(),
      scanState: 'pending',
      lastScanAt: null,
    }),
  );
}

/** Adds a wallet and waits for its first scan. */
export async function addWallet(
  context: PipelineContext,
  key = WALLET,
): Promise<void> {
  await writePendingWallet(context, key);
  await trackWallet(context, key);
  await context.taskQueue.drain();
}

/** Makes a wallet look large on Base without the cost of its position documents. */
export async function replaceEntries(
  context: PipelineContext,
  key: WalletKey,
  entries: WatchEntry[],
): Promise<void> {
  await runWalletTransaction(context, key, locked =>
    saveRecord(locked, updateNetworkWatch(locked.record, 'base', { entries })),
  );
}

export async function createFolder(
  { db }: PipelineContext,
  overrides: Partial<Folder>,
  orderByPositionId: Record<string, number> = {},
): Promise<void> {
  const folder = buildFolder(overrides);
  const batch = db
    .batch()
    .set(getFoldersCollection(db, folder.userId).doc(folder.id), folder);
  for (const [positionId, order] of Object.entries(orderByPositionId)) {
    const item = { folderId: folder.id, positionId, order };
    batch.set(getFolderItemRef(db, folder.userId, item), item);
  }
  await batch.commit();
}

export async function runCheckPositions(
  context: PipelineContext,
): Promise<void> {
  await startCheckPass(context);
  await context.taskQueue.drain();
}

export async function runWatchPools(context: PipelineContext): Promise<void> {
  await startWatchPass(context);
  await context.taskQueue.drain();
}
