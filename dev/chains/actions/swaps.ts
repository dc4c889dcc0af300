import {
  getSqrtPriceAtTick,
  MAX_TICK,
  MIN_TICK,
  type Token,
  type TokenAmounts,
} from '@rangebell/core';
import { maxInt128 } from 'viem';
import type { LocalClient } from '../node/client';
import { getAdapter } from '../protocols/getAdapter';
import type { SwapRequest } from '../protocols/ProtocolAdapter';
import type { LocalPool } from '../types';

async function executeSwap(
  client: LocalClient,
  pool: LocalPool,
  request: SwapRequest,
): Promise<TokenAmounts> {
  const adapter = getAdapter(client, pool);
  const logs = await client.mineTransaction(adapter.buildSwap(pool, request));
  return adapter.parseSwap(pool, logs);
}

/** Swaps until slot0 reports `tick`. Amounts paid into the pool are positive. */
export async function swapToTick(
  client: LocalClient,
  pool: LocalPool,
  tick: number,
): Promise<TokenAmounts> {
  // A downward swap that ends exactly on a tick's price reports the tick below.
  return swapToSqrtPrice(client, pool, getSqrtPriceAtTick(tick) + 1n);
}

export async function swapToSqrtPrice(
  client: LocalClient,
  pool: LocalPool,
  sqrtPriceX96: bigint,
): Promise<TokenAmounts> {
  const [currentSqrtPriceX96] = await getAdapter(client, pool).getSlot0(pool);
  if (sqrtPriceX96 === currentSqrtPriceX96) {
    return { amount0: 0n, amount1: 0n };
  }
  return executeSwap(client, pool, {
    zeroForOne: sqrtPriceX96 < currentSqrtPriceX96,
    amountIn: maxInt128,
    sqrtPriceLimitX96: sqrtPriceX96,
  });
}

export function swapExactInput(
  client: LocalClient,
  pool: LocalPool,
  { tokenIn, amountIn }: { tokenIn: Token; amountIn: bigint },
): Promise<TokenAmounts> {
  const zeroForOne = tokenIn.address === pool.token0.address;
  return executeSwap(client, pool, {
    zeroForOne,
    amountIn,
    sqrtPriceLimitX96: zeroForOne
      ? getSqrtPriceAtTick(MIN_TICK) + 1n
      : getSqrtPriceAtTick(MAX_TICK) - 1n,
  });
}
