import type { Token } from '@rangebell/core';
import { invariant, sum } from 'es-toolkit';

/** Made-up prices at the time that a demo chain starts. */
const USD_PRICES: [priceUsd: number, symbols: string[]][] = [
  [1, ['USDC', 'USDT', 'USDT0']],
  [2840, ['ETH', 'WETH']],
  [96_400, ['WBTC', 'cbBTC', 'BTCB']],
  [685, ['BNB', 'WBNB']],
  [27.4, ['AVAX', 'WAVAX']],
  [16.8, ['LINK']],
  [8.35, ['UNI']],
  [2.42, ['CAKE']],
  [1.12, ['OP']],
  [0.94, ['AERO']],
  [0.52, ['ARB']],
  [0.31, ['POL', 'WPOL']],
  [0.0042, ['DEGEN']],
  [0.0000096, ['PEPE']],
  [0.02, ['claim.example', 'shop.example', 'GIFT']],
];

const PRICE_AMPLITUDE = 0.012;
const STABLECOIN_PRICE_AMPLITUDE = 0.0001;

/** A smooth, repeatable path that ends at the listed price. Tokens pegged to one asset share it. */
export function getDemoPriceUsd(
  { symbol }: Pick<Token, 'symbol'>,
  hoursAgo = 0,
): number {
  const assetIndex = USD_PRICES.findIndex(([, symbols]) =>
    symbols.includes(symbol),
  );
  const priceUsd = USD_PRICES[assetIndex]?.[0];
  invariant(priceUsd, `No demo price for symbol ${symbol}`);
  const amplitude =
    priceUsd === 1 ? STABLECOIN_PRICE_AMPLITUDE : PRICE_AMPLITUDE;
  const phase = hoursAgo * (0.17 + assetIndex / 50);
  const waves = [1, 2.7, 6.1].map(
    frequency => Math.sin(phase * frequency) / frequency,
  );
  return priceUsd * (1 - amplitude * sum(waves));
}

export function getDemoPairPrice(
  [base, quote]: readonly [Token, Token],
  hoursAgo = 0,
): number {
  return getDemoPriceUsd(base, hoursAgo) / getDemoPriceUsd(quote, hoursAgo);
}
