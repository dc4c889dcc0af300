import { MINUTE_MS, REFRESH_INTERVAL_MS } from '@rangebell/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Text } from 'react-native';
import { buildWallet } from '../../../../test/fixtures';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { callFunction } from '../../api/callFunction';
import { usePositionRefresh } from './usePositionRefresh';

jest.mock('../../api/callFunction');

const callRefresh = jest.mocked(callFunction);
const RESPONSE = { failedNetworks: [] };

function PullTarget() {
  const { refresh, isRefreshing, notice = 'Idle' } = usePositionRefresh();
  return (
    <Text role="button" onPress={refresh}>
      {isRefreshing ? 'Refreshing' : notice}
    </Text>
  );
}

async function renderTarget(isOnline = true) {
  await renderWithApp(<PullTarget />, { wallets: [buildWallet()], isOnline });
  return screen.getByRole('button');
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  focusManager.setFocused(true);
  callRefresh.mockResolvedValue(RESPONSE);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('without a pull', () => {
  test('it refreshes on mount and then each minute', async () => {
    await renderTarget();
    await advanceTime(2 * MINUTE_MS);
    expect(callRefresh).toHaveBeenCalledTimes(3);
  });

  test('it does not refresh in the background', async () => {
    await renderTarget();
    focusManager.setFocused(false);
    await advanceTime(2 * MINUTE_MS);
    expect(callRefresh).toHaveBeenCalledTimes(1);
  });

  test('it refreshes on return to the foreground', async () => {
    await renderTarget();
    focusManager.setFocused(false);
    await advanceTime(2 * REFRESH_INTERVAL_MS);
    await act(async () => focusManager.setFocused(true));
    expect(callRefresh).toHaveBeenCalledTimes(2);
  });
});

describe('a pull', () => {
  test('after the rate limit requests a refresh', async () => {
    const target = await renderTarget();
    await advanceTime(REFRESH_INTERVAL_MS);
    await fireEventAsync.press(target);
    expect(callRefresh).toHaveBeenCalledTimes(2);
  });

  test('inside the rate limit states the age without a request', async () => {
    const target = await renderTarget();
    await advanceTime(4000);
    await fireEventAsync.press(target);
    expect(target).toHaveTextContent('Updated 4 s ago');
    expect(callRefresh).toHaveBeenCalledTimes(1);
  });

  test('that the server rate-limits states the age', async () => {
    const target = await renderTarget();
    await advanceTime(REFRESH_INTERVAL_MS);
    callRefresh.mockRejectedValue({
      code: 'functions/resource-exhausted',
      details: { retryAfterMs: 9000 },
    });
    await fireEventAsync.press(target);
    expect(target).toHaveTextContent('Updated 6 s ago');
  });

  test('during a refresh joins it', async () => {
    callRefresh.mockImplementation(() => delay(5000).then(() => RESPONSE));
    const target = await renderTarget();
    await fireEventAsync.press(target);
    expect(target).toHaveTextContent('Refreshing');

    await advanceTime(5000);
    expect(target).toHaveTextContent('Idle');
    expect(callRefresh).toHaveBeenCalledTimes(1);
  });

  test('that fails shows the error', async () => {
    callRefresh.mockRejectedValue(new Error('internal'));
    const target = await renderTarget();
    await fireEventAsync.press(target);
    expect(target).toHaveTextContent('Something went wrong. Try again.');
  });

  test('while offline says so', async () => {
    const target = await renderTarget(false);
    await fireEventAsync.press(target);
    expect(target).toHaveTextContent("You're offline");
  });

  test('shows its notice only briefly', async () => {
    const target = await renderTarget(false);
    await fireEventAsync.press(target);
    await advanceTime(3000);
    expect(target).toHaveTextContent('Idle');
  });
});
