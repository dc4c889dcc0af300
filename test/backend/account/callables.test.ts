import {
  callableRequestSchemas,
  MINUTE_MS,
  REFRESH_INTERVAL_MS,
  type CallableName,
} from '@rangebell/core';
import { QUIET_HOURS, saveDevice, updateUser } from '../alerts/support';
import { listPushTitles, type TestContext } from '../support';
import { setUpAccount } from '../support/jestSupport';
import { callFunction } from './callFunction';

const CALLABLE_NAMES = Object.keys(callableRequestSchemas) as CallableName[];

let context: TestContext;
setUpAccount(newContext => (context = newContext));

describe.each(CALLABLE_NAMES)('%s', name => {
  test('refuses a signed-out caller', async () => {
    await expect(
      callFunction(context, name, { userId: null }),
    ).rejects.toMatchObject({
      code: 'unauthenticated',
      message: `${name} requires sign-in`,
    });
  });

  test('names the unknown field of a malformed request', async () => {
    await expect(
      callFunction(context, name, { data: { userId: 'stranger' } }),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('userId'),
    });
  });
});

describe('rate limit', () => {
  test('two refreshes at once let one through and tell the other how long to wait', async () => {
    const results = await Promise.allSettled([
      callFunction(context, 'refreshPosition'),
      callFunction(context, 'refreshPosition'),
    ]);

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([
      {
        reason: {
          code: 'resource-exhausted',
          details: { retryAfterMs: REFRESH_INTERVAL_MS },
        },
      },
    ]);
  });

  test('a refused call does not extend the window', async () => {
    await callFunction(context, 'refreshPosition');
    context.clock.now += REFRESH_INTERVAL_MS - 1;
    await expect(
      callFunction(context, 'refreshPosition'),
    ).rejects.toMatchObject({ details: { retryAfterMs: 1 } });

    context.clock.now += 1;

    expect(await callFunction(context, 'refreshPosition')).toEqual({
      failedNetworks: [],
    });
  });

  test('each user has a separate limit', async () => {
    await callFunction(context, 'refreshPosition');

    expect(
      await callFunction(context, 'refreshPosition', { userId: 'user-2' }),
    ).toEqual({ failedNetworks: [] });
  });
});

describe('sendTestAlert', () => {
  test('bypasses the master switch and quiet hours', async () => {
    await updateUser(context, { ...QUIET_HOURS, alertsEnabled: false });

    expect(await callFunction(context, 'sendTestAlert')).toEqual({
      acceptedDeviceCount: 1,
    });
    expect(listPushTitles(context)).toEqual(['Test alert']);
  });

  test('reports that no device accepted it', async () => {
    await saveDevice(context, 'phone', null);

    expect(await callFunction(context, 'sendTestAlert')).toEqual({
      acceptedDeviceCount: 0,
    });
  });

  test('allows three calls a minute', async () => {
    for (let callCount = 0; callCount < 3; callCount++) {
      await callFunction(context, 'sendTestAlert');
    }

    await expect(callFunction(context, 'sendTestAlert')).rejects.toMatchObject({
      details: { retryAfterMs: MINUTE_MS },
    });
  });
});
