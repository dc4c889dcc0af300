import type { TokenAmounts } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { decodeAbiParameters, parseAbiParameters, type RpcLog } from 'viem';
import type { LocalPool } from '../types';

/** The data of every protocol's Swap event starts with the two amounts. */
function decodeSwapAmounts(log: RpcLog | undefined): TokenAmounts {
  invariant(log, 'The transaction emitted no Swap event');
  const [amount0, amount1] = decodeAbiParameters(
    parseAbiParameters('int256, int256'),
    log.data,
  );
  return { amount0, amount1 };
}

export function parseV3Swap(pool: LocalPool, logs: RpcLog[]): TokenAmounts {
  return decodeSwapAmounts(logs.find(log => log.address === pool.poolAddress));
}

/** Singletons log the token paid in as negative. */
export function parseSingletonSwap(
  pool: LocalPool,
  logs: RpcLog[],
): TokenAmounts {
  const { amount0, amount1 } = decodeSwapAmounts(
    logs.find(log => log.topics[1] === pool.poolAddress),
  );
  return { amount0: -amount0, amount1: -amount1 };
}
