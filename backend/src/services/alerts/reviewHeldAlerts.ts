import type { BackendContext } from '../../context';
import { appendChangeBatch, getOutboxRef } from '../../db/outboxes';
import { deliverAlerts } from './deliverAlerts';

/** Decides the held alerts again, because their due times came from the previous settings. */
export async function reviewHeldAlerts(
  context: BackendContext,
  userId: string,
): Promise<void> {
  const { db, getNow } = context;
  await db.runTransaction(async transaction => {
    const outbox = (await transaction.get(getOutboxRef(db, userId))).data();
    if (outbox && outbox.dueAt !== null) {
      // An empty batch also makes a delivery that is in progress run again.
      appendChangeBatch(db, transaction, userId, [], getNow());
    }
  });
  await deliverAlerts(context, userId);
}
