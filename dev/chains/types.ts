import type {
  Address,
  PoolRef,
  PositionRef,
  Protocol,
  TickRange,
  Token,
} from '@rangebell/core';

/** Plain JSON, so that it can cross processes. */
export type LocalPool = PoolRef & {
  protocol: Protocol;
  token0: Token;
  token1: Token;
  /** For a dynamic-fee pool, the fee that its hook charges at first. */
  feePips: number;
  tickSpacing: number;
  dynamicFee: boolean;
  hooks: Address;
};

export type MintRequest = TickRange & {
  owner: Address;
  /** The real v3 managers take token amounts, so they can mint slightly more. */
  liquidity: bigint;
};

export type LocalPosition = PositionRef &
  TickRange & { pool: LocalPool; owner: Address };
