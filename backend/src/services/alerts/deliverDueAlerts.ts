import { chunk } from 'es-toolkit';
import type { BackendContext } from '../../context';
import { listDueUserIds } from '../../db/outboxes';
import { deliverAlertsTask } from '../../tasks/deliverAlerts';

/** The remainder stays due for the next pass. */
const MAX_USERS_PER_PASS = 5000;
const USERS_PER_TASK = 20;

/** Queues a delivery for each outbox whose hold, retry delay or lease has ended. */
export async function deliverDueAlerts({
  db,
  taskQueue,
  getNow,
}: BackendContext): Promise<{ dueUserCount: number }> {
  const dueUserIds = await listDueUserIds(db, getNow(), MAX_USERS_PER_PASS);
  await Promise.all(
    chunk(dueUserIds, USERS_PER_TASK).map(userIds =>
      taskQueue.enqueue(deliverAlertsTask, { userIds }),
    ),
  );
  return { dueUserCount: dueUserIds.length };
}
