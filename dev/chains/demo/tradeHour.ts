import { getSqrtPriceAtTick } from '@rangebell/core';
import { maxInt128 } from 'viem';
import type { LocalClient, Transaction } from '../node/client';
import { getContract, MULTICALL3_ADDRESS } from '../node/contracts';
import { getAdapter } from '../protocols/getAdapter';
import {
  getBackgroundDeposits,
  getMarketTick,
  getUsdPerRawUnit,
  type Market,
} from './market';

/** Returns how far a swap of half an hour's volume moves sqrtPriceX96. */
function getPriceImpactX96(market: Market): bigint {
  const { liquidity } = getBackgroundDeposits(market).concentrated;
  const amountUsd = market.dailyVolumeUsd / 24 / 2;
  const amount1 = Math.ceil(amountUsd / getUsdPerRawUnit(market.pool.token1));
  return (BigInt(amount1) << 96n) / liquidity;
}

/** Returns a swap to below both the previous and the next price, and one up to the next. */
function buildRoundTrip(
  client: LocalClient,
  market: Market,
  hoursAgo: number,
): Transaction[] {
  const nextTick = getMarketTick(market, hoursAgo);
  const lowerTick = Math.min(getMarketTick(market, hoursAgo + 1), nextTick);
  const { buildSwap } = getAdapter(client, market.pool);
  return [
    buildSwap(market.pool, {
      zeroForOne: true,
      amountIn: maxInt128,
      sqrtPriceLimitX96:
        getSqrtPriceAtTick(lowerTick) - getPriceImpactX96(market),
    }),
    buildSwap(market.pool, {
      zeroForOne: false,
      amountIn: maxInt128,
      sqrtPriceLimitX96: getSqrtPriceAtTick(nextTick),
    }),
  ];
}

/** Trades an hour's volume in every market with one transaction, ending at the prices of `hoursAgo`. */
export async function tradeHour(
  client: LocalClient,
  markets: Market[],
  hoursAgo: number,
) {
  const calls = markets
    .flatMap(market => buildRoundTrip(client, market, hoursAgo))
    .map(({ to, data }) => ({
      target: to,
      allowFailure: false,
      callData: data,
    }));
  const multicall = getContract(client, 'Multicall3', MULTICALL3_ADDRESS);
  await multicall.write('aggregate3', [calls]);
}
