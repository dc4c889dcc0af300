import { getTokenPair } from '../display';
import type { Position } from '../documents';
import type { Token } from '../networks';

type TokenBalance = {
  token: Token;
  amount: string | null;
  uncollected: string | null;
};

/** Returns the position's two balances in the order of its pair name. */
export function getTokenBalances(position: Position): TokenBalance[] {
  const { base, quote, isInverted } = getTokenPair(position);
  const balance0 = {
    amount: position.amount0,
    uncollected: position.feesUncollected0,
  };
  const balance1 = {
    amount: position.amount1,
    uncollected: position.feesUncollected1,
  };
  return [
    { token: base, ...(isInverted ? balance1 : balance0) },
    { token: quote, ...(isInverted ? balance0 : balance1) },
  ];
}
