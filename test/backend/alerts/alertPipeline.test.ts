import { DAY_MS, getPositionLink, MINUTE_MS } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { startCheckPass } from '../../../backend/src/services/checks/startPass';
import { copyNearEdgePercent } from '../../../backend/src/services/wallets/copyNearEdgePercent';
import { NOW, USER_ID, WETH_USDC_TICKS } from '../../fixtures';
import {
  addWallet,
  IN_RANGE_TICK,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runWatchPools,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';
import {
  checkAfterMinutes,
  EXIT_TITLE,
  listAlertEvents,
  QUIET_HOURS,
  RETURN_TITLE,
  updateUser,
  updateUserWithTrigger,
} from './support';

let context: TestContext;
let positionId: string;

setUpAccount(newContext => (context = newContext));
beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
});

test('an exit sends one push that links to the position, and logs it for 90 days', async () => {
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);

  expect(context.pushSender.pushes).toMatchObject([
    {
      title: EXIT_TITLE,
      body: '3,112 is above your 2,505–2,999 range. Uniswap v3 on Base, wallet Main.',
      link: getPositionLink(positionId),
    },
  ]);
  expect(await listAlertEvents(context)).toMatchObject([
    {
      positionId,
      fromStatus: 'in_range',
      toStatus: 'out_of_range',
      delivery: 'sent',
      sentAt: NOW,
      expiresAt: NOW + 90 * DAY_MS,
    },
  ]);
});

test('acceptance 5: a second exit within ten minutes is suppressed', async () => {
  for (const tick of [
    OUT_OF_RANGE_TICK,
    IN_RANGE_TICK,
    OUT_OF_RANGE_TICK,
    IN_RANGE_TICK,
  ]) {
    await checkAfterMinutes(context, 2, tick);
  }
  await checkAfterMinutes(context, 30);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE, RETURN_TITLE]);
  expect(await listAlertEvents(context)).toMatchObject([
    { toStatus: 'out_of_range', delivery: 'sent' },
    { toStatus: 'in_range', delivery: 'sent' },
    {
      toStatus: 'out_of_range',
      delivery: 'suppressed',
      reason: 'repeat_window',
    },
  ]);
});

test('acceptance 6: an exit in quiet hours is sent when they end', async () => {
  await updateUser(context, QUIET_HOURS);
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  await checkAfterMinutes(context, 59);
  expect(listPushTitles(context)).toEqual([]);

  await checkAfterMinutes(context, 1);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  expect(await listAlertEvents(context)).toMatchObject([{ delivery: 'sent' }]);
});

test('turning quiet hours off sends the alerts that they held', async () => {
  await updateUser(context, QUIET_HOURS);
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);

  await updateUserWithTrigger(context, { quietStart: null, quietEnd: null });

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
});

test('shortening quiet hours sends a held alert at their new end', async () => {
  await updateUser(context, QUIET_HOURS);
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  await updateUserWithTrigger(context, { quietEnd: '23:15' });

  await checkAfterMinutes(context, 10);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
});

test('a suppressed exit that stays out is sent when the repeat window ends', async () => {
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  await checkAfterMinutes(context, 5, IN_RANGE_TICK);
  await checkAfterMinutes(context, 5, OUT_OF_RANGE_TICK);
  await checkAfterMinutes(context, 19);
  expect(listPushTitles(context)).toEqual([EXIT_TITLE, RETURN_TITLE]);

  await checkAfterMinutes(context, 1);

  expect(listPushTitles(context)).toEqual([
    EXIT_TITLE,
    RETURN_TITLE,
    EXIT_TITLE,
  ]);
  const events = await listAlertEvents(context);
  expect(events.map(event => event.delivery)).toEqual([
    'sent',
    'sent',
    'suppressed',
    'sent',
  ]);
});

test('an exit whose first send fails is sent on the next check', async () => {
  context.pushSender.resultByToken.set(USER_ID, 'failed');
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  context.pushSender.resultByToken.clear();

  await checkAfterMinutes(context, 5);

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  expect(await listAlertEvents(context)).toMatchObject([
    { delivery: 'failed', reason: 'send_failed' },
    { delivery: 'sent' },
  ]);
});

test("a muted position's exit is logged and not sent", async () => {
  await getPositionsCollection(context.db, USER_ID)
    .doc(positionId)
    .update({ alertEnabled: false });

  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);

  expect(listPushTitles(context)).toEqual([]);
  expect(await listAlertEvents(context)).toMatchObject([
    { delivery: 'suppressed', reason: 'position_muted' },
  ]);
});

test('closing a position cancels its held alert', async () => {
  await updateUser(context, QUIET_HOURS);
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  context.chainReader.updatePosition(positionId, { liquidity: 0n });
  await checkAfterMinutes(context, 5);

  await checkAfterMinutes(context, 55);

  expect(listPushTitles(context)).toEqual([]);
});

describe('a new position that is out of range when first seen', () => {
  const rangeBelowPrice = { tickUpper: IN_RANGE_TICK - 100 };

  test('alerts if it has earned fees', async () => {
    const newPositionId = context.chainReader.mintPosition(rangeBelowPrice);

    await checkAfterMinutes(context, 5);

    expect(context.pushSender.pushes).toMatchObject([
      { title: EXIT_TITLE, link: getPositionLink(newPositionId) },
    ]);
  });

  test('is silent if it was opened out of range', async () => {
    context.chainReader.mintPosition({
      ...rangeBelowPrice,
      feesUncollected0: 0n,
      feesUncollected1: 0n,
    });

    await checkAfterMinutes(context, 5);

    expect(listPushTitles(context)).toEqual([]);
  });
});

test('watchPools sends a near-edge warning and, a minute later, the exit', async () => {
  await updateUser(context, { nearEdgePercent: 10 });
  await copyNearEdgePercent(context, USER_ID);
  await checkAfterMinutes(context, 0);

  for (const tick of [WETH_USDC_TICKS.tickUpper - 100, OUT_OF_RANGE_TICK]) {
    context.clock.now += MINUTE_MS;
    context.chainReader.setTick(tick);
    await runWatchPools(context);
  }

  expect(await listAlertEvents(context)).toMatchObject([
    { kind: 'near_edge', delivery: 'sent' },
    { kind: 'out_of_range', delivery: 'sent' },
  ]);
});

test('five checks started at once send one push', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await Promise.all(range(5).map(() => startCheckPass(context)));
  await context.taskQueue.drain();

  expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  expect(await listAlertEvents(context)).toHaveLength(1);
});
