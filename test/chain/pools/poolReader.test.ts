import { createPoolReader, createRpcClients } from '@rangebell/chain';
import { NETWORKS, type BlockRange, type PoolRef } from '@rangebell/core';
import { uniq } from 'es-toolkit';
import {
  deriveAddress,
  getFullRange,
  startLocalChain,
  startRpcProxy,
  type LocalChain,
  type LocalPool,
} from '../../../dev/chains';
import { WALLET_ADDRESS } from '../../fixtures';

const PROTOCOLS = uniq(
  NETWORKS.base.deployments.map(({ protocol }) => protocol),
);
const SWAP_AMOUNT = 1_000_000;

let chain: LocalChain;
let proxy: Awaited<ReturnType<typeof startRpcProxy>>;
let blockRange: BlockRange;
const listedPairPools: LocalPool[] = [];
const tradedPools: LocalPool[] = [];

function createReader() {
  return createPoolReader({
    rpcClients: createRpcClients({ base: [proxy.url] }),
  });
}

function toRefSet(pools: PoolRef[]) {
  return new Set(
    pools.map(pool => `${pool.managerAddress} ${pool.poolAddress}`),
  );
}

async function createFundedPool(
  options: Parameters<LocalChain['createPool']>[0],
) {
  const pool = await chain.createPool(options);
  await chain.mintPosition(pool, {
    ...getFullRange(pool.tickSpacing),
    owner: WALLET_ADDRESS,
    liquidity: 10n ** 18n,
  });
  return pool;
}

beforeAll(async () => {
  chain = await startLocalChain('base');
  proxy = await startRpcProxy(chain.url, {});
  const fromBlock = (await createReader().readHeadBlock('base')).number;
  const usdc = chain.getToken('USDC');
  const unlistedToken = await chain.deployToken({ symbol: 'MEME' });
  for (const protocol of PROTOCOLS) {
    listedPairPools.push(
      await createFundedPool({
        protocol,
        tokens: [chain.getToken('WETH'), usdc],
      }),
    );
    const pool = await createFundedPool({
      protocol,
      tokens: [unlistedToken, usdc],
    });
    await chain.swapExactInput(pool, {
      tokenIn: pool.token0,
      amountIn: BigInt(SWAP_AMOUNT),
    });
    tradedPools.push(pool);
  }
  listedPairPools.push(
    await createFundedPool({
      protocol: 'uniswap_v4',
      tokens: [chain.getToken('ETH'), usdc],
    }),
  );
  blockRange = {
    fromBlock,
    toBlock: (await createReader().readHeadBlock('base')).number,
  };
});
afterEach(() => proxy.setOptions({}));
afterAll(() => Promise.all([proxy.stop(), chain.stop()]));

describe('pool discovery', () => {
  it('finds the listed pairs of every protocol without logs', async () => {
    proxy.setOptions({ maxLogBlocks: 0 });

    const pools = await createReader().findListedPairPools('base');

    expect(toRefSet(pools)).toEqual(toRefSet(listedPairPools));
  });

  it('finds the traded pools of every protocol', async () => {
    const pools = await createReader().findTradedPools('base', blockRange);

    expect(toRefSet(pools)).toEqual(toRefSet(tradedPools));
  });

  it("rejects a copy of a pool's code that the factory did not create", async () => {
    const address = deriveAddress('counterfeit pool');
    const bytecode = await chain.client.getCode({
      address: tradedPools[0].poolAddress,
    });
    await chain.client.setCode({ address, bytecode: bytecode ?? '0x' });
    const swapTopic =
      '0xc42079f94a6350d7e6235f29174924f928cc2ac818eb64fed8004e115fbcca67';
    const result = [
      { address, topics: [swapTopic], data: '0x', blockNumber: '0x1' },
    ];
    proxy.setOptions({
      interceptCall: ({ method }) =>
        method === 'eth_getLogs' ? { result } : undefined,
    });

    expect(await createReader().findTradedPools('base', blockRange)).toEqual(
      [],
    );
  });
});

describe('readPools', () => {
  it('marks only a pool with hooks', async () => {
    const poolWithHooks = await createFundedPool({
      protocol: 'uniswap_v4',
      tokens: [chain.getToken('WETH'), chain.getToken('USDC')],
      dynamicFee: true,
    });

    const pools = await createReader().readPools('base', [
      poolWithHooks,
      ...listedPairPools,
    ]);

    expect(toRefSet(pools.filter(pool => pool.hasHooks))).toEqual(
      toRefSet([poolWithHooks]),
    );
  });

  it('finds 4.9% of a full-range position near the price on every protocol', async () => {
    const pools = await createReader().readPools('base', listedPairPools);

    const ratios = pools.map(
      pool => Number(pool.nearPriceReserves?.amount1) / Number(pool.reserve1),
    );

    expect(ratios).toEqual(listedPairPools.map(() => expect.closeTo(0.049, 3)));
  });

  it('leaves a deposit far from the price out of the reserves near it', async () => {
    const pool = await chain.createPool({
      protocol: 'uniswap_v3',
      tokens: [
        await chain.deployToken({ symbol: 'FAR' }),
        chain.getToken('USDC'),
      ],
    });
    await chain.mintPosition(pool, {
      tickLower: -600_000,
      tickUpper: -500_000,
      owner: WALLET_ADDRESS,
      liquidity: 10n ** 18n,
    });

    const [snapshot] = await createReader().readPools('base', [pool]);

    expect(snapshot.nearPriceReserves).toEqual({ amount0: 0n, amount1: 0n });
  });

  it('omits a pool that does not answer', async () => {
    const missingPool = {
      ...tradedPools[0],
      poolAddress: deriveAddress('no contract'),
    };

    const pools = await createReader().readPools('base', [
      missingPool,
      ...tradedPools,
    ]);

    expect(toRefSet(pools)).toEqual(toRefSet(tradedPools));
  });
});

describe('readSwapTotals', () => {
  async function readTotals() {
    const reader = createReader();
    return reader.readSwapTotals(
      'base',
      await reader.readPools('base', tradedPools),
      blockRange,
    );
  }

  it('counts each swap once on a provider that limits log ranges', async () => {
    proxy.setOptions({ maxLogBlocks: 10 });

    const volumes = [...(await readTotals()).values()].map(
      totals => totals.token0.volume,
    );

    expect(volumes).toEqual(tradedPools.map(() => SWAP_AMOUNT));
  });

  it('rejects on a provider without logs', async () => {
    proxy.setOptions({ maxLogBlocks: 0 });

    await expect(readTotals()).rejects.toThrow('eth_getLogs');
  });
});
