import type { WalletKey } from '../../db/wallets';
import type { WatchRecord } from '../../db/watchRecords';
import { getShardKey } from '../shards/shards';

export function createEmptyRecord(
  { userId, address }: WalletKey,
  fields: Pick<
    WatchRecord,
    'walletCreateTime' | 'schedule' | 'nearEdgePercent'
  >,
): WatchRecord {
  return {
    userId,
    address,
    ...fields,
    shardKey: getShardKey(address),
    pausedAt: null,
    pausedMs: 0,
    positionCount: 0,
    pageCount: 0,
    networks: {},
  };
}
