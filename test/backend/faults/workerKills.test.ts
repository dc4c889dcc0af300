import { HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { removeWalletData } from '../../../backend/src/services/wallets/removeWalletData';
import { trackWallet } from '../../../backend/src/services/wallets/trackWallet';
import { USER_ID } from '../../fixtures';
import {
  addWallet,
  createFolder,
  IN_RANGE_TICK,
  listWalletDataCollectionIds,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  runWatchPools,
  WALLET,
  writePendingWallet,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';
import { expectConsistentAccount } from './expectConsistentAccount';
import { installKillPoints, runKilledAfter } from './killableWorker';

type Scenario = Record<
  'arrange' | 'work' | 'recoverAndVerify',
  () => Promise<unknown>
>;

jest.setTimeout(3 * MINUTE_MS);

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

/** Repeats the scenario, killing its worker one step later each time, until the worker finishes. */
async function killAtEveryStep(
  scenario: Scenario,
  stepCount = 0,
): Promise<{ killCount: number }> {
  await scenario.arrange();
  const { wasKilled } = await runKilledAfter(stepCount, scenario.work);
  context.taskQueue.pendingTasks.splice(0);
  context.clock.now += 5 * MINUTE_MS;
  await scenario.recoverAndVerify();
  return wasKilled
    ? killAtEveryStep(scenario, stepCount + 1)
    : { killCount: stepCount };
}

beforeEach(() => {
  installKillPoints(context);
  positionId = context.chainReader.mintPosition();
});

test.each([
  ['checkPositions', () => runCheckPositions(context)],
  ['watchPools', () => runWatchPools(context)],
  ['refreshPosition', () => refreshWallets(context, USER_ID)],
])(
  'an exit is sent under one collapse id wherever %s is killed',
  async (_name, work) => {
    await addWallet(context);

    const { killCount } = await killAtEveryStep({
      async arrange() {
        context.clock.now += HOUR_MS;
        context.chainReader.setTick(IN_RANGE_TICK);
        await runCheckPositions(context);
        context.pushSender.pushes.splice(0);
        context.chainReader.setTick(OUT_OF_RANGE_TICK);
      },
      work,
      async recoverAndVerify() {
        await runCheckPositions(context);
        expect(
          uniqBy(context.pushSender.pushes, push => push.collapseId),
        ).toMatchObject([{ title: 'WETH/USDC is out of range' }]);
        await expectConsistentAccount(context, USER_ID);
      },
    });

    expect(killCount).toBeGreaterThan(3);
  },
);

test('the next check completes a first scan wherever it is killed', async () => {
  const { killCount } = await killAtEveryStep({
    async arrange() {
      await getWalletRef(context.db, WALLET).delete();
      await writePendingWallet(context);
    },
    async work() {
      await trackWallet(context, WALLET);
      await context.taskQueue.drain();
    },
    async recoverAndVerify() {
      await runCheckPositions(context);
      await expectConsistentAccount(context, USER_ID);
    },
  });

  expect(killCount).toBeGreaterThan(3);
});

test('the retried trigger completes a wallet deletion wherever it is killed', async () => {
  const { killCount } = await killAtEveryStep({
    async arrange() {
      await addWallet(context);
      await createFolder(
        context,
        { kind: 'by_wallet', ruleValue: WALLET.address },
        { [positionId]: 0 },
      );
      await getWalletRef(context.db, WALLET).delete();
    },
    work: () => removeWalletData(context, WALLET),
    async recoverAndVerify() {
      await removeWalletData(context, WALLET);
      expect(await listWalletDataCollectionIds(context)).toEqual([]);
    },
  });

  expect(killCount).toBeGreaterThan(1);
});
