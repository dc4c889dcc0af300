import { defineView, field } from '../batch/defineView';

const POSITIONS_GAS = { typicalGas: 19_000 };

/** Three projections of positions(), so that each reader transfers only what it uses. */
export const V3_MANAGER = {
  summary: defineView(
    'positions(uint256)',
    {
      token0: field.address(2),
      token1: field.address(3),
      /** The fee, or Aerodrome's tick spacing. */
      tier: field.uint24(4),
      tickLower: field.int24(5),
      tickUpper: field.int24(6),
      liquidity: field.uint128(7),
    },
    POSITIONS_GAS,
  ),
  liquidity: defineView(
    'positions(uint256)',
    { liquidity: field.uint128(7) },
    POSITIONS_GAS,
  ),
  state: defineView(
    'positions(uint256)',
    {
      liquidity: field.uint128(7),
      growth0X128: field.uint256(8),
      growth1X128: field.uint256(9),
      tokensOwed0: field.uint128(10),
      tokensOwed1: field.uint128(11),
    },
    POSITIONS_GAS,
  ),
};

export const V3_POOL = {
  slot0: defineView('slot0()', {
    sqrtPriceX96: field.uint160(0),
    currentTick: field.int24(1),
  }),
  liquidity: defineView('liquidity()', { activeLiquidity: field.uint128(0) }),
  token0: defineView('token0()', { token0: field.address(0) }),
  token1: defineView('token1()', { token1: field.address(0) }),
  fee: defineView('fee()', { feePips: field.uint24(0) }),
  tickSpacing: defineView('tickSpacing()', { tickSpacing: field.int24(0) }),
  feeGrowthGlobal0: defineView('feeGrowthGlobal0X128()', {
    growth0X128: field.uint256(0),
  }),
  feeGrowthGlobal1: defineView('feeGrowthGlobal1X128()', {
    growth1X128: field.uint256(0),
  }),
};

function defineFork(layout: {
  tierType: 'uint24' | 'int24';
  feeGrowthWordIndex: number;
}) {
  return {
    getPool: defineView(`getPool(address,address,${layout.tierType})`, {
      poolAddress: field.address(0),
    }),
    ticks: defineView(
      'ticks(int24)',
      {
        growth0X128: field.uint256(layout.feeGrowthWordIndex),
        growth1X128: field.uint256(layout.feeGrowthWordIndex + 1),
      },
      { typicalGas: 15_000 },
    ),
  };
}

const UNISWAP_FORK = defineFork({ tierType: 'uint24', feeGrowthWordIndex: 2 });
const AERODROME_FORK = defineFork({ tierType: 'int24', feeGrowthWordIndex: 3 });

export const V3_FORKS = {
  uniswap_v3: UNISWAP_FORK,
  pancakeswap_v3: UNISWAP_FORK,
  slipstream: AERODROME_FORK,
  aero: AERODROME_FORK,
};
