import type { WatchEntry } from '../../../backend/src/db/networkWatch';
import type { WatchRecord } from '../../../backend/src/db/watchRecords';
import { toWatchEntry } from '../../../backend/src/services/sync/watchEntries';
import { buildPositionReading, USER_ID, WALLET_ADDRESS } from '../../fixtures';

const DEFAULT_ENTRY = toWatchEntry(buildPositionReading(), undefined, null);

/** The entry of the position that buildPositionReading returns. */
export function buildWatchEntry(
  overrides: Partial<WatchEntry> = {},
): WatchEntry {
  return { ...DEFAULT_ENTRY, ...overrides };
}

/** A record whose scan of Base found `entries`. */
export function buildWatchRecord(
  entries: WatchEntry[],
  overrides: Partial<WatchRecord> = {},
): WatchRecord {
  const positionCount = entries.length;
  return {
    userId: USER_ID,
    address: WALLET_ADDRESS,
    walletCreateTime: '',
    shardKey: 0,
    schedule: 'regular',
    pausedAt: null,
    pausedMs: 0,
    nearEdgePercent: null,
    positionCount,
    pageCount: 1,
    networks: {
      base: {
        entries,
        blockNumber: 100,
        scan: { state: 'done', positionCount, missingCount: 0 },
        hasFullScan: true,
      },
    },
    ...overrides,
  };
}
