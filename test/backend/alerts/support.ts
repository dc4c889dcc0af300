import { MINUTE_MS, type User } from '@rangebell/core';
import { getAlertEventsCollection } from '../../../backend/src/db/alertEvents';
import { getDevicesCollection } from '../../../backend/src/db/devices';
import { appendZoneChanges } from '../../../backend/src/db/outboxes';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { getUserRef } from '../../../backend/src/db/users';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { defineOnAlertSettingsChanged } from '../../../backend/src/handlers/onAlertSettingsChanged';
import { buildPosition, buildWallet, USER_ID } from '../../fixtures';
import {
  IN_RANGE_TICK,
  listDocuments,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  WALLET,
  type TestContext,
} from '../support';

export const EXIT_TITLE = 'WETH/USDC is out of range';
export const RETURN_TITLE = 'WETH/USDC is back in range';

/** They cover the first 60 minutes of the test clock. */
export const QUIET_HOURS = {
  quietStart: '23:00',
  quietEnd: '00:05',
  timeZone: 'Asia/Tokyo',
};

export async function updateUser({ db }: TestContext, changes: Partial<User>) {
  await getUserRef(db, USER_ID).update(changes);
}

export async function updateUserWithTrigger(
  context: TestContext,
  changes: Partial<User>,
) {
  const trigger = defineOnAlertSettingsChanged(() => context);
  const userRef = context.db.doc(`users/${USER_ID}`);
  const before = await userRef.get();
  await updateUser(context, changes);
  const event = {
    params: { userId: USER_ID },
    data: { before, after: await userRef.get() },
  };
  await trigger.run(event as Parameters<typeof trigger.run>[0]);
}

export async function saveDevice(
  { db, getNow }: TestContext,
  id: string,
  pushToken: string | null,
) {
  await getDevicesCollection(db, USER_ID).doc(id).set({
    id,
    userId: USER_ID,
    pushToken,
    platform: 'ios',
    lastSeen: getNow(),
  });
}

/** Oldest first. */
export async function listAlertEvents({ db }: TestContext) {
  const events = await listDocuments(
    getAlertEventsCollection(db, USER_ID).orderBy('sentAt', 'desc'),
  );
  return events.reverse();
}

export async function checkAfterMinutes(
  context: TestContext,
  minutes: number,
  tick?: number,
) {
  context.clock.now += minutes * MINUTE_MS;
  if (tick !== undefined) {
    context.chainReader.setTick(tick);
  }
  await runCheckPositions(context);
}

/** Writes what syncWallet commits for a status change, without delivering it. */
export async function commitStatus(
  { db, getNow }: TestContext,
  status: 'in_range' | 'out_of_range',
  positionKeys = [1],
) {
  const isExit = status === 'out_of_range';
  const currentTick = isExit ? OUT_OF_RANGE_TICK : IN_RANGE_TICK;
  const from = isExit ? 'in_range' : 'out_of_range';
  const positions = positionKeys.map(key =>
    buildPosition({ positionKey: String(key), status, currentTick }),
  );
  await db.runTransaction(async transaction => {
    transaction.set(getWalletRef(db, WALLET), buildWallet());
    for (const position of positions) {
      transaction.set(
        getPositionsCollection(db, USER_ID).doc(position.id),
        position,
      );
    }
    const changes = positions.map(
      ({ id }) => ({ positionId: id, from, to: status }) as const,
    );
    appendZoneChanges(db, transaction, USER_ID, changes, getNow());
  });
}
