import {
  ALL_FOLDER_ID,
  buildWidgetSnapshot,
  MINUTE_MS,
  type NetworkCheck,
} from '@rangebell/core';
import { getNetworkCheckRef } from '../../../backend/src/db/networkChecks';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { readWidgetSnapshot } from '../../../backend/src/services/widget/readWidgetSnapshot';
import {
  buildFolder,
  buildWallet,
  NOW,
  USER_ID,
  WALLET_ADDRESS,
} from '../../fixtures';
import { createTestContext } from '../support';
import { buildPositions, saveFolder, savePositions } from './support';

const baseInRange = buildPositions(100, 35);
const baseOutOfRange = buildPositions(200, 2, {
  status: 'out_of_range',
  dex: 'aerodrome',
});
const arbitrumInRange = buildPositions(300, 3, { network: 'arbitrum' });
const closedWithBalance = buildPositions(400, 1, { status: 'closed' });
const archived = buildPositions(500, 60, {
  network: 'arbitrum',
  status: 'closed',
  archived: true,
}).map((position, index) => ({
  ...position,
  statusChangedAt: NOW - (index + 1) * MINUTE_MS,
}));
const positions = [
  ...archived,
  ...closedWithBalance,
  ...arbitrumInRange,
  ...baseInRange,
  ...baseOutOfRange,
];
const baseCheck: NetworkCheck = {
  network: 'base',
  checkedAt: NOW + MINUTE_MS,
  blockTime: NOW + MINUTE_MS,
  blockNumber: 200,
  unwatchedMs: 0,
};

const context = createTestContext();

beforeAll(async () => {
  await savePositions(context, positions);
  await getNetworkCheckRef(context.db, 'base').set(baseCheck);
});
afterAll(() => context.dispose());

async function countReads(folderId: string): Promise<number> {
  const { readCount } = await context.meter.measure(() =>
    readWidgetSnapshot(context, USER_ID, folderId),
  );
  return readCount;
}

describe('equals the snapshot built from every document', () => {
  const networkChecks = [baseCheck];

  it('for All', async () => {
    expect(await readWidgetSnapshot(context, USER_ID, ALL_FOLDER_ID)).toEqual(
      buildWidgetSnapshot(null, { positions, items: [], networkChecks }),
    );
  });

  it.each([
    ['manual', null],
    ['by_status', 'out_of_range'],
    ['by_status', 'closed'],
    ['by_network', 'base'],
    ['by_dex', 'aerodrome'],
    ['by_wallet', WALLET_ADDRESS],
  ] as const)('for a %s folder (%s)', async (kind, ruleValue) => {
    const folder = buildFolder({ id: `${kind}-${ruleValue}`, kind, ruleValue });
    const items = await saveFolder(context, folder, positions);

    expect(await readWidgetSnapshot(context, USER_ID, folder.id)).toEqual(
      buildWidgetSnapshot(folder, { positions, items, networkChecks }),
    );
  });
});

describe('the check time', () => {
  const folder = buildFolder({
    id: 'base',
    kind: 'by_network',
    ruleValue: 'base',
  });
  const walletRef = getWalletRef(context.db, buildWallet());

  beforeAll(() => saveFolder(context, folder, []));
  afterEach(() => walletRef.delete());

  it.each([
    ['healthy', {}, baseCheck.checkedAt],
    ['throttled', { throttled: true }, NOW],
    [
      'failed',
      {
        scanState: 'failed',
        networkScans: {
          base: { state: 'unreachable', positionCount: 1, missingCount: 0 },
        },
      },
      NOW,
    ],
  ] as const)('reflects a %s wallet', async (_, overrides, expectedTime) => {
    await walletRef.set(buildWallet(overrides));

    const snapshot = await readWidgetSnapshot(context, USER_ID, folder.id);

    expect(snapshot?.checkedAt).toBe(expectedTime);
  });
});

describe('document reads', () => {
  /** The Base check and the query for unchecked wallets. */
  const CHECK_READS = 2;
  const FOLDER_READS = 1;

  it('cover only the open positions for All', async () => {
    expect(await countReads(ALL_FOLDER_ID)).toBe(CHECK_READS + 40);
  });

  it("cover only a rule folder's open positions and their items", async () => {
    const folder = buildFolder({
      id: 'arbitrum',
      kind: 'by_network',
      ruleValue: 'arbitrum',
    });
    await saveFolder(context, folder, [...arbitrumInRange, ...archived]);

    expect(await countReads(folder.id)).toBe(
      CHECK_READS + FOLDER_READS + 2 * arbitrumInRange.length,
    );
  });

  it("cover only a manual folder's items and open positions", async () => {
    const folder = buildFolder({ id: 'favorites' });
    const items = await saveFolder(context, folder, [
      ...baseOutOfRange,
      ...closedWithBalance,
    ]);

    expect(await countReads(folder.id)).toBe(
      CHECK_READS + FOLDER_READS + items.length + baseOutOfRange.length,
    );
  });

  it('cover only the latest positions of a closed folder', async () => {
    const folder = buildFolder({
      id: 'closed',
      kind: 'by_status',
      ruleValue: 'closed',
    });
    await saveFolder(context, folder, []);

    expect(await countReads(folder.id)).toBeLessThanOrEqual(16);
  });
});
