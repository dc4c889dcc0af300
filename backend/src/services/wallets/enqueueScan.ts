import { NETWORK_IDS, type NetworkId } from '@rangebell/core';
import type { BackendContext } from '../../context';
import type { WatchSummary } from '../../db/watchRecordQueries';
import { getNetworkWatch, type WatchRecord } from '../../db/watchRecords';
import { scanThrottledWalletTask } from '../../tasks/scanThrottledWallet';
import { scanWalletTask } from '../../tasks/scanWallet';

export function enqueueScan(
  { taskQueue, getNow }: BackendContext,
  { userId, address, schedule }: WatchSummary,
  networks: NetworkId[],
  { rewriteFigures = false } = {},
): Promise<void> {
  const task =
    schedule === 'throttled' ? scanThrottledWalletTask : scanWalletTask;
  return taskQueue.enqueue(task, {
    userId,
    address,
    networks,
    rewriteFigures,
    scheduledAt: getNow(),
  });
}

export function isScanOutstanding(
  record: WatchRecord,
  network: NetworkId,
): boolean {
  return getNetworkWatch(record, network).scan === null;
}

/** Queues one scan of the networks that have no result yet. */
export async function enqueueOutstandingScan(
  context: BackendContext,
  record: WatchRecord,
): Promise<void> {
  const networks = NETWORK_IDS.filter(network =>
    isScanOutstanding(record, network),
  );
  if (networks.length > 0) {
    await enqueueScan(context, record, networks);
  }
}
