import { range } from 'es-toolkit';
import { deleteItemsOfFolder } from '../../../backend/src/db/folderItems';
import { getFoldersCollection } from '../../../backend/src/db/folders';
import { POSITIONS_PER_TRANSACTION } from '../../../backend/src/db/positions';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { deleteAccount } from '../../../backend/src/services/account/deleteAccount';
import { removeWalletData } from '../../../backend/src/services/wallets/removeWalletData';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import { USER_ID } from '../../fixtures';
import {
  addWallet,
  createFolder,
  findWallet,
  listCollectionIds,
  listWalletDataCollectionIds,
  listDocuments,
  listFolderItems,
  listPositions,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  SECOND_WALLET,
  toAddress,
  WALLET,
  writePendingWallet,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount } from '../support/jestSupport';

const WALLET_FOLDER = {
  id: 'by-wallet',
  kind: 'by_wallet',
  ruleValue: WALLET.address,
} as const;

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

function deleteWalletDocument() {
  return getWalletRef(context.db, WALLET).delete();
}

async function deleteWallet(): Promise<void> {
  await deleteWalletDocument();
  await removeWalletData(context, WALLET);
}

function listFolders() {
  return listDocuments(getFoldersCollection(context.db, USER_ID));
}

beforeEach(() => {
  positionId = context.chainReader.mintPosition();
});

test("deleting a wallet removes its positions, folder items and rule folder, and no other wallet's", async () => {
  const otherId = context.chainReader.mintPosition({
    owner: SECOND_WALLET.address,
  });
  await addWallet(context);
  await addWallet(context, SECOND_WALLET);
  await createFolder(
    context,
    { id: 'manual' },
    { [positionId]: 0, [otherId]: 1 },
  );
  await createFolder(context, WALLET_FOLDER);

  await deleteWallet();

  expect(await listPositions(context)).toMatchObject([{ id: otherId }]);
  expect(await listFolderItems(context)).toMatchObject([
    { positionId: otherId },
  ]);
  expect(await listFolders()).toMatchObject([{ id: 'manual' }]);
});

test('deleting a wallet larger than one transaction leaves nothing', async () => {
  range(POSITIONS_PER_TRANSACTION).forEach(() =>
    context.chainReader.mintPosition(),
  );
  await addWallet(context);

  await deleteWallet();

  expect(await listWalletDataCollectionIds(context)).toEqual([]);
});

test('deleting a wallet removes the copies of positions that it sent away', async () => {
  await addWallet(context);
  context.chainReader.updatePosition(positionId, { owner: toAddress(1) });
  await runCheckPositions(context);

  await deleteWallet();

  expect(await listWalletDataCollectionIds(context)).toEqual([]);
});

test('a wallet deleted before its creation trigger runs is not tracked', async () => {
  await writePendingWallet(context);
  await deleteWallet();

  await trackWallet(context, WALLET);

  expect(await listWalletDataCollectionIds(context)).toEqual([]);
});

test('a scan that finishes after its wallet was deleted writes nothing', async () => {
  const read = delayNextRead(context);
  const scan = addWallet(context);
  await read.started;

  await deleteWallet();
  read.release();
  await scan;

  expect(await listWalletDataCollectionIds(context)).toEqual([]);
});

test('a check that finishes after the account was deleted writes and sends nothing', async () => {
  await addWallet(context);
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  const read = delayNextRead(context);
  const check = runCheckPositions(context);
  await read.started;

  await deleteAccount(context, USER_ID);
  read.release();
  await check;

  expect(await listCollectionIds(context)).toEqual([]);
  expect(context.pushSender.pushes).toEqual([]);
});

describe('a wallet added again before its deletion trigger runs', () => {
  beforeEach(async () => {
    await addWallet(context);
    await createFolder(context, { id: 'manual' }, { [positionId]: 0 });
    await createFolder(context, WALLET_FOLDER);
    await deleteWalletDocument();
    await addWallet(context);
  });

  test('keeps the positions of its new scan', async () => {
    await removeWalletData(context, WALLET);

    expect(await listPositions(context)).toMatchObject([{ id: positionId }]);
    expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
  });

  test('loses its old folder items and rule folder, but not a new rule folder', async () => {
    await createFolder(context, { ...WALLET_FOLDER, id: 'new-by-wallet' });

    await removeWalletData(context, WALLET);

    expect(await listFolderItems(context)).toEqual([]);
    expect(await listFolders()).toMatchObject([
      { id: 'manual' },
      { id: 'new-by-wallet' },
    ]);
  });
});

test('deleting a folder removes only its own items', async () => {
  await createFolder(context, { id: 'deleted' }, { [positionId]: 0 });
  await createFolder(context, { id: 'kept' }, { [positionId]: 0 });

  await deleteItemsOfFolder(context.db, USER_ID, 'deleted');

  expect(await listFolderItems(context)).toMatchObject([{ folderId: 'kept' }]);
});
