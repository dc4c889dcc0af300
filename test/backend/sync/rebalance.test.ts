import { HOUR_MS } from '@rangebell/core';
import {
  addWallet,
  createFolder,
  listFolderItems,
  runCheckPositions,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
let oldId: string;
setUpAccount(created => (context = created));

async function checkAnHourLater(): Promise<void> {
  context.clock.now += HOUR_MS;
  await runCheckPositions(context);
}

function closeOldPosition(): void {
  context.chainReader.updatePosition(oldId, { liquidity: 0n });
}

async function expectOnlyFolderItem(positionId: string, order = 7) {
  expect(await listFolderItems(context)).toEqual([
    { folderId: 'majors', positionId, order },
  ]);
}

beforeEach(async () => {
  oldId = context.chainReader.mintPosition();
  await addWallet(context);
  await createFolder(context, { id: 'majors' }, { [oldId]: 7 });
});

test('a position opened after one closed takes over its folder and order', async () => {
  closeOldPosition();
  await checkAnHourLater();
  const newId = context.chainReader.mintPosition();
  await checkAnHourLater();

  await expectOnlyFolderItem(newId);
});

test('a position opened before one closed takes over its folder and order', async () => {
  const newId = context.chainReader.mintPosition();
  await checkAnHourLater();
  closeOldPosition();
  await checkAnHourLater();

  await expectOnlyFolderItem(newId);
});

test('a burn and a mint between two checks are a rebalance', async () => {
  context.chainReader.burnPosition(oldId);
  const newId = context.chainReader.mintPosition();
  await checkAnHourLater();

  await expectOnlyFolderItem(newId);
});

test('a second rebalance on the same day passes the folder on again', async () => {
  closeOldPosition();
  const secondId = context.chainReader.mintPosition();
  await checkAnHourLater();
  context.chainReader.updatePosition(secondId, { liquidity: 0n });
  const thirdId = context.chainReader.mintPosition();
  await checkAnHourLater();

  await expectOnlyFolderItem(thirdId);
});

test('a new position that the user has already placed keeps its own order', async () => {
  const newId = context.chainReader.mintPosition();
  await checkAnHourLater();
  await createFolder(context, { id: 'majors' }, { [newId]: 1 });
  closeOldPosition();
  await checkAnHourLater();

  await expectOnlyFolderItem(newId, 1);
});
