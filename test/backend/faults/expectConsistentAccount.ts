import {
  getPositionId,
  getZoneStatus,
  NETWORK_IDS,
  toPositionFields,
  type Address,
  type Position,
} from '@rangebell/core';
import { pick, sortBy } from 'es-toolkit';
import { getWalletsCollection } from '../../../backend/src/db/wallets';
import {
  getNetworkWatch,
  type WatchRecord,
} from '../../../backend/src/db/watchRecords';
import {
  listDocuments,
  listFolderItems,
  listPositions,
  listWatchRecords,
  type TestContext,
} from '../support';

const COMPARED_FIELDS = ['id', 'walletId', 'status', 'liquidity'] as const;
type ComparedPosition = Pick<Position, (typeof COMPARED_FIELDS)[number]>;

function normalizePositions(positions: ComparedPosition[]): ComparedPosition[] {
  return sortBy(positions, ['id']).map(position =>
    pick(position, COMPARED_FIELDS),
  );
}

function listWatchedPositions(record: WatchRecord): ComparedPosition[] {
  return NETWORK_IDS.flatMap(network =>
    getNetworkWatch(record, network).entries.map(entry => ({
      id: getPositionId(network, entry),
      walletId: record.address,
      status: getZoneStatus(entry.zone),
      liquidity: entry.liquidity.toString(),
    })),
  );
}

async function listChainPositions(
  { chainReader }: TestContext,
  owners: Address[],
): Promise<ComparedPosition[]> {
  const reads = owners.flatMap(owner =>
    NETWORK_IDS.map(async network => {
      const { positions } = await chainReader.readWallet(network, {
        owner,
        knownPositions: [],
      });
      return positions.map(reading => ({
        ...toPositionFields(network, reading),
        walletId: owner,
      }));
    }),
  );
  return (await Promise.all(reads)).flat();
}

/** Positions, watch records and the chain agree, and no document is orphaned. */
export async function expectConsistentAccount(
  context: TestContext,
  userId: string,
): Promise<void> {
  const wallets = await listDocuments(getWalletsCollection(context.db, userId));
  const addresses = wallets.map(wallet => wallet.address);
  const positions = normalizePositions(await listPositions(context, userId));
  const items = await listFolderItems(context, userId);
  const records = await listWatchRecords(context, userId);

  expect(wallets.filter(wallet => wallet.scanState !== 'done')).toEqual([]);
  expect(records.map(record => record.address)).toEqual(addresses);
  expect(positions).toEqual(
    normalizePositions(records.flatMap(listWatchedPositions)),
  );
  expect(positions).toEqual(
    normalizePositions(await listChainPositions(context, addresses)),
  );
  expect(positions.map(position => position.id)).toEqual(
    expect.arrayContaining(items.map(item => item.positionId)),
  );
}
