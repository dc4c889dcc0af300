import { DAY_MS } from '@rangebell/core';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { deliverAlerts } from '../../../backend/src/services/alerts/deliverAlerts';
import {
  createWidgetToken,
  verifyWidgetToken,
} from '../../../backend/src/services/widget/widgetToken';
import { NOW, USER_ID, WALLET_ADDRESS } from '../../fixtures';
import { checkAfterMinutes, commitStatus } from '../alerts/support';
import {
  addWallet,
  createAccount,
  createFolder,
  listPositions,
  OUT_OF_RANGE_TICK,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount } from '../support/jestSupport';
import { callFunction } from './callFunction';

const TOMBSTONE_PATH = `deletedAccounts/${USER_ID}`;

let context: TestContext;
let positionId: string;

setUpAccount(newContext => (context = newContext));
beforeEach(async () => {
  await context.auth.createUser({ uid: USER_ID });
  positionId = context.chainReader.mintPosition();
});

const deleteMyData = () => callFunction(context, 'deleteMyData');

/** Searches the whole database for documents whose path or unpacked fields name the user or their wallet. */
async function listUserDocumentPaths(
  parent: Firestore | DocumentReference = context.db,
): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      const content = reference.path + JSON.stringify(snapshot.data());
      if (
        snapshot.exists &&
        (content.includes(USER_ID) || content.includes(WALLET_ADDRESS))
      ) {
        paths.push(reference.path);
      }
      paths.push(...(await listUserDocumentPaths(reference)));
    }
  }
  return paths;
}

test('leaves only the tombstone of an account that used every feature', async () => {
  await addWallet(context);
  await createFolder(context, {}, { [positionId]: 0 });
  await checkAfterMinutes(context, 0, OUT_OF_RANGE_TICK);
  await callFunction(context, 'createWidgetToken', {
    data: { deviceId: 'phone' },
  });

  await deleteMyData();

  expect(await listUserDocumentPaths()).toEqual([TOMBSTONE_PATH]);
});

test('removes the Auth user', async () => {
  await deleteMyData();

  await expect(context.auth.getUser(USER_ID)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the tombstone holds nothing but its expiry', async () => {
  await deleteMyData();

  const tombstone = await context.db.doc(TOMBSTONE_PATH).get();
  expect(tombstone.data()).toEqual({
    expiresAt: Timestamp.fromMillis(NOW + DAY_MS),
  });
});

test('revokes widget tokens', async () => {
  const { token } = await createWidgetToken(context, USER_ID, {
    deviceId: 'phone',
  });

  await deleteMyData();

  expect(await verifyWidgetToken(context, token)).toBeNull();
});

test('keeps the data of another user who watches the same wallet', async () => {
  await createAccount(context, { id: 'user-2' });
  await addWallet(context, { userId: 'user-2', address: WALLET_ADDRESS });

  await deleteMyData();

  expect(await listPositions(context, 'user-2')).toHaveLength(1);
});

test('a second call finishes an interrupted one', async () => {
  await addWallet(context);
  jest
    .spyOn(context.db, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(deleteMyData()).rejects.toThrow('interrupted');

  await deleteMyData();

  expect(await listUserDocumentPaths()).toEqual([TOMBSTONE_PATH]);
});

test('succeeds again when the first response was lost', async () => {
  await deleteMyData();

  expect(await deleteMyData()).toBeNull();
});

test('the old token cannot call other functions', async () => {
  await deleteMyData();

  await expect(callFunction(context, 'refreshPosition')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a running scan writes nothing back', async () => {
  const read = delayNextRead(context);
  const scan = addWallet(context);
  await read.started;

  await deleteMyData();
  read.release();
  await scan;

  expect(await listUserDocumentPaths()).toEqual([TOMBSTONE_PATH]);
});

test('a running delivery writes nothing back', async () => {
  await commitStatus(context, 'out_of_range');
  jest.spyOn(context.pushSender, 'send').mockImplementationOnce(async () => {
    await deleteMyData();
    return 'accepted';
  });

  await deliverAlerts(context, USER_ID);

  expect(await listUserDocumentPaths()).toEqual([TOMBSTONE_PATH]);
});
