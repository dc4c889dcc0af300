import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getRateLimitRef } from '../../../backend/src/db/rateLimits';
import { getUserRef } from '../../../backend/src/db/users';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { getWatchRecordRef } from '../../../backend/src/db/watchRecords';
import {
  BASE_SCAN_COST,
  DAILY_SCAN_BUDGET,
} from '../../../backend/src/services/budget/scanBudget';
import {
  applyNearEdgeChange,
  NEAR_EDGE_CHANGE_LIMIT,
} from '../../../backend/src/services/wallets/copyNearEdgePercent';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { reviewAccount } from '../../../backend/src/services/wallets/reviewAccount';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import {
  applyWorkBudget,
  MAX_REGULAR_WALLETS,
  POSITION_SHARE_PER_WALLET,
} from '../../../backend/src/services/budget/workBudget';
import { buildWallet, NOW, USER_ID } from '../../fixtures';
import {
  addWallet,
  findWallet,
  listPositions,
  listWatchRecords,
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

test('a new wallet that exceeds the position budget is throttled right after its scan', async () => {
  await addWallet(context, WALLET);
  await getWatchRecordRef(context.db, WALLET).update({
    positionCount: 100_000,
  });
  range(POSITION_SHARE_PER_WALLET + 1).forEach(() =>
    context.chainReader.mintPosition({ owner: SECOND_WALLET.address }),
  );

  await addWallet(context, SECOND_WALLET);

  expect(await findWallet(context, SECOND_WALLET)).toMatchObject({
    throttled: true,
  });
});

describe("a wallet added again after its first scan used up the day's scan budget", () => {
  beforeEach(async () => {
    // Leaves room for two scans of an empty wallet, but not for a position as well.
    const usageId = `firstScans-${Math.floor(NOW / DAY_MS)}`;
    await getRateLimitRef(context.db, USER_ID, usageId).set({
      callCount: DAILY_SCAN_BUDGET - 2 * BASE_SCAN_COST,
      expiresAt: NOW + DAY_MS,
    });
    context.chainReader.mintPosition();
    await addWallet(context);
    await getWalletRef(context.db, WALLET).delete();
    await addWallet(context);
  });

  test('is throttled instead of scanned', async () => {
    expect(await listPositions(context)).toEqual([]);
    expect(await findWallet(context)).toMatchObject({
      scanState: 'scanning',
      throttled: true,
    });
  });

  test('is scanned on the next day', async () => {
    context.clock.now = Math.ceil(NOW / DAY_MS) * DAY_MS;

    await runCheckPositions(context);

    expect(await listPositions(context)).toHaveLength(1);
  });
});

test('refreshes rewrite the figures of 2,400 positions at most every 4 minutes', async () => {
  await addWallet(context);
  await replaceEntries(
    context,
    WALLET,
    range(2400).map(() => buildWatchEntry()),
  );

  for (const minute of [0, 3, 4]) {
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

describe('a change of nearEdgePercent', () => {
  async function changeAfterEarlierChanges(callCount: number): Promise<void> {
    await addWallet(context);
    await getRateLimitRef(context.db, USER_ID, 'changeNearEdge').set({
      callCount,
      expiresAt: NOW + DAY_MS,
    });
    await getUserRef(context.db, USER_ID).update({ nearEdgePercent: 10 });
    await applyNearEdgeChange(context, USER_ID);
  }

  test('reaches the watch records at once within the daily limit', async () => {
    await changeAfterEarlierChanges(NEAR_EDGE_CHANGE_LIMIT.maxCalls - 1);

    expect(await listWatchRecords(context)).toMatchObject([
      { nearEdgePercent: 10 },
    ]);
  });

  test('waits for the account review past the daily limit', async () => {
    await changeAfterEarlierChanges(NEAR_EDGE_CHANGE_LIMIT.maxCalls);
    expect(await listWatchRecords(context)).toMatchObject([
      { nearEdgePercent: null },
    ]);

    await reviewAccount(context, USER_ID);
    expect(await listWatchRecords(context)).toMatchObject([
      { nearEdgePercent: 10 },
    ]);
  });
});
