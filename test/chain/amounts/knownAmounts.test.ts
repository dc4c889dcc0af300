import {
  getSqrtPriceAtTick,
  toPositionFields,
  type Protocol,
} from '@rangebell/core';
import { formatUnits } from 'viem';
import {
  deriveAddress,
  getFullRange,
  startLocalChain,
  type LocalChain,
  type LocalPool,
} from '../../../dev/chains';
import { readLocalPosition } from '../support/readLocalWallet';
import { toWithdrawal } from './toWithdrawal';

const PROTOCOLS: Protocol[] = [
  'uniswap_v3',
  'uniswap_v4',
  'slipstream',
  'aero',
  'pancakeswap_v3',
  'infinity',
];
const ONE_USDC = 1_000_000n;
const INITIAL_TICK = -197_100;
const RANGE = { tickLower: -198_000, tickUpper: -196_200 };

let chain: LocalChain;
let restoreSnapshot: () => Promise<void>;

beforeAll(async () => {
  chain = await startLocalChain('base');
  restoreSnapshot = await chain.takeSnapshot();
});

afterEach(() => restoreSnapshot());

afterAll(() => chain.stop());

function createWethUsdcPool(protocol: Protocol, feePips = 500) {
  const tokens = [chain.getToken('WETH'), chain.getToken('USDC')] as const;
  return chain.createPool({ protocol, tokens, feePips, tick: INITIAL_TICK });
}

function mintPosition(pool: LocalPool, range = RANGE) {
  const owner = deriveAddress('owner');
  return chain.mintPosition(pool, { ...range, owner, liquidity: 10n ** 15n });
}

function sellUsdc(pool: LocalPool, amountIn: bigint) {
  return chain.swapExactInput(pool, { tokenIn: pool.token1, amountIn });
}

test('fees appear without the position being touched', async () => {
  const pool = await createWethUsdcPool('uniswap_v3', 3000);
  const position = await mintPosition(pool);
  await sellUsdc(pool, 1000n * ONE_USDC);

  const { feesUncollected1 } = await readLocalPosition(chain, position);

  expect(feesUncollected1).toBeGreaterThanOrEqual(3n * ONE_USDC - 2n);
  expect(feesUncollected1).toBeLessThanOrEqual(3n * ONE_USDC);
});

test('an emptied position is closed and reports the principal left to collect', async () => {
  const pool = await createWethUsdcPool('uniswap_v3');
  const position = await mintPosition(pool);
  await chain.swapToTick(pool, RANGE.tickUpper);
  await chain.collectFees(position);
  const { amount1: principal } = await chain.simulateWithdrawal(position);
  await chain.decreaseLiquidity(position);

  const fields = toPositionFields(
    'base',
    await readLocalPosition(chain, position),
  );

  expect(principal).toBeGreaterThan(500n * ONE_USDC);
  expect(fields).toMatchObject({
    status: 'closed',
    amount1: '0',
    feesUncollected1: formatUnits(principal, 6),
  });
});

describe.each(PROTOCOLS)('%s', protocol => {
  test('fees are exact when the fee growth counter wraps around', async () => {
    const pool = await createWethUsdcPool(protocol);
    // An upper tick that has already seen fees makes a new range start below zero.
    await mintPosition(pool, {
      tickLower: RANGE.tickUpper,
      tickUpper: -195_000,
    });
    await chain.swapToTick(pool, RANGE.tickUpper + 10);
    await chain.swapToTick(pool, INITIAL_TICK);
    const position = await mintPosition(pool);
    await sellUsdc(pool, 1000n * ONE_USDC);

    const reading = await readLocalPosition(chain, position);

    expect(reading.feeGrowthInside1X128).toBeLessThan(
      reading.feeGrowthInside1LastX128,
    );
    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  });

  test('a price that falls exactly onto the lower bound is out of range', async () => {
    const pool = await createWethUsdcPool(protocol);
    const position = await mintPosition(pool);
    await chain.swapToSqrtPrice(pool, getSqrtPriceAtTick(RANGE.tickLower));

    const reading = await readLocalPosition(chain, position);

    expect(toPositionFields('base', reading).status).toBe('out_of_range');
    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  });
});

test.each([
  ['uniswap_v3', 4],
  ['uniswap_v4', 125],
  ['slipstream', 100_000],
  ['infinity', 240],
] as const)(
  'full-range %s fees exclude a protocol fee of %d',
  async (protocol, protocolFee) => {
    const pool = await createWethUsdcPool(protocol);
    const position = await mintPosition(pool, getFullRange(pool.tickSpacing));
    await chain.setProtocolFee(pool, protocolFee);
    await sellUsdc(pool, 1000n * ONE_USDC);

    const reading = await readLocalPosition(chain, position);

    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  },
);

test.each(['uniswap_v4', 'infinity'] as const)(
  '%s figures are exact with the native coin and a dynamic-fee hook',
  async protocol => {
    const pool = await chain.createPool({
      protocol,
      tokens: [chain.getToken('ETH'), chain.getToken('USDC')],
      tick: INITIAL_TICK,
      dynamicFee: true,
    });
    const position = await mintPosition(pool);
    await chain.swapToTick(pool, INITIAL_TICK - 300);
    await chain.setSwapFee(pool, 7000);
    await chain.swapToTick(pool, INITIAL_TICK + 300);

    const reading = await readLocalPosition(chain, position);

    expect(reading.feesUncollected0).toBeGreaterThan(0n);
    expect(toWithdrawal(reading)).toEqual(
      await chain.simulateWithdrawal(position),
    );
  },
);
