import {
  advanceCheckpoint,
  getPositionPerformance,
  getUsdValue,
  toPositionFields,
  type Address,
  type NetworkId,
  type PositionReading,
  type TokenPrices,
} from '@rangebell/core';
import type { StoredPosition } from '../../../db/positions';
import type { ReadDiff } from './diffPositions';
import type { FigureInputs } from '../syncSession';

/** The circumstances of one wallet reading. */
export type Observation = FigureInputs & {
  network: NetworkId;
  walletId: Address;
  blockNumber: number;
  now: number;
  /** True until a scan of this wallet and network has listed every position. */
  isFirstScan: boolean;
};

function getPairValueUsd(
  prices: TokenPrices,
  { token0, token1 }: PositionReading,
  amount0: bigint,
  amount1: bigint,
): number | null {
  const value0 = getUsdValue(prices, token0, amount0);
  const value1 = getUsdValue(prices, token1, amount1);
  return value0 === null || value1 === null ? null : value0 + value1;
}

export function toStoredPosition(
  { reading, current }: ReadDiff,
  stored: StoredPosition | undefined,
  { network, walletId, blockNumber, now, prices, unwatchedMs }: Observation,
): StoredPosition {
  const fields = toPositionFields(network, reading);
  const { amount0, amount1, feesUncollected0, feesUncollected1, reward } =
    reading;
  const checkpoint = advanceCheckpoint(stored?.checkpoint ?? null, reading, {
    time: now,
    unwatchedMs,
  });
  return {
    ...fields,
    walletId,
    reward: fields.reward && {
      ...fields.reward,
      valueUsd: reward && getUsdValue(prices, reward.token, reward.amount),
    },
    valueUsd: getPairValueUsd(prices, reading, amount0, amount1),
    feesUsd: getPairValueUsd(
      prices,
      reading,
      feesUncollected0,
      feesUncollected1,
    ),
    checkpoint,
    performance: getPositionPerformance(checkpoint, reading, (token, amount) =>
      getUsdValue(prices, token, amount),
    ),
    statusChangedAt:
      stored?.status === fields.status ? stored.statusChangedAt : now,
    archived: current.archived,
    burnedAt: null,
    stale: false,
    alertEnabled: stored?.alertEnabled ?? true,
    firstSeenAt: stored?.firstSeenAt ?? now,
    blockNumber,
    updatedAt: now,
  };
}

/** A burned NFT cannot be read, so it keeps its last pool state and performance. */
export function toBurnedPosition(
  stored: StoredPosition,
  { blockNumber, now }: Observation,
): StoredPosition {
  return {
    ...stored,
    liquidity: '0',
    amount0: '0',
    amount1: '0',
    feesUncollected0: '0',
    feesUncollected1: '0',
    staked: false,
    reward: null,
    valueUsd: 0,
    feesUsd: 0,
    status: 'closed',
    statusChangedAt: stored.status === 'closed' ? stored.statusChangedAt : now,
    archived: true,
    burnedAt: now,
    stale: false,
    blockNumber,
    updatedAt: now,
  };
}
