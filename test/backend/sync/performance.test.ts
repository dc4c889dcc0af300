import { HOUR_MS, MINUTE_MS } from '@rangebell/core';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { USER_ID } from '../../fixtures';
import {
  addWallet,
  findPosition,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

const CHECK_GAP_MS = 15 * MINUTE_MS;

let context: TestContext;
setUpAccount(created => (context = created));

async function runChecksFor(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CHECK_GAP_MS) {
    context.chainReader.mineBlock();
    await runCheckPositions(context);
    context.clock.now += CHECK_GAP_MS;
  }
}

test('time in range leaves out the hours in which no check ran', async () => {
  const positionId = context.chainReader.mintPosition();
  await addWallet(context);
  await runChecksFor(HOUR_MS);
  context.clock.now += 10 * HOUR_MS;
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runChecksFor(15 * MINUTE_MS);

  await refreshWallets(context, USER_ID);

  // 45 watched minutes in range before the outage, and 15 out of range after it.
  expect(await findPosition(context, positionId)).toMatchObject({
    performance: { timeInRangeRatio: 0.75 },
  });
});
