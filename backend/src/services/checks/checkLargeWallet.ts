import type { BackendContext } from '../../context';
import type { WalletKey } from '../../db/wallets';
import { findWatchRecord } from '../../db/watchRecordQueries';
import { logSession } from '../sync/logSession';
import { createSyncSession } from '../sync/syncSession';
import { CHECK_OPTIONS, checkRecords } from './checkRecords';

export async function checkLargeWallet(
  context: BackendContext,
  key: WalletKey,
): Promise<void> {
  const record = await findWatchRecord(context.db, key);
  if (!record) {
    return;
  }
  const session = createSyncSession(context, CHECK_OPTIONS);
  session.stats.positionCount = record.positionCount;
  await checkRecords(session, [record]);
  logSession(session, 'checkLargeWallet');
}
