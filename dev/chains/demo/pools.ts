import {
  DEX_BY_PROTOCOL,
  DEX_NAMES,
  NETWORK_IDS,
  NETWORKS,
  type NetworkId,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { getTickAtPrice } from '../ticks';
import type { LocalPool } from '../types';
import { getMarkets, getMarketTick, type Market } from './market';

const OUT_OF_RANGE_FACTOR = 1.038;

/** A pool whose price can be moved across a demo position's range. Above and below refer to the displayed price. */
export type DemoPool = {
  id: string;
  network: NetworkId;
  label: string;
  walletLabel: string;
  pool: LocalPool;
  inRangeTick: number;
  aboveRangeTick: number;
  belowRangeTick: number;
};

function toDemoPool(network: NetworkId, market: Market): DemoPool {
  const { tokens, protocol, pool } = market;
  const symbols = tokens.map(token => token.symbol);
  const id = [network, protocol, ...symbols].join('-').toLowerCase();
  const position = market.positions?.[0];
  invariant(
    position && position.range !== 'full',
    `${id} has no bounded position`,
  );
  const [minimum, maximum] = position.range;
  const dexName = DEX_NAMES[DEX_BY_PROTOCOL[protocol]];
  return {
    id,
    network,
    label: `${symbols.join('/')}, ${dexName} on ${NETWORKS[network].name}`,
    walletLabel: position.wallet.label,
    pool,
    inRangeTick: getMarketTick(market),
    aboveRangeTick: getTickAtPrice(tokens, maximum * OUT_OF_RANGE_FACTOR),
    belowRangeTick: getTickAtPrice(tokens, minimum / OUT_OF_RANGE_FACTOR),
  };
}

export const DEMO_POOLS: DemoPool[] = NETWORK_IDS.flatMap(network =>
  getMarkets(network)
    .filter(market => market.movable)
    .map(market => toDemoPool(network, market)),
);
