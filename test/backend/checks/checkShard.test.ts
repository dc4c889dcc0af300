import { logger } from 'firebase-functions/logger';
import { range } from 'es-toolkit';
import { getWatchRecordRef } from '../../../backend/src/db/watchRecords';
import { readWatchedPools } from '../../../backend/src/db/watchShards';
import { checkLargeWallet } from '../../../backend/src/services/checks/checkLargeWallet';
import { checkShard } from '../../../backend/src/services/checks/checkShard';
import { listShards } from '../../../backend/src/services/shards/shards';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { NOW, USER_ID } from '../../fixtures';
import {
  addWallet,
  createAccount,
  listPositions,
  OUT_OF_RANGE_TICK,
  replaceEntries,
  runCheckPositions,
  SECOND_WALLET,
  toAddress,
  WALLET,
  type TestContext,
} from '../support';
import { buildWatchEntry } from '../support/builders';
import { delayNextRead, setUpAccount, waitUntil } from '../support/jestSupport';

const OTHER_USER_ID = 'user-2';
const ONLY_SHARD = { shardIndex: 0, shardCount: 1, scheduledAt: NOW };

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

function spyOnCheckedOwners() {
  const spy = jest.spyOn(context.chainReader, 'checkWallets');
  return () =>
    spy.mock.calls
      .filter(([network]) => network === 'base')
      .flatMap(([, wallets]) => wallets.map(wallet => wallet.owner));
}

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
  await createAccount(context, { id: OTHER_USER_ID });
});

test('each wallet belongs to exactly one shard', async () => {
  await addWallet(context, SECOND_WALLET);
  const listCheckedOwners = spyOnCheckedOwners();

  for (const shard of listShards(3, NOW)) {
    await checkShard(context, shard);
  }

  expect(listCheckedOwners().sort()).toEqual([
    WALLET.address,
    SECOND_WALLET.address,
  ]);
});

describe('a wallet that two users watch', () => {
  beforeEach(() => addWallet(context, { ...WALLET, userId: OTHER_USER_ID }));

  test('is compared with the chain once, and alerts both', async () => {
    const listCheckedOwners = spyOnCheckedOwners();
    context.chainReader.setTick(OUT_OF_RANGE_TICK);

    await runCheckPositions(context);

    expect(listCheckedOwners()).toEqual([WALLET.address]);
    expect(context.pushSender.pushes.map(push => push.token).sort()).toEqual([
      USER_ID,
      OTHER_USER_ID,
    ]);
  });

  test('gets a new position for the second user after only the first refreshed', async () => {
    context.chainReader.mintPosition();
    await refreshWallets(context, USER_ID);

    await runCheckPositions(context);

    expect(await listPositions(context, OTHER_USER_ID)).toHaveLength(2);
  });
});

test('a slow network does not delay the alerts of another', async () => {
  context.chainReader.mintPosition({ network: 'arbitrum' });
  await runCheckPositions(context);
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  const baseRead = delayNextRead(context);

  const check = runCheckPositions(context);
  await waitUntil(() => expect(context.pushSender.pushes).toHaveLength(1));
  baseRead.release();
  await check;

  expect(context.pushSender.pushes.map(push => push.body)).toEqual([
    expect.stringContaining('on Arbitrum'),
    expect.stringContaining('on Base'),
  ]);
});

test('a malformed record does not block the others', async () => {
  const malformed = { userId: OTHER_USER_ID, address: toAddress(1) };
  await addWallet(context, malformed);
  await getWatchRecordRef(context.db, malformed).update({
    firstPage: Buffer.from('not gzip'),
  });
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await runCheckPositions(context);

  expect(context.pushSender.pushes).toMatchObject([
    { link: expect.stringContaining(positionId) },
  ]);
});

describe('a large wallet', () => {
  beforeEach(() =>
    replaceEntries(
      context,
      WALLET,
      range(2001).map(() => buildWatchEntry()),
    ),
  );

  test('is compared in a task of its own', async () => {
    const listCheckedOwners = spyOnCheckedOwners();

    await checkShard(context, ONLY_SHARD);

    expect(listCheckedOwners()).toEqual([]);
    expect(context.taskQueue.pendingTasks).toMatchObject([
      { name: 'checkLargeWallet', payload: WALLET },
    ]);
  });

  test('keeps its safe bands in its shard', async () => {
    await checkShard(context, ONLY_SHARD);

    expect(await readWatchedPools(context.db, 0)).toMatchObject({
      base: [{ bands: [{ owner: WALLET.address }] }],
    });
  });

  test('is synced by a scan task when it has changed', async () => {
    await checkLargeWallet(context, WALLET);

    expect(context.taskQueue.pendingTasks).toMatchObject([
      { name: 'scanWallet', payload: { ...WALLET, networks: ['base'] } },
    ]);
  });
});

test('a pass logs one line of counts, without the text of any error', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  jest
    .spyOn(context.chainReader, 'checkWallets')
    .mockRejectedValueOnce(
      new TypeError(`https://rpc.invalid/key ${WALLET.address}`),
    );
  const writeLog = jest.mocked(logger.write).mockClear();

  await runCheckPositions(context);

  expect(writeLog.mock.calls.flat()).toEqual([
    {
      severity: 'WARNING',
      message: 'checkPositions',
      shardIndex: 0,
      shardCount: 1,
      scheduledAt: NOW,
      positionCount: 1,
      changeCount: 1,
      pushCount: 1,
      failureCount: 1,
      failedNetworks: ['ethereum'],
      errors: ['TypeError'],
      durationMs: 0,
    },
  ]);
});
