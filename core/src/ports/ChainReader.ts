import type { PositionRef } from '../documents';
import type { Address, DexId, Hex, NetworkId, Token } from '../networks';

export type Block = {
  number: number;
  /** Epoch milliseconds. */
  time: number;
};

/** Identifies a pool within a network. managerAddress selects its deployment. */
export type PoolRef = { managerAddress: Address; poolAddress: Hex };

/** The last stored state of a position, which a check compares with the chain. */
export type KnownPosition = PositionRef &
  PoolRef & {
    tickLower: number;
    tickUpper: number;
    liquidity: bigint;
    /** The gauge or MasterChef that holds the NFT. Null when the wallet holds it. */
    stakingAddress: Address | null;
  };

export type PoolReading = PoolRef & {
  dex: DexId;
  /** Symbols are already sanitized. */
  token0: Token;
  token1: Token;
  feePips: number;
  dynamicFee: boolean;
  tickSpacing: number;
  currentTick: number;
  sqrtPriceX96: bigint;
  activeLiquidity: bigint;
};

export type RewardReading = {
  token: Token;
  /** Unclaimed staking rewards. */
  amount: bigint;
  /** The liquidity that earns rewards, including any boost. */
  liquidity: bigint;
  /** Reward growth inside the range at this block. Claims do not change it. */
  growthX128: bigint;
};

/** A position at one block. Amounts are in raw token units. */
export type PositionReading = KnownPosition &
  PoolReading & {
    amount0: bigint;
    amount1: bigint;
    /** What collect() would pay: accrued fees plus tokensOwed. */
    feesUncollected0: bigint;
    feesUncollected1: bigint;
    /** Fee growth inside the range at this block. At zero liquidity it repeats the last value. */
    feeGrowthInside0X128: bigint;
    feeGrowthInside1X128: bigint;
    /** Fee growth inside the range when the position was last modified. */
    feeGrowthInside0LastX128: bigint;
    feeGrowthInside1LastX128: bigint;
    /** Null when the position is not staked, or its staking contract does not report them. */
    reward: RewardReading | null;
  };

export type WalletQuery = { owner: Address; knownPositions: KnownPosition[] };

/** Each known position appears in exactly one of the four lists. */
export type WalletReading = {
  block: Block;
  positions: PositionReading[];
  burned: PositionRef[];
  transferred: PositionRef[];
  /** Positions whose read failed. Their stored state must stay unchanged. */
  unreadable: PositionRef[];
  /** Positions that balanceOf reports but discovery has not listed yet. */
  unlistedCount: number;
};

export type PoolTicks = {
  block: Block;
  /** Has no entry for a pool whose read failed. */
  tickByPoolAddress: Map<Hex, number>;
};

export type WalletsCheck = PoolTicks & {
  /** Owners with a new position, or a known one whose owner, staking or liquidity differs. */
  changedOwners: Set<Address>;
  /** Owners that could not be compared because a read failed. */
  unreadableOwners: Set<Address>;
};

export type ReadOptions = { signal?: AbortSignal };

/** Every method reads from a single block, and rejects when the network is unreachable or has no endpoint. */
export interface ChainReader {
  /** Discovers and reads a wallet. Rejects with TooManyPositionsError past MAX_POSITIONS_PER_WALLET. */
  readWallet(
    network: NetworkId,
    wallet: WalletQuery,
    options?: ReadOptions,
  ): Promise<WalletReading>;
  /** Compares many wallets with the chain, without amounts or fees. */
  checkWallets(
    network: NetworkId,
    wallets: WalletQuery[],
    options?: ReadOptions,
  ): Promise<WalletsCheck>;
  readPoolTicks(
    network: NetworkId,
    pools: PoolRef[],
    options?: ReadOptions,
  ): Promise<PoolTicks>;
  /** Returns null when the name has no on-chain address record. */
  resolveEnsName(name: string): Promise<Address | null>;
}

export class TooManyPositionsError extends Error {
  constructor(positionCount: number) {
    super(`positionCount ${positionCount} exceeds MAX_POSITIONS_PER_WALLET`);
    this.name = 'TooManyPositionsError';
  }
}
