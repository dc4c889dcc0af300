import {
  HOUR_MS,
  NETWORK_IDS,
  type NetworkCheck,
  type NetworkId,
} from '@rangebell/core';
import { act, screen } from '@testing-library/react-native';
import { buildWallet, NOW } from '../../../../test/fixtures';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { listenToActivePositions } from '../../api/positions';
import { NETWORK_CHECKS_QUERY_KEY } from '../../hooks/positions/useNetworkChecks';
import NetworkBanner from './NetworkBanner';

jest.mock('../../api/positions', () => ({
  listenToActivePositions: jest.fn(() => jest.fn()),
}));

/** Caches checks that were read at readAt, when those of overdueNetworks were an hour old. */
async function renderBanner(
  overdueNetworks: readonly NetworkId[],
  readAt = NOW,
) {
  const checks = NETWORK_IDS.map((network): NetworkCheck => {
    const checkedAt = overdueNetworks.includes(network)
      ? readAt - HOUR_MS
      : readAt;
    return {
      network,
      checkedAt,
      blockTime: checkedAt,
      blockNumber: 1,
      unwatchedMs: 0,
    };
  });
  const { queryClient } = await renderWithApp(<NetworkBanner />, {
    wallets: [buildWallet({ createdAt: 0 })],
  });
  await act(async () =>
    queryClient.setQueryData(NETWORK_CHECKS_QUERY_KEY, checks, {
      updatedAt: readAt,
    }),
  );
}

test('names the networks whose check is overdue', async () => {
  await renderBanner(['polygon', 'bnb']);
  expect(
    screen.getByText(/^Can't reach Polygon, BNB Chain\./),
  ).toBeOnTheScreen();
});

test('reports a stopped worker without listing every network', async () => {
  await renderBanner(NETWORK_IDS);
  expect(screen.getByText(/^Can't reach any network\./)).toBeOnTheScreen();
});

test('does not mistake an old cache for an outage', async () => {
  await renderBanner([], NOW - 24 * HOUR_MS);
  expect(screen.queryByText(/Can't reach/)).not.toBeOnTheScreen();
});

test('warns when the positions listener fails', async () => {
  await renderWithApp(<NetworkBanner />, { wallets: [buildWallet()] });
  const observer = jest.mocked(listenToActivePositions).mock.lastCall?.[1];
  await act(async () => observer?.error(new Error('unavailable')));
  expect(screen.getByText(/^Live updates stopped/)).toBeOnTheScreen();
});

test('warns of missing positions after an incomplete scan', async () => {
  await renderWithApp(<NetworkBanner />, {
    wallets: [buildWallet({ scanState: 'failed' })],
  });
  expect(screen.getByText(/some positions may be missing/)).toBeOnTheScreen();
});
