import type { Address, Hex, SingletonDeployment } from '@rangebell/core';
import {
  encodeAbiParameters,
  keccak256,
  parseAbiParameters,
  zeroAddress,
} from 'viem';

const V4_POOL_KEY = parseAbiParameters(
  'address currency0, address currency1, uint24 fee, int24 tickSpacing, address hooks',
);
const INFINITY_POOL_KEY = parseAbiParameters(
  'address currency0, address currency1, address hooks, address poolManager, uint24 fee, uint256 parameters',
);
const INFINITY_TICK_SPACING_BIT_OFFSET = 16n;

/** Returns the id of the pool without hooks. tokens must be in ascending order. */
export function computePoolId(
  { protocol, poolManager }: SingletonDeployment,
  tokens: [Address, Address],
  { feePips, tickSpacing }: { feePips: number; tickSpacing: number },
): Hex {
  if (protocol === 'uniswap_v4') {
    return keccak256(
      encodeAbiParameters(V4_POOL_KEY, [
        ...tokens,
        feePips,
        tickSpacing,
        zeroAddress,
      ]),
    );
  }
  const parameters = BigInt(tickSpacing) << INFINITY_TICK_SPACING_BIT_OFFSET;
  return keccak256(
    encodeAbiParameters(INFINITY_POOL_KEY, [
      ...tokens,
      zeroAddress,
      poolManager,
      feePips,
      parameters,
    ]),
  );
}
