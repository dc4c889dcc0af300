import { range, sumBy } from 'es-toolkit';
import {
  buildPoolSnapshot,
  buildUnlistedToken,
} from '../../../test/fixtures/poolSnapshot';
import { derivePricing } from './derivePricing';
import type { PoolSnapshot, SwapTotals } from './PoolReader';
import { getFeeApr, getSwapValues, getTvlUsd } from './poolValues';

const MEME_TOKEN = buildUnlistedToken(1);
const FAKE_USDC_TOKEN = buildUnlistedToken(2, 'USDC');

function deriveWithWeth(pool: PoolSnapshot) {
  return derivePricing('base', [buildPoolSnapshot(), pool]);
}

describe('getTvlUsd', () => {
  const getTvl = (pool: PoolSnapshot) => getTvlUsd(deriveWithWeth(pool), pool);

  it('sums both sides', () => {
    expect(getTvl(buildPoolSnapshot())).toBeCloseTo(1_000_000);
  });

  it('counts only the real 50 USDC beside a trillion tokens at 1:1', () => {
    const pool = buildPoolSnapshot({
      token0: MEME_TOKEN,
      amounts: [50, 50],
      reserve0: 10n ** 30n,
    });
    expect(getTvl(pool)).toBe(50);
  });

  it('caps an unlisted token at 20 times the depth that priced it', () => {
    const pool = buildPoolSnapshot({
      token0: MEME_TOKEN,
      amounts: [3000, 3000],
      reserve0: 200_000n * 10n ** 18n,
    });
    expect(getTvl(pool)).toBeCloseTo(63_000);
  });

  it('applies that cap to all pools of the token together', () => {
    const mintedPools = range(2, 202).map(index =>
      buildPoolSnapshot({
        token0: MEME_TOKEN,
        token1: buildUnlistedToken(index),
        amounts: [1000, 1000],
      }),
    );
    const pools = [
      buildPoolSnapshot({ token0: MEME_TOKEN, amounts: [3000, 3000] }),
      ...mintedPools,
    ];
    const pricing = derivePricing('base', pools);
    expect(sumBy(pools, pool => getTvlUsd(pricing, pool) ?? 0)).toBeCloseTo(
      63_000,
    );
  });

  it('is unknown for a look-alike of USDC', () => {
    expect(
      getTvl(
        buildPoolSnapshot({ token0: MEME_TOKEN, token1: FAKE_USDC_TOKEN }),
      ),
    ).toBeNull();
  });

  it('is unknown for a drained pool', () => {
    expect(
      getTvl(buildPoolSnapshot({ currentTick: 887271, activeLiquidity: 0n })),
    ).toBeNull();
  });
});

describe('getSwapValues', () => {
  const totals: SwapTotals = {
    token0: { volume: 2e18, providerFees: 1e15 },
    token1: { volume: 4000e6, providerFees: 2e6 },
    lastTick: 0,
  };
  const getValues = (pool: PoolSnapshot) =>
    getSwapValues(deriveWithWeth(pool), pool, totals);

  it('values swaps on the stablecoin side', () => {
    expect(getValues(buildPoolSnapshot())).toEqual({
      volumeUsd: 4000,
      feesUsd: 2,
    });
  });

  it('values swaps on the listed side when the other token is unlisted', () => {
    expect(
      getValues(buildPoolSnapshot({ token1: MEME_TOKEN, amounts: [9000, 1] })),
    ).toEqual({
      volumeUsd: expect.closeTo(5000),
      feesUsd: expect.closeTo(2.5),
    });
  });

  it('is unknown without a listed token, although an unlisted one is priced', () => {
    const pricing = deriveWithWeth(buildPoolSnapshot({ token0: MEME_TOKEN }));
    const pool = buildPoolSnapshot({
      token0: MEME_TOKEN,
      token1: FAKE_USDC_TOKEN,
    });
    expect(getSwapValues(pricing, pool, totals)).toBeNull();
  });

  it('caps the fees at the volume', () => {
    const pool = buildPoolSnapshot({ token0: MEME_TOKEN });
    const token1 = { volume: 1e6, providerFees: 1e12 };
    expect(
      getSwapValues(deriveWithWeth(pool), pool, { ...totals, token1 })?.feesUsd,
    ).toBe(1);
  });
});

describe('getFeeApr', () => {
  it.each([
    ['annualizes a day of fees', 500, 1_000_000, 0.1825],
    ['is zero without swaps', 0, 800_000, 0],
    ['is unknown at zero TVL', 10, 0, null],
    ['is unknown without fees', null, 800_000, null],
    ['is unknown without TVL', 10, null, null],
  ])('%s', (_name, feesUsd, tvlUsd, expected) => {
    expect(getFeeApr(feesUsd, tvlUsd)).toBe(expected);
  });
});
