import { HOUR_MS } from '@rangebell/core';
import { getFoldersCollection } from '../../../backend/src/db/folders';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import type { WalletKey } from '../../../backend/src/db/wallets';
import { scanWallet } from '../../../backend/src/services/wallets/scanWallet';
import { USER_ID } from '../../fixtures';
import {
  addWallet,
  createFolder,
  findWallet,
  listFolderItems,
  listPositions,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  SECOND_WALLET,
  toAddress,
  WALLET,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

async function syncInOrder(wallets: WalletKey[]): Promise<void> {
  for (const wallet of wallets) {
    await scanWallet(context, {
      ...wallet,
      networks: ['base'],
      rewriteFigures: false,
      scheduledAt: context.clock.now,
    });
  }
}

function transferTo({ address }: WalletKey): void {
  context.chainReader.updatePosition(positionId, { owner: address });
}

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
  await addWallet(context, SECOND_WALLET);
  await createFolder(context, { id: 'majors' }, { [positionId]: 3 });
});

test('a position sent to a stranger leaves with its folder items', async () => {
  context.chainReader.updatePosition(positionId, { owner: toAddress(1) });

  await runCheckPositions(context);

  expect(await listPositions(context)).toEqual([]);
  expect(await listFolderItems(context)).toEqual([]);
});

describe.each([
  ['sender', [WALLET, SECOND_WALLET]],
  ['receiver', [SECOND_WALLET, WALLET]],
])(
  "in a move between a user's wallets that the %s sees first",
  (_role, wallets) => {
    test('the position keeps its folders and alert switch', async () => {
      await getPositionsCollection(context.db, USER_ID)
        .doc(positionId)
        .update({ alertEnabled: false });
      transferTo(SECOND_WALLET);

      await syncInOrder(wallets);

      expect(await listPositions(context)).toMatchObject([
        { walletId: SECOND_WALLET.address, alertEnabled: false },
      ]);
      expect(await listFolderItems(context)).toEqual([
        { folderId: 'majors', positionId, order: 3 },
      ]);
    });

    test('an exit that was already sent is not sent again', async () => {
      context.chainReader.setTick(OUT_OF_RANGE_TICK);
      await syncInOrder([WALLET]);
      context.clock.now += HOUR_MS;
      transferTo(SECOND_WALLET);

      await syncInOrder(wallets);

      expect(listPushTitles(context)).toEqual(['WETH/USDC is out of range']);
    });
  },
);

test('a position that moves away and back, unseen by its first wallet, is not lost', async () => {
  transferTo(SECOND_WALLET);
  await syncInOrder([SECOND_WALLET]);
  transferTo(WALLET);
  await syncInOrder([SECOND_WALLET]);

  await runCheckPositions(context);

  expect(await listPositions(context)).toMatchObject([
    { walletId: WALLET.address },
  ]);
});

test("a check corrects the sender's position count after the receiver took over", async () => {
  transferTo(SECOND_WALLET);
  await syncInOrder([SECOND_WALLET]);

  await runCheckPositions(context);

  expect(await findWallet(context)).toMatchObject({
    networkScans: { base: { positionCount: 0 } },
  });
});

test('a folder deleted during a move gets no item back', async () => {
  transferTo(SECOND_WALLET);
  await syncInOrder([WALLET]);
  await getFoldersCollection(context.db, USER_ID).doc('majors').delete();

  await syncInOrder([SECOND_WALLET]);

  expect(await listFolderItems(context)).toEqual([]);
});
