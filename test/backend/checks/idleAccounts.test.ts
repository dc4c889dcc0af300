import { DAY_MS } from '@rangebell/core';
import { getDevicesCollection } from '../../../backend/src/db/devices';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { reviewAccountPageTask } from '../../../backend/src/tasks/reviewAccountPage';
import { USER_ID } from '../../fixtures';
import {
  addWallet,
  createFolder,
  findPosition,
  listFolderItems,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

function updateDevice(fields: { pushToken: null; lastSeen?: Date }) {
  return getDevicesCollection(context.db, USER_ID).doc('phone').update(fields);
}

async function runReviewAccounts(): Promise<void> {
  await context.taskQueue.enqueue(reviewAccountPageTask, { afterUserId: null });
  await context.taskQueue.drain();
}

async function isWalletChecked(): Promise<boolean> {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runCheckPositions(context);
  const position = await findPosition(context, positionId);
  return position?.status === 'out_of_range';
}

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
  context.clock.now += 30 * DAY_MS;
});

test('an account with a push token is never paused', async () => {
  await runReviewAccounts();

  expect(await isWalletChecked()).toBe(true);
});

test('an account without a push token is not paused within 30 days of a contact', async () => {
  await updateDevice({
    pushToken: null,
    lastSeen: new Date(context.clock.now - 29 * DAY_MS),
  });

  await runReviewAccounts();

  expect(await isWalletChecked()).toBe(true);
});

describe('an account without a push token or a contact for 30 days', () => {
  beforeEach(async () => {
    await createFolder(context, {}, { [positionId]: 0 });
    await updateDevice({ pushToken: null });
    await runReviewAccounts();
  });

  test('is no longer checked', async () => {
    expect(await isWalletChecked()).toBe(false);
  });

  test('resumes on launch with its folder items', async () => {
    await refreshWallets(context, USER_ID);

    expect(await isWalletChecked()).toBe(true);
    expect(await listFolderItems(context)).toMatchObject([{ positionId }]);
  });

  test('does not count the pause as watched time', async () => {
    context.clock.now += 10 * DAY_MS;

    await refreshWallets(context, USER_ID);

    expect(await findPosition(context, positionId)).toMatchObject({
      checkpoint: { totals: { watchedMs: 30 * DAY_MS } },
    });
  });
});
