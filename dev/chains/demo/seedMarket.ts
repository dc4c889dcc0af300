import {
  DAY_MS,
  findListedToken,
  SECOND_MS,
  type Protocol,
} from '@rangebell/core';
import type { LocalChainConnection } from '../connectLocalChain';
import { deriveAddress } from '../deriveAddress';
import { installToken } from '../tokens';
import type { LocalPosition } from '../types';
import {
  getBackgroundDeposits,
  getMarketTick,
  sizeDeposit,
  type Market,
} from './market';
import { getDemoPriceUsd } from './prices';
import type { PositionSeed } from './types';

const BACKGROUND_PROVIDER = deriveAddress('background provider');
const BACKGROUND_REWARD_APR = 0.12;
const YEAR_SECONDS = (365 * DAY_MS) / SECOND_MS;

const REWARD_SYMBOLS: Partial<Record<Protocol, string>> = {
  aero: 'AERO',
  slipstream: 'AERO',
  pancakeswap_v3: 'CAKE',
};

export type SeededPosition = LocalPosition & Pick<PositionSeed, 'state'>;

function getRewardRate(market: Market, rewardSymbol: string): number {
  const { liquidity } = getBackgroundDeposits(market).concentrated;
  const usdPerSecond = (market.tvlUsd * BACKGROUND_REWARD_APR) / YEAR_SECONDS;
  const tokensPerSecond =
    usdPerSecond / getDemoPriceUsd({ symbol: rewardSymbol });
  return (tokensPerSecond * 1e18) / Number(liquidity);
}

async function createMarketPool(
  chain: LocalChainConnection,
  market: Market,
  hoursAgo: number,
) {
  for (const token of market.tokens) {
    if (!findListedToken(chain.network, token.address)) {
      await installToken(chain.client, token);
    }
  }
  const tick = getMarketTick(market, hoursAgo);
  const pool = await chain.createPool({ ...market, tick, staking: false });
  for (const deposit of Object.values(getBackgroundDeposits(market))) {
    await chain.mintPosition(pool, { ...deposit, owner: BACKGROUND_PROVIDER });
  }
  const rewardSymbol = REWARD_SYMBOLS[market.protocol];
  if (rewardSymbol) {
    await chain.enableStaking(pool, getRewardRate(market, rewardSymbol));
  }
}

/** Creates a market's pool at its price of `hoursAgo`, and returns the demo wallets' positions in it. */
export async function seedMarket(
  chain: LocalChainConnection,
  market: Market,
  hoursAgo: number,
): Promise<SeededPosition[]> {
  await createMarketPool(chain, market, hoursAgo);
  const positions: SeededPosition[] = [];
  for (const seed of market.positions ?? []) {
    const position = await chain.mintPosition(market.pool, {
      ...sizeDeposit(market, seed),
      owner: seed.wallet.address,
    });
    if (seed.state === 'staked') {
      await chain.stakePosition(position);
    }
    positions.push({ ...position, state: seed.state });
  }
  return positions;
}
