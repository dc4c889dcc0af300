import { HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { getWatchRecordRef } from '../../../backend/src/db/watchRecords';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import {
  applyWorkBudget,
  MAX_REGULAR_WALLETS,
} from '../../../backend/src/services/budget/workBudget';
import { buildWallet, NOW, USER_ID } from '../../fixtures';
import {
  addWallet,
  findWallet,
  OUT_OF_RANGE_TICK,
  replaceEntries,
  runCheckPositions,
  SECOND_WALLET,
  toAddress,
  WALLET,
  writePendingWallet,
  type TestContext,
} from '../support';
import { buildWatchEntry } from '../support/builders';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
setUpAccount(created => (context = created));

async function writeOlderWallets(count: number): Promise<void> {
  const batch = context.db.batch();
  for (const index of range(count)) {
    const wallet = buildWallet({
      address: toAddress(0x1000 + index),
      createdAt: NOW - 1,
    });
    batch.set(getWalletRef(context.db, wallet), wallet);
  }
  await batch.commit();
}

test('the first wallet past the budget is throttled and scanned on the slow queue', async () => {
  await writeOlderWallets(MAX_REGULAR_WALLETS - 1);

  for (const wallet of [WALLET, SECOND_WALLET]) {
    await writePendingWallet(context, wallet);
    await trackWallet(context, wallet);
  }

  expect(await findWallet(context, WALLET)).toMatchObject({ throttled: false });
  expect(await findWallet(context, SECOND_WALLET)).toMatchObject({
    throttled: true,
  });
  expect(context.taskQueue.pendingTasks.map(task => task.name)).toEqual([
    'scanWallet',
    'scanThrottledWallet',
  ]);
});

describe('when an older wallet uses up the position budget', () => {
  async function setOlderPositionCount(positionCount: number): Promise<void> {
    await getWatchRecordRef(context.db, WALLET).update({ positionCount });
    await applyWorkBudget(context, USER_ID);
  }

  beforeEach(async () => {
    context.chainReader.mintPosition({ owner: SECOND_WALLET.address });
    await addWallet(context, WALLET);
    await addWallet(context, SECOND_WALLET);
    await setOlderPositionCount(100_000);
  });

  test('the newer wallet is checked only on the hour', async () => {
    context.chainReader.setTick(OUT_OF_RANGE_TICK);

    await runCheckPositions(context);
    expect(context.pushSender.pushes).toHaveLength(0);

    context.clock.now = Math.ceil(NOW / HOUR_MS) * HOUR_MS;
    await runCheckPositions(context);
    expect(context.pushSender.pushes).toHaveLength(1);
  });

  test('the newer wallet is marked throttled until the budget has room again', async () => {
    expect(await findWallet(context, SECOND_WALLET)).toMatchObject({
      throttled: true,
    });

    await setOlderPositionCount(99_999);

    expect(await findWallet(context, SECOND_WALLET)).toMatchObject({
      throttled: false,
    });
  });
});

test('refreshes of a very large account rewrite its figures at most every 15 minutes', async () => {
  await addWallet(context);
  await replaceEntries(
    context,
    WALLET,
    range(2001).map(() => buildWatchEntry()),
  );

  for (const minute of [0, 14, 15]) {
    context.clock.now = NOW + minute * MINUTE_MS;
    await refreshWallets(context, USER_ID);
  }

  expect(
    context.taskQueue.pendingTasks.map(task => task.payload),
  ).toMatchObject([
    { rewriteFigures: true },
    { rewriteFigures: false },
    { rewriteFigures: true },
  ]);
});
