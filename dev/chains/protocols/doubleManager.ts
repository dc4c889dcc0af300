import type { LocalContract } from '../node/contracts';
import type { PositionAdapter } from './ProtocolAdapter';

/** Calls that the Aerodrome and Infinity position manager doubles share. */
export function createDoubleManagerCalls(
  manager: LocalContract,
): Omit<PositionAdapter, 'hasTokensOwed' | 'getLiquidity' | 'encodeCollect'> {
  return {
    encodeMint: ({ poolAddress }, { tickLower, tickUpper, liquidity, owner }) =>
      manager.encode('mint', [
        poolAddress,
        tickLower,
        tickUpper,
        liquidity,
        owner,
      ]),

    encodeIncrease: ({ positionKey }, liquidity) =>
      manager.encode('modifyLiquidity', [positionKey, liquidity]),

    encodeDecrease: ({ positionKey }, liquidity) =>
      manager.encode('modifyLiquidity', [positionKey, -liquidity]),

    encodeBurn: ({ positionKey }) => manager.encode('burn', [positionKey]),
  };
}
