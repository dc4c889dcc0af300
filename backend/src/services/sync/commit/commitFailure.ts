import {
  TooManyPositionsError,
  type NetworkId,
  type NetworkScan,
} from '@rangebell/core';
import {
  getNetworkWatch,
  updateNetworkWatch,
  type WatchRecord,
} from '../../../db/watchRecords';
import { runSerialTransaction, type SyncSession } from '../syncSession';
import { saveRecord } from '../walletTransaction';

/** Shows a failed read on the wallet. Its positions stay as they are. */
export async function commitFailure(
  session: SyncSession,
  record: WatchRecord,
  network: NetworkId,
  error: unknown,
): Promise<void> {
  const state: NetworkScan['state'] =
    error instanceof TooManyPositionsError
      ? 'too_many_positions'
      : 'unreachable';
  const watchBeforeRead = getNetworkWatch(record, network);
  if (watchBeforeRead.scan?.state === state) {
    return;
  }
  await runSerialTransaction(session, record, locked => {
    const { blockNumber, entries } = getNetworkWatch(locked.record, network);
    const hasNewerCommit = blockNumber > watchBeforeRead.blockNumber;
    if (!hasNewerCommit) {
      const scan = { state, positionCount: entries.length, missingCount: 0 };
      saveRecord(locked, updateNetworkWatch(locked.record, network, { scan }));
    }
  });
}
