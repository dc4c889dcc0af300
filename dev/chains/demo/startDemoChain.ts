import { HOUR_MS, type NetworkId } from '@rangebell/core';
import { startLocalChain, type LocalChain } from '../startLocalChain';
import { getDemoChainPort } from './getDemoChainPort';
import { getMarkets } from './market';
import { seedMarket, type SeededPosition } from './seedMarket';
import { tradeHour } from './tradeHour';
import { DEMO_WALLETS } from './wallets';

/** More than a day, so that 24-hour volume is complete on the first start. */
const HISTORY_HOURS = 27;

/** The backend treats an old head block as a frozen node. */
const BLOCK_INTERVAL_SECONDS = 10;

async function closePositions(chain: LocalChain, positions: SeededPosition[]) {
  for (const position of positions) {
    if (position.state === 'withdrawn' || position.state === 'emptied') {
      await chain.decreaseLiquidity(position);
    }
    if (position.state === 'emptied') {
      await chain.collectFees(position);
    }
  }
}

async function seedChain(chain: LocalChain) {
  const markets = getMarkets(chain.network);
  const positions: SeededPosition[] = [];
  for (const market of markets) {
    positions.push(...(await seedMarket(chain, market, HISTORY_HOURS)));
  }
  for (let hoursAgo = HISTORY_HOURS - 1; hoursAgo >= 0; hoursAgo--) {
    await chain.setTime(Date.now() - hoursAgo * HOUR_MS);
    await tradeHour(chain.client, markets, hoursAgo);
  }
  await closePositions(chain, positions);
  for (const { ensName, address } of DEMO_WALLETS) {
    if (ensName && chain.network === 'ethereum') {
      await chain.registerEnsName(ensName, address);
    }
  }
}

/** Starts a local chain with the demo wallets and a day of trading. Its clock then follows the wall clock. */
export async function startDemoChain(
  network: NetworkId,
  port = getDemoChainPort(network),
): Promise<LocalChain> {
  const chain = await startLocalChain(network, {
    port,
    startTime: Date.now() - HISTORY_HOURS * HOUR_MS,
    blockIntervalSeconds: BLOCK_INTERVAL_SECONDS,
  });
  try {
    await seedChain(chain);
  } catch (error) {
    await chain.stop();
    throw error;
  }
  return chain;
}
