import { range } from 'es-toolkit';
import { listPushTokens } from '../../../backend/src/db/devices';
import { getOutboxRef } from '../../../backend/src/db/outboxes';
import { getWalletRef } from '../../../backend/src/db/wallets';
import {
  claimOutbox,
  OUTBOX_LEASE_MS,
} from '../../../backend/src/services/alerts/claimOutbox';
import { deliverAlerts } from '../../../backend/src/services/alerts/deliverAlerts';
import { deliverDueAlerts } from '../../../backend/src/services/alerts/deliverDueAlerts';
import { USER_ID } from '../../fixtures';
import { listPushTitles, WALLET, type TestContext } from '../support';
import { setUpAccount } from '../support/jestSupport';
import {
  commitStatus,
  EXIT_TITLE,
  listAlertEvents,
  QUIET_HOURS,
  RETURN_TITLE,
  saveDevice,
  updateUser,
} from './support';

let context: TestContext;
setUpAccount(newContext => (context = newContext));

async function deliverExit() {
  await commitStatus(context, 'out_of_range');
  await deliverAlerts(context, USER_ID);
}

/** Runs `action` while the next send is in flight. */
function interleaveWithSend(action: () => Promise<unknown>) {
  const { pushSender } = context;
  jest.spyOn(pushSender, 'send').mockImplementationOnce(async (...args) => {
    const result = await pushSender.send(...args);
    await action();
    return result;
  });
}

describe('devices', () => {
  test('each distinct token gets the push once', async () => {
    await saveDevice(context, 'tablet', 'tablet-token');
    await saveDevice(context, 'reinstalled-tablet', 'tablet-token');

    await deliverExit();

    expect(context.pushSender.pushes.map(push => push.token).sort()).toEqual([
      'tablet-token',
      USER_ID,
    ]);
  });

  test('a send counts once any device accepts it', async () => {
    await saveDevice(context, 'tablet', 'tablet-token');
    context.pushSender.resultByToken.set('tablet-token', 'failed');

    await deliverExit();

    expect(await listAlertEvents(context)).toMatchObject([
      { delivery: 'sent' },
    ]);
  });

  test('only an unregistered device is removed', async () => {
    await saveDevice(context, 'tablet', 'tablet-token');
    context.pushSender.resultByToken
      .set('tablet-token', 'unregistered')
      .set(USER_ID, 'failed');

    await deliverExit();

    expect(await listPushTokens(context.db, USER_ID)).toEqual([USER_ID]);
  });

  test('a device that replaces its unregistered token during the send is kept', async () => {
    context.pushSender.resultByToken.set(USER_ID, 'unregistered');
    interleaveWithSend(() => saveDevice(context, 'phone', 'new-token'));

    await deliverExit();

    expect(await listPushTokens(context.db, USER_ID)).toEqual(['new-token']);
  });

  test('an alert without a device is logged as failed', async () => {
    await saveDevice(context, 'phone', null);

    await deliverExit();

    expect(await listAlertEvents(context)).toMatchObject([
      { delivery: 'failed', reason: 'no_device' },
    ]);
  });
});

describe('lease', () => {
  test('a second delivery sends nothing while the lease is held', async () => {
    interleaveWithSend(() => deliverAlerts(context, USER_ID));

    await deliverExit();

    expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  });

  test('the lease holder delivers a change that was committed during its send', async () => {
    interleaveWithSend(() => commitStatus(context, 'in_range'));

    await deliverExit();

    expect(listPushTitles(context)).toEqual([EXIT_TITLE, RETURN_TITLE]);
  });

  test('after a crash the next pass sends the push under the same collapse id', async () => {
    await commitStatus(context, 'out_of_range');
    const crashedClaim = await claimOutbox(context, USER_ID);

    context.clock.now += OUTBOX_LEASE_MS;
    await deliverDueAlerts(context);
    await context.taskQueue.drain();

    expect(context.pushSender.pushes).toMatchObject([
      { collapseId: crashedClaim?.plan.pushes[0].options.collapseId },
    ]);
  });

  test('a worker that lost its lease does not overwrite its successor', async () => {
    interleaveWithSend(async () => {
      context.clock.now += OUTBOX_LEASE_MS;
      await commitStatus(context, 'in_range');
      await claimOutbox(context, USER_ID);
    });
    await deliverExit();

    context.clock.now += OUTBOX_LEASE_MS;
    await deliverAlerts(context, USER_ID);

    expect(listPushTitles(context)).toEqual([EXIT_TITLE, RETURN_TITLE]);
  });
});

test("a deleted wallet's pending alert is dropped with the outbox", async () => {
  await commitStatus(context, 'out_of_range');
  await getWalletRef(context.db, WALLET).delete();

  await deliverAlerts(context, USER_ID);

  expect(listPushTitles(context)).toEqual([]);
  expect((await getOutboxRef(context.db, USER_ID).get()).exists).toBe(false);
});

test('more exits than fit one transaction send one summary and log one event each', async () => {
  await commitStatus(context, 'out_of_range', range(300));
  await commitStatus(context, 'out_of_range', range(300, 510));

  await deliverAlerts(context, USER_ID);

  expect(listPushTitles(context)).toEqual(['510 positions are out of range']);
  expect(await listAlertEvents(context)).toHaveLength(510);
});

describe('cost', () => {
  const measureDelivery = () =>
    context.meter.measure(() => deliverAlerts(context, USER_ID));

  test('one alert takes nine operations', async () => {
    await commitStatus(context, 'out_of_range');

    expect(await measureDelivery()).toEqual({ readCount: 6, writeCount: 3 });
  });

  test('alerts that stay on hold are not read again', async () => {
    await updateUser(context, QUIET_HOURS);
    await commitStatus(context, 'out_of_range', range(20));
    await deliverAlerts(context, USER_ID);
    await commitStatus(context, 'out_of_range', [20]);

    expect(await measureDelivery()).toEqual({ readCount: 5, writeCount: 2 });
  });
});
