import { MINUTE_MS } from '@rangebell/core';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { refreshWallets } from '../../../backend/src/services/wallets/refreshWallets';
import { NOW, USER_ID } from '../../fixtures';
import {
  addWallet,
  findPosition,
  findWallet,
  IN_RANGE_TICK,
  listPositions,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  SECOND_WALLET,
  type TestContext,
} from '../support';
import { delayNextRead, setUpAccount } from '../support/jestSupport';

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
});

test('a refresh rewrites the figures of a position whose status is unchanged', async () => {
  context.clock.now += MINUTE_MS;
  context.chainReader.setTick(IN_RANGE_TICK + 5);

  await refreshWallets(context, USER_ID);

  expect(await findPosition(context, positionId)).toMatchObject({
    currentTick: IN_RANGE_TICK + 5,
    updatedAt: NOW + MINUTE_MS,
    statusChangedAt: NOW,
  });
});

test('a refresh does not rewrite an archived position', async () => {
  context.chainReader.updatePosition(positionId, {
    liquidity: 0n,
    feesUncollected0: 0n,
    feesUncollected1: 0n,
  });
  await refreshWallets(context, USER_ID);
  context.clock.now += MINUTE_MS;

  await refreshWallets(context, USER_ID);

  expect(await findPosition(context, positionId)).toMatchObject({
    archived: true,
    updatedAt: NOW,
  });
});

test('a refresh keeps the alert switch', async () => {
  await getPositionsCollection(context.db, USER_ID)
    .doc(positionId)
    .update({ alertEnabled: false });

  await refreshWallets(context, USER_ID);

  expect(await findPosition(context, positionId)).toMatchObject({
    alertEnabled: false,
  });
});

test('a refresh finds new positions in every wallet and network', async () => {
  await addWallet(context, SECOND_WALLET);
  context.chainReader.mintPosition({ network: 'bnb' });
  context.chainReader.mintPosition({ owner: SECOND_WALLET.address });

  await refreshWallets(context, USER_ID);

  expect(await listPositions(context)).toHaveLength(3);
});

test('a refresh reports an unreachable network and keeps its positions', async () => {
  context.clock.now += MINUTE_MS;
  context.chainReader.unreachableNetworks.add('base');

  expect(await refreshWallets(context, USER_ID)).toEqual({
    failedNetworks: ['base'],
  });
  expect(await listPositions(context)).toMatchObject([
    { status: 'in_range', updatedAt: NOW },
  ]);
});

test('a slow worker with an older block cannot undo what a refresh stored', async () => {
  context.chainReader.updatePosition(positionId, { liquidity: 1n });
  const workerRead = delayNextRead(context);
  const worker = runCheckPositions(context);
  await workerRead.started;

  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await refreshWallets(context, USER_ID);
  workerRead.release();
  await worker;

  expect(await findPosition(context, positionId)).toMatchObject({
    status: 'out_of_range',
  });
  expect(listPushTitles(context)).toEqual(['WETH/USDC is out of range']);
});

test('a slow failure cannot mark a wallet that a newer read has synced', async () => {
  context.chainReader.unreachableNetworks.add('base');
  const failingRead = delayNextRead(context);
  const slowRefresh = refreshWallets(context, USER_ID);
  await failingRead.started;

  context.chainReader.unreachableNetworks.clear();
  context.chainReader.mineBlock();
  await refreshWallets(context, USER_ID);
  failingRead.release();
  await slowRefresh;

  expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
});
