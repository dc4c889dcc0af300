import { defineView, field } from '../batch/defineView';

const AMOUNT = { amount: field.uint256(0) };
const EARNED_GAS = { typicalGas: 80_000 };

export const AERODROME_FACTORY = {
  allPoolsLength: defineView('allPoolsLength()', { count: field.counter(0) }),
  allPools: defineView('allPools(uint256)', { pool: field.address(0) }),
};

export const AERODROME_POOL = {
  gauge: defineView('gauge()', { gauge: field.address(0) }),
};

export const GAUGE = {
  /** The length of the returned array. The gauge loads every id, at 2,500 gas each. */
  stakedCount: defineView(
    'stakedValues(address)',
    { count: field.counter(1) },
    { typicalGas: 7000, gasLimit: 20_000_000 },
  ),
  stakedContains: defineView('stakedContains(address,uint256)', {
    isStaked: field.bool(0),
  }),
  rewardGrowthInside: defineView('rewardGrowthInside(uint256)', {
    growthLastX128: field.uint256(0),
  }),
};

export const SLIPSTREAM_GAUGE = {
  earned: defineView('earned(address,uint256)', AMOUNT, EARNED_GAS),
  rewards: defineView('rewards(uint256)', AMOUNT),
};

export const AERO_GAUGE = {
  earned: defineView('earned(address,uint256[])', AMOUNT, EARNED_GAS),
  deferredEmissions: defineView('deferredEmissions(address)', AMOUNT),
};
