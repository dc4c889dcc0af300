import type { Firestore } from 'firebase-admin/firestore';

/** `schedules/checkPositions`. Server only. */
function getScheduleRef(db: Firestore) {
  return db.collection('schedules').doc('checkPositions');
}

/** The number of shards of the last full check, or 1 before the first. */
export async function readShardCount(db: Firestore): Promise<number> {
  const snapshot = await getScheduleRef(db).get();
  return snapshot.get('shardCount') ?? 1;
}

export async function saveShardCount(
  db: Firestore,
  shardCount: number,
): Promise<void> {
  await getScheduleRef(db).set({ shardCount });
}
