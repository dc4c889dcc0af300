import type { Address, Hex, TokenAmounts } from '@rangebell/core';
import type { RpcLog } from 'viem';
import type { Transaction } from '../node/client';
import type { LocalPool, LocalPosition, MintRequest } from '../types';

type Slot0 = [sqrtPriceX96: bigint, tick: number];

export type SwapRequest = {
  zeroForOne: boolean;
  amountIn: bigint;
  sqrtPriceLimitX96: bigint;
};

/** The encode functions return calldata for the position manager. */
export type PositionAdapter = {
  /** True when a decrease leaves its tokens in the position until they are collected. */
  hasTokensOwed: boolean;
  getLiquidity(position: LocalPosition): Promise<bigint>;
  encodeMint(pool: LocalPool, request: MintRequest, sqrtPriceX96: bigint): Hex;
  encodeIncrease(
    position: LocalPosition,
    liquidity: bigint,
    sqrtPriceX96: bigint,
  ): Hex;
  encodeDecrease(position: LocalPosition, liquidity: bigint): Hex;
  encodeCollect(position: LocalPosition): Hex;
  encodeBurn(position: LocalPosition): Hex;
};

/** The encode functions return calldata for the gauge or MasterChef. */
export type StakingAdapter = {
  rewardTokenAddress: Address;
  enablePool(pool: LocalPool, rewardRateX128: bigint): Promise<unknown>;
  getStakingAddress(pool: LocalPool): Promise<Address>;
  stakePosition(position: LocalPosition): Promise<unknown>;
  encodeUnstake(position: LocalPosition): Hex;
  encodeClaim(position: LocalPosition): Hex;
};

/** The contract calls of one deployment, behind the protocol-neutral actions. */
export type ProtocolAdapter = {
  installContracts(): Promise<void>;
  createPool(pool: LocalPool, sqrtPriceX96: bigint): Promise<unknown>;
  getSlot0(pool: LocalPool): Promise<Slot0>;
  buildSwap(pool: LocalPool, request: SwapRequest): Transaction;
  /** Amounts paid into the pool are positive. */
  parseSwap(pool: LocalPool, logs: RpcLog[]): TokenAmounts;
  setProtocolFee(pool: LocalPool, value: number): Promise<unknown>;
  setSwapFee?(pool: LocalPool, feePips: number): Promise<unknown>;
  positions: PositionAdapter;
  staking?: StakingAdapter;
};
