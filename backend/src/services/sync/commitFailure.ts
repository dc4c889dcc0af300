import {
  TooManyPositionsError,
  type NetworkId,
  type NetworkScan,
} from '@rangebell/core';
import type { BackendContext } from '../../context';
import {
  getNetworkWatch,
  updateNetworkWatch,
  type WatchRecord,
} from '../../db/watchRecords';
import { runWalletTransaction, saveRecord } from './walletTransaction';

/** Shows a failed read on the wallet. Its positions stay as they are. */
export async function commitFailure(
  context: BackendContext,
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
  await runWalletTransaction(context, record, locked => {
    const { blockNumber, entries } = getNetworkWatch(locked.record, network);
    const hasNewerCommit = blockNumber > watchBeforeRead.blockNumber;
    if (!hasNewerCommit) {
      const scan = { state, positionCount: entries.length, missingCount: 0 };
      saveRecord(locked, updateNetworkWatch(locked.record, network, { scan }));
    }
  });
}
