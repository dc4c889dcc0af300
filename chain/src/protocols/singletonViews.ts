import {
  defineView,
  field,
  selectWords,
  type Field,
} from '../batch/defineView';

export const SINGLETON = {
  getPositionLiquidity: defineView(
    'getPositionLiquidity(uint256)',
    { liquidity: field.uint128(0) },
    { typicalGas: 19_000 },
  ),
  getSlot0: defineView('getSlot0(bytes32)', {
    sqrtPriceX96: field.uint160(0),
    currentTick: field.int24(1),
    lpFeePips: field.uint24(3),
  }),
  getLiquidity: defineView('getLiquidity(bytes32)', {
    activeLiquidity: field.uint128(0),
  }),
  getFeeGrowthGlobals: defineView('getFeeGrowthGlobals(bytes32)', {
    growth0X128: field.uint256(0),
    growth1X128: field.uint256(1),
  }),
};

type ForkLayout = {
  keyWordCount: number;
  keyFee: Field<number>;
  keyTickSpacing: Field<number>;
  /** Which contract maps a pool id to its key, and how many bytes of the id it takes. */
  keyLookup: {
    contract: 'positionManager' | 'poolManager';
    functionName: string;
    idSize: number;
  };
  positionFunctionName: string;
  tickFunctionName: string;
};

function defineFork(layout: ForkLayout) {
  const { keyWordCount, keyLookup } = layout;
  return {
    keyLookup,
    poolKey: defineView(`${keyLookup.functionName}(bytes${keyLookup.idSize})`, {
      token0: field.address(0),
      token1: field.address(1),
      fee: layout.keyFee,
      tickSpacing: layout.keyTickSpacing,
    }),
    location: defineView(
      'getPoolAndPositionInfo(uint256)',
      {
        encodedKey: selectWords(0, keyWordCount),
        tickLower: field.int24(keyWordCount, 8),
        tickUpper: field.int24(keyWordCount, 32),
      },
      { typicalGas: 15_000 },
    ),
    position: defineView(
      `${layout.positionFunctionName}(bytes32,address,int24,int24,bytes32)`,
      {
        liquidity: field.uint128(0),
        growth0X128: field.uint256(1),
        growth1X128: field.uint256(2),
      },
    ),
    tick: defineView(`${layout.tickFunctionName}(bytes32,int24)`, {
      growth0X128: field.uint256(2),
      growth1X128: field.uint256(3),
    }),
  };
}

export const SINGLETON_FORKS = {
  uniswap_v4: defineFork({
    keyWordCount: 5,
    keyFee: field.uint24(2),
    keyTickSpacing: field.int24(3),
    keyLookup: {
      contract: 'positionManager',
      functionName: 'poolKeys',
      idSize: 25,
    },
    positionFunctionName: 'getPositionInfo',
    tickFunctionName: 'getTickInfo',
  }),
  infinity: defineFork({
    keyWordCount: 6,
    keyFee: field.uint24(4),
    keyTickSpacing: field.int24(5, 16),
    keyLookup: {
      contract: 'poolManager',
      functionName: 'poolIdToPoolKey',
      idSize: 32,
    },
    positionFunctionName: 'getPosition',
    tickFunctionName: 'getPoolTickInfo',
  }),
};
