import { DAY_MS, getPositionLink } from '@rangebell/core';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { buildPosition, buildUser, buildWallet } from '../../../test/fixtures';
import {
  createOnboardedPhone,
  createTestPhone,
} from '../../../test/mobile/createTestPhone';
import { pressButton } from '../../../test/mobile/interactions';
import { saveDevice } from '../api/devices';
import { updateUser } from '../api/user';
import { STORAGE_KEYS } from '../store/storage';
import { getDeviceTimeZone } from '../utils/getDeviceTimeZone';

jest.mock('../api/devices', () => ({
  ...jest.requireActual('../api/devices'),
  saveDevice: jest.fn(),
}));
jest.mock('../api/user', () => ({
  ...jest.requireActual('../api/user'),
  createUserIfMissing: jest.fn(),
  updateUser: jest.fn(),
}));

const position = buildPosition();
const cachedData = { wallets: [buildWallet()], positions: [position] };

function getSavedTokens() {
  return jest.mocked(saveDevice).mock.calls.map(([, , pushToken]) => pushToken);
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React and the persister log the errors that these tests cause. */
async function withMutedConsole(action: () => Promise<void>) {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(console, 'warn').mockImplementation(),
  ];
  await action();
  spies.forEach(spy => spy.mockRestore());
}

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

describe('onboarding', () => {
  test('leads to Wallets even when notifications are denied', async () => {
    const { device, launchApp } = createTestPhone();
    device.pushChannel.requestPermission.mockResolvedValue('denied');
    await launchApp();

    await pressButton('Get started');

    expect(await screen.findByLabelText('Wallet address')).toBeOnTheScreen();
  });

  test('shows a spinner and then a retry card when sign-in is slow', async () => {
    const { authServer, launchApp } = createTestPhone();
    authServer.failure = 'hang';
    await launchApp();

    await pressButton('Get started');
    expect(screen.getByLabelText('Get started')).toBeBusy();
    await advanceTime(10_000);

    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
  });

  test('stays with the message when sign-in is refused', async () => {
    const { authServer, launchApp } = createTestPhone();
    authServer.failure = { status: 400, message: 'ADMIN_ONLY_OPERATION' };
    await launchApp();

    await pressButton('Get started');

    expect(
      await screen.findByText('New accounts are turned off right now.'),
    ).toBeOnTheScreen();
  });
});

describe('the offline cache', () => {
  test('shows month-old positions without waiting for Auth', async () => {
    const { authServer, launchApp } = await createOnboardedPhone(cachedData);
    authServer.failure = 'hang';
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    await launchApp({ isOnline: false });

    expect(await screen.findByText('WETH/USDC')).toBeOnTheScreen();
  });

  test.each([
    ['is truncated', (json: string) => json.slice(0, 200)],
    [
      'has another format version',
      (json: string) => json.replace(/"buster":"\d+/, '"buster":"0'),
    ],
    [
      'has no queries',
      (json: string) => json.replace('"queries":[', '"queries":[null,'),
    ],
  ])('is discarded when it %s', async (_damage, corruptCache) => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    const { values } = device.storage;
    values.set(
      STORAGE_KEYS.queryCache,
      corruptCache(values.get(STORAGE_KEYS.queryCache) ?? ''),
    );

    await withMutedConsole(launchApp);

    expect(await screen.findByLabelText('Loading positions')).toBeOnTheScreen();
  });

  test.each(['positions', 'wallets', 'folders'])(
    'is discarded when its %s have the wrong shape',
    async name => {
      const { launchApp } = await createOnboardedPhone({
        ...cachedData,
        [name]: [null],
      });

      await withMutedConsole(launchApp);

      expect(
        await screen.findByRole('heading', { name: 'Positions' }),
      ).toBeOnTheScreen();
    },
  );
});

test('a failed storage read offers a restart that keeps the cache', async () => {
  const { device, launchApp } = await createOnboardedPhone(cachedData);
  jest
    .spyOn(device.storage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  await withMutedConsole(launchApp);

  await pressButton('Restart');

  expect(await screen.findByText('WETH/USDC')).toBeOnTheScreen();
});

describe("Firestore's connection", () => {
  test('is left alone while the phone stays online', async () => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    await launchApp();

    await act(async () => device.connectivity.subscribe.emit(true));

    expect(enableNetwork).not.toHaveBeenCalled();
  });

  test('is restarted when the network returns', async () => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    await launchApp({ isOnline: false });

    await act(async () => device.connectivity.subscribe.emit(true));

    expect(disableNetwork).toHaveBeenCalledTimes(1);
    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });
});

describe('the account', () => {
  test('replaces the push token when it changes', async () => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    await launchApp();

    await act(async () => device.pushChannel.onTokenChange.emit('c3d4'));

    expect(getSavedTokens()).toEqual(['a1b2', 'c3d4']);
  });

  test('keeps the registered token when the system cannot issue one', async () => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    device.pushChannel.getToken.mockResolvedValue(null);

    await launchApp();

    expect(getSavedTokens()).toEqual([]);
  });

  test('registers a token when the user returns with permission', async () => {
    const { device, launchApp } = await createOnboardedPhone(cachedData);
    device.pushChannel.getPermission.mockResolvedValue('denied');
    await launchApp();

    device.pushChannel.getPermission.mockResolvedValue('granted');
    await act(async () => focusManager.onFocus());

    expect(getSavedTokens()).toEqual([null, 'a1b2']);
  });

  test("follows the phone's time zone", async () => {
    const { launchApp } = await createOnboardedPhone({
      user: buildUser({ timeZone: 'Antarctica/Troll' }),
    });

    await launchApp();

    expect(updateUser).toHaveBeenCalledWith(expect.anything(), {
      timeZone: getDeviceTimeZone(),
    });
  });

  test('leaves nothing on the phone after a confirmed reset', async () => {
    const { device, authServer, launchApp } =
      await createOnboardedPhone(cachedData);
    authServer.failure = { status: 400, message: 'USER_NOT_FOUND' };
    await launchApp();

    await pressButton(/Can't sign in/);
    await advanceTime(5000);

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect([...device.storage.values.keys()]).toEqual([]);
    expect(device.widgetBridge.clearState).toHaveBeenCalled();
  });
});

test('a push that launches the app offline opens its cached position', async () => {
  const { device, launchApp } = await createOnboardedPhone(cachedData);
  device.pushChannel.takeLaunchMessage.mockResolvedValue({
    title: 'WETH/USDC is out of range',
    body: '',
    link: getPositionLink(position.id),
  });

  await launchApp({ isOnline: false });

  expect(await screen.findByText('Add to folder')).toBeOnTheScreen();
});
