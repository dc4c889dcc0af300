import { buildPosition, buildWallet, NOW } from '../../../test/fixtures';
import type { NetworkCheck } from '../documents';
import { HOUR_MS } from '../durations';
import { NETWORK_IDS } from '../networks';
import { getStatusCheckedAt, getUnreachableNetworks } from './freshness';

const HOUR_AGO = NOW - HOUR_MS;
const wallets = [buildWallet({ createdAt: HOUR_AGO })];

/** A current check for every network, with overrides for Base. */
function buildChecks(
  baseOverrides: Partial<NetworkCheck> = {},
): NetworkCheck[] {
  return NETWORK_IDS.map(network => ({
    network,
    checkedAt: NOW,
    blockNumber: 1,
    blockTime: NOW,
    unwatchedMs: 0,
    ...(network === 'base' && baseOverrides),
  }));
}

describe('getStatusCheckedAt', () => {
  test('a later check confirms the status of an unchanged position', () => {
    const position = buildPosition({ updatedAt: HOUR_AGO });
    expect(getStatusCheckedAt(position, buildChecks())).toBe(NOW);
  });

  test('a check does not confirm a position whose own read failed', () => {
    const position = buildPosition({ updatedAt: HOUR_AGO, stale: true });
    expect(getStatusCheckedAt(position, buildChecks())).toBe(HOUR_AGO);
  });

  test('without a check the status is as old as the figures', () => {
    const position = buildPosition({ updatedAt: HOUR_AGO });
    expect(getStatusCheckedAt(position, [])).toBe(HOUR_AGO);
  });
});

describe('getUnreachableNetworks', () => {
  test('is empty while every check is current', () => {
    expect(getUnreachableNetworks(wallets, buildChecks(), NOW)).toEqual([]);
  });

  test.each(['checkedAt', 'blockTime'])(
    'lists a network whose %s is old',
    field => {
      const checks = buildChecks({ [field]: HOUR_AGO });
      expect(getUnreachableNetworks(wallets, checks, NOW)).toEqual(['base']);
    },
  );

  test('lists every network when the worker never ran', () => {
    expect(getUnreachableNetworks(wallets, [], NOW)).toEqual(NETWORK_IDS);
  });

  test('expects no check just after the first wallet was added', () => {
    expect(getUnreachableNetworks([buildWallet()], [], NOW)).toEqual([]);
  });

  test('lists a network that the last scan could not reach', () => {
    const wallet = buildWallet({
      networkScans: {
        polygon: { state: 'unreachable', positionCount: 0, missingCount: 0 },
      },
    });
    expect(getUnreachableNetworks([wallet], buildChecks(), NOW)).toEqual([
      'polygon',
    ]);
  });
});
