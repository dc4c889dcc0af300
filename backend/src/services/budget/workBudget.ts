import pLimit from 'p-limit';
import type { BackendContext } from '../../context';
import { getWalletRef, type WalletKey } from '../../db/wallets';
import {
  listWatchSummaries,
  type WatchSummary,
} from '../../db/watchRecordQueries';
import { writeWatchRecord, type CheckSchedule } from '../../db/watchRecords';
import { runWalletTransaction } from '../sync/walletTransaction';

/** An account's oldest wallets are checked regularly up to both limits. The rest are throttled. */
export const MAX_REGULAR_WALLETS = 1000;
const MAX_REGULAR_POSITIONS = 100_000;

/** Wallets up to this size cannot exceed the position limit before they exceed the wallet limit. */
export const POSITION_SHARE_PER_WALLET =
  MAX_REGULAR_POSITIONS / MAX_REGULAR_WALLETS;

const MAX_CONCURRENT_UPDATES = 20;

async function setSchedule(
  context: BackendContext,
  key: WalletKey,
  schedule: CheckSchedule,
): Promise<void> {
  await runWalletTransaction(
    context,
    key,
    ({ db, transaction, record, now }) => {
      writeWatchRecord(db, transaction, {
        ...record,
        schedule,
        pausedAt: schedule === 'paused' ? now : null,
        pausedMs: record.pausedMs + (now - (record.pausedAt ?? now)),
      });
      transaction.update(getWalletRef(db, key), {
        throttled: schedule === 'throttled',
      });
    },
  );
}

export async function setSchedules(
  context: BackendContext,
  wallets: WatchSummary[],
  schedule: CheckSchedule,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_UPDATES);
  await Promise.all(
    wallets
      .filter(wallet => wallet.schedule !== schedule)
      .map(wallet => limit(() => setSchedule(context, wallet, schedule))),
  );
}

function countWalletsWithinBudget(wallets: WatchSummary[]): number {
  let walletCount = 0;
  let positionCount = 0;
  for (const wallet of wallets.slice(0, MAX_REGULAR_WALLETS)) {
    positionCount += wallet.positionCount;
    if (positionCount > MAX_REGULAR_POSITIONS) {
      break;
    }
    walletCount += 1;
  }
  return walletCount;
}

/** Makes each of the user's wallets regular or throttled, which also ends a pause. */
export async function applyWorkBudget(
  context: BackendContext,
  userId: string,
): Promise<void> {
  const wallets = await listWatchSummaries(context.db, userId);
  const regularCount = countWalletsWithinBudget(wallets);
  await setSchedules(context, wallets.slice(0, regularCount), 'regular');
  await setSchedules(context, wallets.slice(regularCount), 'throttled');
}
