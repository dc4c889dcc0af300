import {
  NETWORKS,
  type Address,
  type Deployment,
  type Hex,
  type NetworkId,
  type Protocol,
  type Token,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { zeroAddress } from 'viem';
import {
  DYNAMIC_FEE_HOOK_ADDRESS,
  getAerodromePoolAddress,
  getInfinityPoolId,
  getV3PoolAddress,
  getV4PoolId,
  type PoolParameters,
} from './protocols/poolKeys';
import type { LocalPool } from './types';

export type PoolOptions = {
  protocol: Protocol;
  /** In either order. */
  tokens: readonly [Token, Token];
  /** Selects one of a protocol's deployments. Defaults to the first. */
  managerAddress?: Address;
  feePips?: number;
  /** Ignored by Uniswap v3 and PancakeSwap v3, where the fee tier decides it. */
  tickSpacing?: number;
  /** Uniswap v4 and Infinity only: a hook sets the fee of each swap. */
  dynamicFee?: boolean;
};

const DEFAULT_FEE_PIPS = 500;
const FEE_PIPS_PER_TICK_SPACING = 50;

function getTickSpacing(
  deployment: Deployment,
  feePips: number,
  requestedSpacing = Math.ceil(feePips / FEE_PIPS_PER_TICK_SPACING),
): number {
  if (!('feeTiers' in deployment)) {
    return requestedSpacing;
  }
  const feeTier = deployment.feeTiers.find(tier => tier.feePips === feePips);
  invariant(
    feeTier,
    `${deployment.protocol} has no tier of feePips ${feePips}`,
  );
  return feeTier.tickSpacing;
}

function getPoolAddress(deployment: Deployment, pool: PoolParameters): Hex {
  switch (deployment.protocol) {
    case 'uniswap_v3':
    case 'pancakeswap_v3':
      return getV3PoolAddress(deployment, pool);
    case 'slipstream':
    case 'aero':
      return getAerodromePoolAddress(deployment, pool);
    case 'uniswap_v4':
      return getV4PoolId(pool);
    case 'infinity':
      return getInfinityPoolId(deployment, pool);
  }
}

/** Fills in a pool's defaults and derives its address, without a running chain. */
export function describePool(
  network: NetworkId,
  options: PoolOptions,
): LocalPool {
  const { protocol, managerAddress } = options;
  const { feePips = DEFAULT_FEE_PIPS, dynamicFee = false } = options;
  const deployment = NETWORKS[network].deployments.find(
    candidate =>
      candidate.protocol === protocol &&
      (!managerAddress || candidate.positionManager === managerAddress),
  );
  invariant(deployment, `${network} has no matching ${protocol} deployment`);

  const [tokenA, tokenB] = options.tokens;
  const isSorted = tokenA.address < tokenB.address;
  const parameters: PoolParameters = {
    token0: isSorted ? tokenA : tokenB,
    token1: isSorted ? tokenB : tokenA,
    feePips,
    tickSpacing: getTickSpacing(deployment, feePips, options.tickSpacing),
    dynamicFee,
    hooks: dynamicFee ? DYNAMIC_FEE_HOOK_ADDRESS : zeroAddress,
  };
  return {
    ...parameters,
    protocol,
    managerAddress: deployment.positionManager,
    poolAddress: getPoolAddress(deployment, parameters),
  };
}
