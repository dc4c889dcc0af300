import Papa from 'papaparse';
import {
  formatFeeTier,
  formatPriceUnit,
  getPairName,
  getTokenPair,
  STATUS_LABELS,
} from '../display';
import { getPriceAtTick } from '../display/prices';
import { getBoundTicks } from '../display/rangeView';
import type { Position, Wallet } from '../documents';
import { DEX_NAMES, NETWORKS } from '../networks';

const PRICE_SIGNIFICANT_DIGITS = 10;

/** Papa Parse's own pattern misses leading spaces and multi-line values. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

function getPriceCells(position: Position) {
  const pair = getTokenPair(position);
  const { minTick, maxTick } = getBoundTicks(position, pair);
  const formatTick = (tick: number | null) =>
    tick === null
      ? null
      : getPriceAtTick(tick, pair)?.toPrecision(PRICE_SIGNIFICANT_DIGITS);
  return {
    'Price unit': formatPriceUnit(pair),
    Price: formatTick(position.priceReliable ? position.currentTick : null),
    'Min price': formatTick(minTick),
    'Max price': formatTick(maxTick),
  };
}

function toCsvRow(position: Position, walletLabel?: string | null) {
  return {
    Wallet: position.walletId,
    'Wallet label': walletLabel,
    Network: NETWORKS[position.network].name,
    Exchange: DEX_NAMES[position.dex],
    'Token ID': position.positionKey,
    Pair: getPairName(position),
    'Fee tier': formatFeeTier(position),
    Status: STATUS_LABELS[position.status],
    Staked: position.staked,
    ...getPriceCells(position),
    'Token 0': position.token0Symbol,
    'Amount 0': position.amount0,
    'Uncollected 0': position.feesUncollected0,
    'Token 1': position.token1Symbol,
    'Amount 1': position.amount1,
    'Uncollected 1': position.feesUncollected1,
    'Reward token': position.reward?.symbol,
    'Reward amount': position.reward?.amount,
    'Value USD': position.valueUsd,
    'Uncollected USD': position.feesUsd,
    'Token 0 address': position.token0Address,
    'Token 1 address': position.token1Address,
    Pool: position.poolAddress,
    'Lower tick': position.tickLower,
    'Upper tick': position.tickUpper,
    'Current tick': position.currentTick,
    Liquidity: position.liquidity,
    Updated: new Date(position.updatedAt),
  };
}

/** Token amounts are exact. Unknown figures and unbounded prices are empty cells. */
export function buildPositionsCsv(
  positions: readonly Position[],
  wallets: readonly Pick<Wallet, 'id' | 'label'>[],
): string {
  const labelByWalletId = new Map(wallets.map(({ id, label }) => [id, label]));
  const rows = positions.map(position =>
    toCsvRow(position, labelByWalletId.get(position.walletId)),
  );
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
