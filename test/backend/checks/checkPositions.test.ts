import { DAY_MS, MINUTE_MS } from '@rangebell/core';
import { range } from 'es-toolkit';
import { NOW } from '../../fixtures';
import {
  addWallet,
  createFolder,
  findPosition,
  findWallet,
  IN_RANGE_TICK,
  listFolderItems,
  listPositions,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  toAddress,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
  context.clock.now += 5 * MINUTE_MS;
});

test('an exit updates the status and sends one push', async () => {
  context.chainReader.setTick(OUT_OF_RANGE_TICK);

  await runCheckPositions(context);
  await runCheckPositions(context);

  expect(listPushTitles(context)).toEqual(['WETH/USDC is out of range']);
  expect(await findPosition(context, positionId)).toMatchObject({
    status: 'out_of_range',
    statusChangedAt: context.clock.now,
    firstSeenAt: NOW,
  });
});

test('a price move inside the range writes no position', async () => {
  context.chainReader.setTick(IN_RANGE_TICK + 100);

  await runCheckPositions(context);

  expect(await findPosition(context, positionId)).toMatchObject({
    updatedAt: NOW,
  });
});

test('the cost of a quiet check does not grow with the position count', async () => {
  const measureQuietCheck = async () => {
    await runCheckPositions(context);
    return context.meter.measure(() => runCheckPositions(context));
  };
  const costWithOnePosition = await measureQuietCheck();
  range(50).forEach(() => context.chainReader.mintPosition());

  expect(costWithOnePosition.readCount).toBeGreaterThan(0);
  expect(await measureQuietCheck()).toEqual(costWithOnePosition);
});

test('a position that replaces a closed one alerts, and the closed one does not', async () => {
  context.chainReader.updatePosition(positionId, { liquidity: 0n });
  const replacementId = context.chainReader.mintPosition();
  await runCheckPositions(context);

  context.chainReader.setTick(OUT_OF_RANGE_TICK);
  await runCheckPositions(context);

  expect(context.pushSender.pushes).toMatchObject([
    {
      title: 'WETH/USDC is out of range',
      body: '3,112 is above your 2,505–2,999 range. Uniswap v3 on Base, wallet Main.',
      link: expect.stringContaining(replacementId),
    },
  ]);
});

test('staking keeps the same document', async () => {
  context.chainReader.updatePosition(positionId, {
    stakingAddress: toAddress(7),
  });

  await runCheckPositions(context);

  expect(await listPositions(context)).toMatchObject([
    { id: positionId, staked: true, statusChangedAt: NOW },
  ]);
});

test('an emptied position is not archived while it is owed money', async () => {
  context.chainReader.updatePosition(positionId, { liquidity: 0n });

  await runCheckPositions(context);

  expect(await findPosition(context, positionId)).toMatchObject({
    status: 'closed',
    archived: false,
  });
});

describe('a burned position', () => {
  beforeEach(async () => {
    await createFolder(context, {}, { [positionId]: 0 });
    context.chainReader.burnPosition(positionId);
    await runCheckPositions(context);
  });

  test('shows as closed for a week', async () => {
    const burnedAt = context.clock.now;
    context.clock.now += 7 * DAY_MS - 1;

    await runCheckPositions(context);

    expect(await findPosition(context, positionId)).toMatchObject({
      status: 'closed',
      liquidity: '0',
      burnedAt,
    });
  });

  test('is removed with its folder items after a week', async () => {
    context.clock.now += 7 * DAY_MS;

    await runCheckPositions(context);

    expect(await listPositions(context)).toEqual([]);
    expect(await listFolderItems(context)).toEqual([]);
  });
});

describe('when the read of one position in three fails', () => {
  let failingId: string;
  let lastReadAt: number;

  beforeEach(async () => {
    const poolAddress = toAddress(2);
    failingId = context.chainReader.mintPosition({ poolAddress });
    context.chainReader.mintPosition();
    await runCheckPositions(context);
    lastReadAt = context.clock.now;

    context.clock.now += 5 * MINUTE_MS;
    context.chainReader.unreadablePositionIds.add(failingId);
    context.chainReader.setTick(OUT_OF_RANGE_TICK, poolAddress);
    await runCheckPositions(context);
  });

  test('it keeps its status and update time, is marked stale, and sends no push', async () => {
    expect(await listPositions(context)).toMatchObject([
      { stale: false },
      { id: failingId, stale: true, status: 'in_range', updatedAt: lastReadAt },
      { stale: false },
    ]);
    expect(context.pushSender.pushes).toEqual([]);
  });

  test('the next successful read clears the mark and sends the alert', async () => {
    context.chainReader.unreadablePositionIds.clear();

    await runCheckPositions(context);

    expect(await findPosition(context, failingId)).toMatchObject({
      stale: false,
    });
    expect(await findWallet(context)).toMatchObject({ scanState: 'done' });
    expect(listPushTitles(context)).toEqual(['WETH/USDC is out of range']);
  });
});
