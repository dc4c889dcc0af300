import { CHECK_PERIOD_MS, HOUR_MS, NETWORK_IDS } from '@rangebell/core';
import {
  getNetworkCheckRef,
  listNetworkChecks,
} from '../../../backend/src/db/networkChecks';
import { checkShard } from '../../../backend/src/services/checks/checkShard';
import { NOW } from '../../fixtures';
import { runCheckPositions, type TestContext } from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
setUpAccount(created => (context = created));

async function findBaseCheck() {
  return (await getNetworkCheckRef(context.db, 'base').get()).data();
}

beforeEach(async () => {
  await runCheckPositions(context);
  context.clock.now += CHECK_PERIOD_MS;
});

test('every network is checked even while nobody has a wallet', async () => {
  expect(await listNetworkChecks(context.db)).toHaveLength(NETWORK_IDS.length);
});

test('a check of a new block is recorded with its block time', async () => {
  context.chainReader.mineBlock();

  await runCheckPositions(context);

  expect(await findBaseCheck()).toMatchObject({
    checkedAt: context.clock.now,
    blockNumber: 101,
    blockTime: context.clock.now,
  });
});

test('a frozen node is not a successful check', async () => {
  await runCheckPositions(context);

  expect(await findBaseCheck()).toMatchObject({ checkedAt: NOW });
});

test('an unreachable network is not a successful check', async () => {
  context.chainReader.mineBlock();
  context.chainReader.unreachableNetworks.add('base');

  await runCheckPositions(context);

  expect(await findBaseCheck()).toMatchObject({ checkedAt: NOW });
});

test('a node that advances but lags by an hour is not a successful check', async () => {
  jest.spyOn(context.chainReader, 'checkWallets').mockResolvedValue({
    block: { number: 200, time: context.clock.now - HOUR_MS },
    tickByPoolAddress: new Map(),
    changedOwners: new Set(),
    unreadableOwners: new Set(),
  });

  await runCheckPositions(context);

  expect(await findBaseCheck()).toMatchObject({ checkedAt: NOW });
});

describe('with two shards', () => {
  function runShard(shardIndex: number): Promise<void> {
    context.chainReader.mineBlock();
    return checkShard(context, {
      shardIndex,
      shardCount: 2,
      scheduledAt: context.clock.now,
    });
  }

  beforeEach(() => runShard(1));

  test('one missed pass of the second shard does not stop the checks', async () => {
    context.clock.now += 2 * CHECK_PERIOD_MS;

    await runShard(0);

    expect(await findBaseCheck()).toMatchObject({
      checkedAt: context.clock.now,
    });
  });

  test('no check is recorded while the second shard is dead', async () => {
    context.clock.now += 3 * CHECK_PERIOD_MS;

    await runShard(0);

    expect(await findBaseCheck()).toMatchObject({ checkedAt: NOW });
  });

  test('no check is recorded for a network that the second shard cannot read', async () => {
    context.clock.now += 3 * CHECK_PERIOD_MS;
    context.chainReader.unreachableNetworks.add('base');
    await runShard(1);
    context.chainReader.unreachableNetworks.clear();

    await runShard(0);

    const checks = await listNetworkChecks(context.db);
    expect(checks.filter(check => check.checkedAt === NOW)).toMatchObject([
      { network: 'base' },
    ]);
  });
});
