import type {
  Address,
  AerodromeDeployment,
  Hex,
  SingletonDeployment,
  V3Deployment,
} from '@rangebell/core';
import {
  concat,
  encodeAbiParameters,
  getCreate2Address,
  keccak256,
  parseAbiParameters,
  toHex,
} from 'viem';
import { deriveAddress } from '../deriveAddress';
import type { LocalPool } from '../types';

// These derivations are separate from the production reader's, so that tests can check it against them.

export type PoolParameters = Omit<
  LocalPool,
  'protocol' | 'managerAddress' | 'poolAddress'
>;

/** The low bits grant the beforeSwap permission. */
export const DYNAMIC_FEE_HOOK_ADDRESS: Address =
  '0xfee0000000000000000000000000000000000080';

export const AERODROME_POOL_IMPLEMENTATION = deriveAddress('aerodrome pool');

export const PANCAKE_POOL_DEPLOYER =
  '0x41ff9aa7e16b8b1a8a8dc4f0efacd93d02d071c9';

const UNISWAP_POOL_CODE_HASH =
  '0xe34f199b19b2b4f47f68442619d555527d244f78a3297ea89325f843f87b8b54';
const PANCAKE_POOL_CODE_HASH =
  '0x6ce8eb472fa82df5469c6ab6d485f17c3ad13c8cd7af59b3d4a8026c5ce0f7e2';
const DYNAMIC_FEE_FLAG = 0x800000;
const CLONE_PREFIX = '0x3d602d80600a3d3981f3363d3d373d3d3d363d73';
const CLONE_SUFFIX = '0x5af43d82803e903d91602b57fd5bf3';

function hashValues(types: string, values: unknown[]): Hex {
  return keccak256(encodeAbiParameters(parseAbiParameters(types), values));
}

function getPairAddress(
  deployer: Address,
  bytecodeHash: Hex,
  { token0, token1 }: PoolParameters,
  tier: number,
): Address {
  const salt = hashValues('address, address, uint24', [
    token0.address,
    token1.address,
    tier,
  ]);
  const address = getCreate2Address({ from: deployer, bytecodeHash, salt });
  return address.toLowerCase() as Address;
}

export function getV3PoolAddress(
  { protocol, factory }: V3Deployment,
  pool: PoolParameters,
): Address {
  return protocol === 'uniswap_v3'
    ? getPairAddress(factory, UNISWAP_POOL_CODE_HASH, pool, pool.feePips)
    : getPairAddress(
        PANCAKE_POOL_DEPLOYER,
        PANCAKE_POOL_CODE_HASH,
        pool,
        pool.feePips,
      );
}

export function getAerodromePoolAddress(
  { factory }: AerodromeDeployment,
  pool: PoolParameters,
): Address {
  const cloneCode = concat([
    CLONE_PREFIX,
    AERODROME_POOL_IMPLEMENTATION,
    CLONE_SUFFIX,
  ]);
  return getPairAddress(factory, keccak256(cloneCode), pool, pool.tickSpacing);
}

function getKeyFee(pool: PoolParameters): number {
  return pool.dynamicFee ? DYNAMIC_FEE_FLAG : pool.feePips;
}

export function getV4PoolKey(pool: PoolParameters): unknown[] {
  const { token0, token1, tickSpacing, hooks } = pool;
  return [token0.address, token1.address, getKeyFee(pool), tickSpacing, hooks];
}

export function getV4PoolId(pool: PoolParameters): Hex {
  return hashValues(
    'address, address, uint24, int24, address',
    getV4PoolKey(pool),
  );
}

export function getInfinityPoolKey(
  { poolManager }: SingletonDeployment,
  pool: PoolParameters,
): unknown[] {
  return [
    pool.token0.address,
    pool.token1.address,
    pool.hooks,
    poolManager,
    getKeyFee(pool),
    toHex(pool.tickSpacing << 16, { size: 32 }),
  ];
}

export function getInfinityPoolId(
  deployment: SingletonDeployment,
  pool: PoolParameters,
): Hex {
  return hashValues(
    'address, address, address, address, uint24, bytes32',
    getInfinityPoolKey(deployment, pool),
  );
}
