import { range } from 'es-toolkit';
import {
  buildFolder,
  buildPosition,
  buildWallet,
  NOW,
} from '../../../test/fixtures';
import type { Folder, NetworkCheck } from '../documents';
import { HOUR_MS, MINUTE_MS } from '../durations';
import type { NetworkId } from '../networks';
import { buildWidgetSnapshot, type WidgetSource } from './buildWidgetSnapshot';

const UNLISTED_TOKEN = '0x00000000000000000000000000000000000000c1';
const OTHER_UNLISTED_TOKEN = '0x00000000000000000000000000000000000000c2';

const inRange = buildPosition({ positionKey: '1' });
const outOfRange = buildPosition({ positionKey: '2', status: 'out_of_range' });
const closed = buildPosition({ positionKey: '3', status: 'closed' });
const closedFolder = buildFolder({ kind: 'by_status', ruleValue: 'closed' });

function buildSnapshot(folder: Folder | null, source: Partial<WidgetSource>) {
  return buildWidgetSnapshot(folder, {
    positions: [],
    items: [],
    networkChecks: [],
    ...source,
  });
}

function buildCheck(network: NetworkId, checkedAt: number): NetworkCheck {
  return { network, checkedAt, blockTime: checkedAt, blockNumber: 1 };
}

describe('rows', () => {
  it('describes each position in words', () => {
    expect(buildSnapshot(null, { positions: [outOfRange] }).rows).toEqual([
      {
        positionId: outOfRange.id,
        pairName: 'WETH/USDC',
        networkName: 'Base',
        status: 'out_of_range',
        statusLabel: 'Out of range',
      },
    ]);
  });

  it("lists out-of-range positions first, then follows the folder's order", () => {
    const folder = buildFolder();
    const otherInRange = buildPosition({ positionKey: '4' });
    const items = [otherInRange, inRange, outOfRange].map(({ id }, order) => ({
      folderId: folder.id,
      positionId: id,
      order,
    }));

    const { rows } = buildSnapshot(folder, {
      positions: [inRange, outOfRange, otherInRange],
      items,
    });

    expect(rows.map(row => row.positionId)).toEqual([
      outOfRange.id,
      otherInRange.id,
      inRange.id,
    ]);
  });

  it('keeps ten rows and counts every position', () => {
    const positions = range(25).map(index =>
      buildPosition({ positionKey: `${index}`, status: 'out_of_range' }),
    );

    const snapshot = buildSnapshot(null, { positions });

    expect(snapshot.rows).toHaveLength(10);
    expect(snapshot).toMatchObject({ positionCount: 25, outOfRangeCount: 25 });
  });

  it('omits closed positions', () => {
    const snapshot = buildSnapshot(null, {
      positions: [inRange, closed],
      unloadedClosedCount: 5,
    });

    expect(snapshot).toMatchObject({
      positionCount: 1,
      rows: [{ positionId: inRange.id }],
    });
  });

  it('shows and counts closed positions in a folder that is for them', () => {
    const snapshot = buildSnapshot(closedFolder, {
      positions: [inRange, closed],
      unloadedClosedCount: 5,
    });

    expect(snapshot).toMatchObject({
      positionCount: 6,
      rows: [{ statusLabel: 'Closed' }],
    });
  });

  it('omits a hidden spam position', () => {
    const spam = buildPosition({
      token0Address: UNLISTED_TOKEN,
      token0Symbol: 'claim.example',
      token1Address: OTHER_UNLISTED_TOKEN,
      status: 'out_of_range',
    });

    expect(buildSnapshot(null, { positions: [spam] })).toMatchObject({
      outOfRangeCount: 0,
      rows: [],
    });
  });

  it('replaces a web address that is paired with a listed token', () => {
    const position = buildPosition({
      token1Address: UNLISTED_TOKEN,
      token1Symbol: 'shop.example',
    });

    const { rows } = buildSnapshot(null, { positions: [position] });

    expect(rows[0]?.pairName).toMatch(/^0x0000…00c1\/WETH$/i);
  });
});

describe('link', () => {
  it.each([
    [buildFolder({ id: 'majors' }), 'rangebell://folder/majors'],
    [null, 'rangebell://folder/all'],
  ])('opens the folder (%#)', (folder, expectedLink) => {
    expect(buildSnapshot(folder, {}).link).toBe(expectedLink);
  });
});

describe('age', () => {
  const networkChecks = [
    buildCheck('base', NOW + 3 * HOUR_MS),
    buildCheck('arbitrum', NOW + 2 * HOUR_MS),
    buildCheck('polygon', NOW + HOUR_MS),
  ];

  it("is that of the oldest check among the positions' networks", () => {
    const positions = [inRange, buildPosition({ network: 'arbitrum' })];

    const { checkedAt } = buildSnapshot(null, { positions, networkChecks });

    expect(checkedAt).toBe(NOW + 2 * HOUR_MS);
  });

  it('is that of the oldest check of any network for an empty folder', () => {
    const { checkedAt } = buildSnapshot(null, { networkChecks });

    expect(checkedAt).toBe(NOW + HOUR_MS);
  });

  it("is that of its own network's check for an empty network folder", () => {
    const folder = buildFolder({ kind: 'by_network', ruleValue: 'base' });

    const { checkedAt } = buildSnapshot(folder, {
      networkChecks: [
        buildCheck('base', NOW),
        buildCheck('arbitrum', NOW - HOUR_MS),
      ],
    });

    expect(checkedAt).toBe(NOW);
  });

  const failedScan = {
    state: 'unreachable',
    positionCount: 1,
    missingCount: 0,
  } as const;

  it.each([
    ['is throttled', { throttled: true }],
    ['could not be read', { networkScans: { base: failedScan } }],
  ])(
    "is that of the position's last read when its wallet %s",
    (_, overrides) => {
      const { checkedAt } = buildSnapshot(null, {
        positions: [inRange],
        networkChecks,
        wallets: [buildWallet(overrides)],
      });

      expect(checkedAt).toBe(inRange.updatedAt);
    },
  );

  it("ignores the wallet's failure on another network", () => {
    const { checkedAt } = buildSnapshot(null, {
      positions: [inRange],
      networkChecks,
      wallets: [buildWallet({ networkScans: { polygon: failedScan } })],
    });

    expect(checkedAt).toBe(NOW + 3 * HOUR_MS);
  });

  it('is unknown with no position and no check', () => {
    expect(buildSnapshot(null, {})).toMatchObject({
      checkedAt: null,
      staleAt: null,
    });
  });

  it('becomes stale after 15 minutes', () => {
    const { staleAt } = buildSnapshot(null, { positions: [inRange] });

    expect(staleAt).toBe(NOW + 15 * MINUTE_MS);
  });
});
