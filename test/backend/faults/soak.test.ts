import { HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { isEqual, range } from 'es-toolkit';
import { getOutboxRef } from '../../../backend/src/db/outboxes';
import { getWalletsCollection } from '../../../backend/src/db/wallets';
import { deleteAccount } from '../../../backend/src/services/account/deleteAccount';
import {
  startCheckPass,
  startWatchPass,
} from '../../../backend/src/services/checks/startPass';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { removeWalletData } from '../../../backend/src/services/wallets/removeWalletData';
import {
  listCollectionIds,
  listFolderItems,
  runCheckPositions,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount } from '../support/jestSupport';
import { expectConsistentAccount } from './expectConsistentAccount';
import { FAULT_RATES, FaultInjector } from './FaultInjector';
import { installKillPoints, runKilledAfter } from './killableWorker';
import { getUserId, Market, POSITIONS_PER_USER } from './Market';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const USER_COUNT = 24;
const MIN_STATUS_CHANGE_COUNT = 1000;
const MAX_PASSES_PER_ROUND = 30;
const HANG_TIMEOUT_MS = 20;

let context: TestContext;
let faults: FaultInjector;
let market: Market;
setUpAccount(created => (context = created));

/** Runs both schedules, with faults on, until every status change has been pushed. */
async function runPassesUntilSettled(): Promise<void> {
  const isSettled = () =>
    isEqual(market.listReceivedTitles(), market.listExpectedTitles());
  for (let pass = 0; pass < MAX_PASSES_PER_ROUND && !isSettled(); pass += 1) {
    context.clock.now += 5 * MINUTE_MS;
    await startWatchPass(context);
    await faults.drainTasks();
    await startCheckPass(context);
    await faults.drainTasks();
  }
}

/** A refresh reads the chain before the prices move, and commits only after the alerts were sent. */
async function runRound(): Promise<void> {
  context.clock.now += HOUR_MS;
  const slowRead = delayNextRead(context);
  const slowRefresh = refreshWallets(context, getUserId(USER_COUNT - 1));
  await slowRead.started;

  market.transferPositions();
  market.movePrices();
  await runPassesUntilSettled();
  slowRead.release();
  await slowRefresh;

  expect(market.listReceivedTitles()).toEqual(market.listExpectedTitles());
}

async function deleteWallets(userId: string): Promise<void> {
  const wallets = await getWalletsCollection(context.db, userId).get();
  for (const wallet of wallets.docs) {
    await wallet.ref.delete();
    await removeWalletData(context, wallet.data());
  }
}

/** The deletion runs after a check has loaded the user's records and before it commits. */
async function runRoundWithDeletion(
  userId: string,
  deleteData: () => Promise<void>,
): Promise<void> {
  const { chainReader } = context;
  const checkWallets = chainReader.checkWallets.bind(chainReader);
  const spy = jest.spyOn(chainReader, 'checkWallets');
  spy.mockImplementation(async (network, wallets) => {
    if (network === 'base') {
      spy.mockRestore();
      await runKilledAfter(Infinity, deleteData);
      market.removeUser(userId);
    }
    return checkWallets(network, wallets);
  });
  await runRound();
}

beforeEach(() => {
  const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
  jest
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => createTimeoutSignal(HANG_TIMEOUT_MS));
  installKillPoints(context);
  faults = new FaultInjector(context, SEED);
  market = new Market(context, key => faults.drawRandom(key));
});

test(
  'over 1,000 status changes with faults on, no alert is lost or false and no document is orphaned',
  async () => {
    for (const userIndex of range(USER_COUNT)) {
      await market.addUser(userIndex);
    }
    const deletedUserId = getUserId(0);
    const userIdWithoutWallets = getUserId(1);

    await runRoundWithDeletion(deletedUserId, () =>
      deleteAccount(context, deletedUserId),
    );
    await runRoundWithDeletion(userIdWithoutWallets, () =>
      deleteWallets(userIdWithoutWallets),
    );
    while (
      market.listExpectedTitles().flat().length <= MIN_STATUS_CHANGE_COUNT
    ) {
      await runRound();
    }
    context.clock.now += HOUR_MS;
    await runCheckPositions(context);

    expect(faults.injectedFaults).toEqual(new Set(Object.keys(FAULT_RATES)));
    expect(market.listReceivedTitles()).toEqual(market.listExpectedTitles());
    expect(await listCollectionIds(context, deletedUserId)).toEqual([]);
    expect((await getOutboxRef(context.db, deletedUserId).get()).exists).toBe(
      false,
    );
    await expectConsistentAccount(context, userIdWithoutWallets);
    for (const userId of range(2, USER_COUNT).map(getUserId)) {
      await expectConsistentAccount(context, userId);
      expect(await listFolderItems(context, userId)).toHaveLength(
        POSITIONS_PER_USER,
      );
    }
  },
  10 * MINUTE_MS,
);
