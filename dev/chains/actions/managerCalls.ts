import type { Hex } from '@rangebell/core';
import { encodeFunctionData, parseAbi } from 'viem';
import type { PositionAdapter } from '../protocols/ProtocolAdapter';
import type { LocalPosition } from '../types';

const MULTICALL_ABI = parseAbi(['function multicall(bytes[] calls)']);

/** Every position manager can run several of its own calls in one transaction. */
export function encodeMulticall(calls: Hex[]): Hex {
  return encodeFunctionData({ abi: MULTICALL_ABI, args: [calls] });
}

/** Returns the calls that pay out everything in a position that holds `liquidity`. */
export function encodeFullWithdrawal(
  adapter: PositionAdapter,
  position: LocalPosition,
  liquidity: bigint,
): Hex[] {
  return [
    ...(liquidity > 0n ? [adapter.encodeDecrease(position, liquidity)] : []),
    ...(adapter.hasTokensOwed ? [adapter.encodeCollect(position)] : []),
  ];
}
