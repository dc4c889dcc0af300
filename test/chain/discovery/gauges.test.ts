import { createMemoryChainCache } from '@rangebell/chain';
import {
  MINUTE_MS,
  NETWORKS,
  type AerodromeDeployment,
  type ChainReader,
} from '@rangebell/core';
import { invariant, range } from 'es-toolkit';
import { deriveAddress, type LocalPool } from '../../../dev/chains';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

/** With this many wallets and gauges, the rotating sweep needs three checks. */
const OTHER_WALLETS = range(299).map(index => ({
  owner: deriveAddress(`other ${index}`),
  knownPositions: [],
}));
const EMPTY_GAUGE_COUNT = 100;
const ROTATION_CHECK_COUNT = 3;

let fixture: ReaderFixture;
let pools: Record<'slipstream' | 'aero', LocalPool>;
let reader: ChainReader;
let wallet: TestWallet;

beforeAll(async () => {
  fixture = await startReaderFixture(['slipstream', 'aero']);
  pools = {
    slipstream: await fixture.createPool('slipstream'),
    aero: await fixture.createPool('aero'),
  };
  await fixture.chain.createEmptyAerodromePools({
    managerAddress: pools.slipstream.managerAddress,
    poolCount: 1500,
    gaugeCount: EMPTY_GAUGE_COUNT,
  });
});
afterAll(() => fixture.stop());

beforeEach(() => {
  fixture.resetProxy();
  reader = fixture.createReader();
  wallet = fixture.createWallet(reader);
});

async function mintStakedPosition(pool: LocalPool) {
  const position = await wallet.mintPosition(pool);
  await fixture.chain.stakePosition(position);
  return position;
}

/** Returns how many checks of one full rotation report the wallet. */
async function countDetectionsInRotation(): Promise<number> {
  const wallets = [
    { owner: wallet.owner, knownPositions: [] },
    ...OTHER_WALLETS,
  ];
  let detectionCount = 0;
  for (let checkIndex = 0; checkIndex < ROTATION_CHECK_COUNT; checkIndex++) {
    const { changedOwners, block } = await reader.checkWallets('base', wallets);
    detectionCount += changedOwners.size;
    await fixture.chain.setTime(block.time + 5 * MINUTE_MS);
  }
  return detectionCount;
}

test('a second instance reuses the gauge list', async () => {
  const cache = createMemoryChainCache();
  await fixture.createWallet(fixture.createReader({ cache })).read();
  fixture.resetProxy();

  await fixture.createWallet(fixture.createReader({ cache })).read();

  expect(fixture.proxy.stats.callCountByMethod.eth_call).toBe(1);
});

test('a second instance reuses the deposit logs', async () => {
  const cache = createMemoryChainCache();

  await fixture.createWallet(fixture.createReader({ cache })).check();
  await fixture.createWallet(fixture.createReader({ cache })).check();

  expect(fixture.proxy.stats.callCountByMethod.eth_getLogs).toBe(1);
});

test('a deposit log reveals a stake without waiting for the sweep', async () => {
  await mintStakedPosition(pools.slipstream);

  expect(await countDetectionsInRotation()).toBe(ROTATION_CHECK_COUNT);
});

test('a deposit log reveals a position that another address staked for the wallet', async () => {
  const position = await fixture.createWallet().mintPosition(pools.aero);
  await fixture.chain.stakePositionFor(position, wallet.owner);

  expect(await countDetectionsInRotation()).toBe(ROTATION_CHECK_COUNT);
});

test('without logs, the sweep reaches a stake once in each rotation', async () => {
  await mintStakedPosition(pools.slipstream);
  fixture.proxy.setOptions({ maxLogBlocks: 0 });

  expect(await countDetectionsInRotation()).toBe(1);
});

test('a refresh finds a stake in a pool that is newer than the gauge list', async () => {
  await wallet.read();
  const position = await mintStakedPosition(
    await fixture.createPool('aero', { tickSpacing: 50 }),
  );

  expect((await wallet.read()).positions).toMatchObject([toRef(position)]);
});

test('a refresh finds a stake in the new gauge of a recent pool', async () => {
  const pool = await fixture.createPool('aero', {
    tickSpacing: 100,
    staking: false,
  });
  await wallet.read();
  await fixture.chain.enableStaking(pool);
  const position = await mintStakedPosition(pool);

  expect((await wallet.read()).positions).toMatchObject([toRef(position)]);
});

test('a check finds a stake in the new gauge of an old pool', async () => {
  const pool = await fixture.createPool('aero', {
    tickSpacing: 200,
    staking: false,
  });
  await fixture.chain.createEmptyAerodromePools({
    managerAddress: pool.managerAddress,
    poolCount: 100,
    gaugeCount: 0,
  });
  await wallet.read();
  await fixture.chain.enableStaking(pool);
  const position = await mintStakedPosition(pool);

  expect((await wallet.check()).changedOwners).toContain(wallet.owner);
  expect((await wallet.read()).positions).toMatchObject([toRef(position)]);
});

test('a rebuild keeps the gauges of a factory that does not answer', async () => {
  const factory = NETWORKS.base.deployments.find(
    (deployment): deployment is AerodromeDeployment =>
      deployment.protocol === 'aero',
  )?.factory;
  invariant(factory, 'base has no aero deployment');
  await wallet.read();
  const position = await mintStakedPosition(pools.aero);
  // Three hours of blocks, which makes the gauge list due for a rebuild.
  await fixture.chain.skipBlocks(54_000);
  const restoreChain = await fixture.chain.takeSnapshot();
  await fixture.chain.client.setCode({ address: factory, bytecode: '0xfe' });
  await wallet.check();

  const { unreadable } = await wallet.read().finally(restoreChain);

  expect(unreadable).toEqual([toRef(position)]);
});
