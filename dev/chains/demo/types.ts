import type { Token } from '@rangebell/core';
import type { PoolOptions } from '../describePool';
import type { DemoWallet } from './wallets';

export type PriceRange = readonly [minimum: number, maximum: number];

export type PositionSeed = {
  wallet: DemoWallet;
  valueUsd: number;
  /** In quote tokens per base token. */
  range: PriceRange | 'full';
  /** `withdrawn` leaves the tokens uncollected; `emptied` collects them too. */
  state?: 'staked' | 'withdrawn' | 'emptied';
};

export type PoolSeed = Omit<PoolOptions, 'tokens'> & {
  /** A string is the symbol of a listed token. */
  pair: readonly [base: string | Token, quote: string | Token];
  /** The liquidity of providers other than the demo wallets. */
  tvlUsd: number;
  /** Excludes the swaps that move the price along its path. */
  dailyVolumeUsd: number;
  positions?: PositionSeed[];
  /** The dev panel can move this pool's price across its first position's range. */
  movable?: true;
};
