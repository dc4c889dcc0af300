import {
  buildPoolSnapshot,
  buildUnlistedToken,
  USDC_TOKEN,
  WETH_TOKEN,
} from '../../../test/fixtures/poolSnapshot';
import { NATIVE_TOKEN_ADDRESS, type Token } from '../networks';
import { derivePricing } from './derivePricing';
import type { PoolSnapshot } from './PoolReader';

const MEME_TOKEN = buildUnlistedToken(1);
const ETH_TOKEN: Token = {
  address: NATIVE_TOKEN_ADDRESS,
  symbol: 'ETH',
  decimals: 18,
};
const CBBTC_TOKEN: Token = {
  address: '0xcbb7c0000ab88b473b1f5afd9ef808440eed33bf',
  symbol: 'cbBTC',
  decimals: 8,
};

function getPrice(token: Token, pools: PoolSnapshot[]) {
  return derivePricing('base', pools).prices.get(token.address);
}

describe('derivePricing', () => {
  it('anchors a listed stablecoin at one dollar', () => {
    expect(getPrice(USDC_TOKEN, [])).toBe(1);
  });

  it('prices token0 against a stablecoin', () => {
    expect(getPrice(WETH_TOKEN, [buildPoolSnapshot()])).toBeCloseTo(2500);
  });

  it('prices token1 against a stablecoin', () => {
    const pool = buildPoolSnapshot({
      token0: USDC_TOKEN,
      token1: WETH_TOKEN,
      amounts: [300_000, 100],
    });
    expect(getPrice(WETH_TOKEN, [pool])).toBeCloseTo(3000);
  });

  it('gives the native coin the price of its wrapped token', () => {
    expect(getPrice(ETH_TOKEN, [buildPoolSnapshot()])).toBeCloseTo(2500);
  });

  it('gives the wrapped token the price of the native coin', () => {
    expect(
      getPrice(WETH_TOKEN, [buildPoolSnapshot({ token0: ETH_TOKEN })]),
    ).toBeCloseTo(2500);
  });

  it('prices an unlisted token by its deepest pool', () => {
    const pools = [
      buildPoolSnapshot(),
      buildPoolSnapshot({
        token0: MEME_TOKEN,
        token1: WETH_TOKEN,
        amounts: [50_000, 40],
      }),
      buildPoolSnapshot({ token0: MEME_TOKEN, amounts: [1000, 9000] }),
    ];
    expect(getPrice(MEME_TOKEN, pools)).toBeCloseTo(2);
  });

  it('prefers a deep pool against WETH to a shallow one against a stablecoin', () => {
    const pools = [
      buildPoolSnapshot({ token0: CBBTC_TOKEN, amounts: [1, 5000] }),
      buildPoolSnapshot({ token1: CBBTC_TOKEN, amounts: [400, 10] }),
      buildPoolSnapshot(),
    ];
    expect(getPrice(CBBTC_TOKEN, pools)).toBeCloseTo(100_000);
  });

  it.each<[string, Parameters<typeof buildPoolSnapshot>[0]]>([
    ['a thin pool', { amounts: [50, 50] }],
    [
      'a trillion tokens beside 3,000 USDC',
      { amounts: [3000, 3000], reserve0: 10n ** 30n },
    ],
    ['a drained pool', { currentTick: 887271, activeLiquidity: 0n }],
    [
      'deep reserves with only dust at the price',
      { nearPriceReserves: { amount0: 1000n, amount1: 1000n } },
    ],
    ['a pool whose ticks could not be read', { nearPriceReserves: null }],
    ['a look-alike of a stablecoin', { token1: buildUnlistedToken(2, 'USDC') }],
    [
      'a token with unknown decimals',
      { token0: { ...MEME_TOKEN, decimals: null } },
    ],
  ])('derives no price from %s', (_name, overrides) => {
    const pool = buildPoolSnapshot({ token0: MEME_TOKEN, ...overrides });
    expect(getPrice(MEME_TOKEN, [pool])).toBeUndefined();
  });

  it.each<[string, Partial<PoolSnapshot>]>([
    ['hooks', { hasHooks: true }],
    ['a prohibitive fee', { feePips: 990_000 }],
    [
      'only the stablecoin near its price',
      { nearPriceReserves: { amount0: 1n, amount1: 10n ** 12n } },
    ],
  ])(
    'does not let a deeper pool with %s misprice a listed token',
    (_name, overrides) => {
      const pool = buildPoolSnapshot({ amounts: [1e6, 1e6], ...overrides });
      expect(getPrice(WETH_TOKEN, [pool, buildPoolSnapshot()])).toBeCloseTo(
        2500,
      );
    },
  );

  it('prices an unlisted token by a pool with hooks', () => {
    const pool = buildPoolSnapshot({ token0: MEME_TOKEN, hasHooks: true });
    expect(getPrice(MEME_TOKEN, [pool])).toBeCloseTo(2500);
  });

  it('does not let a priced unlisted token price another', () => {
    const secondToken = buildUnlistedToken(2);
    const pools = [
      buildPoolSnapshot({ token0: MEME_TOKEN }),
      buildPoolSnapshot({ token0: MEME_TOKEN, token1: secondToken }),
    ];
    expect(getPrice(secondToken, pools)).toBeUndefined();
  });
});
