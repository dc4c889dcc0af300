import type {
  Deployment,
  Hex,
  PoolSnapshot,
  ProtocolFee,
} from '@rangebell/core';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';

export const PIPS_PER_UNIT = 1_000_000;
const BASIS_POINTS_PER_UNIT = 10_000;

const POOL_SLOT0 = defineView('slot0()', { packedFees: field.uint32(5) });
const SINGLETON_SLOT0 = defineView('getSlot0(bytes32)', {
  packedFees: field.uint24(2),
});
const UNSTAKED_FEE = defineView(
  'unstakedFee()',
  { pips: field.uint24(0) },
  { typicalGas: 30_000 },
);

type ProtocolFees = PoolSnapshot['protocolFees'];

/** The low bitCount bits apply to swaps that pay in token0, and the remaining bits to token1. */
function unpackFees(
  slot0: { packedFees: number } | null,
  bitCount: number,
  decodeFee: (value: number) => ProtocolFee,
): ProtocolFees | null {
  return (
    slot0 && [
      decodeFee(slot0.packedFees % 2 ** bitCount),
      decodeFee(slot0.packedFees >>> bitCount),
    ]
  );
}

export async function readProtocolFees(
  snapshot: Snapshot,
  deployment: Deployment,
  poolAddress: Hex,
): Promise<ProtocolFees | null> {
  switch (deployment.protocol) {
    case 'uniswap_v3': {
      const slot0 = await snapshot.read(POOL_SLOT0, poolAddress);
      return unpackFees(slot0, 4, denominator => ({
        feeRatio: denominator === 0 ? 0 : 1 / denominator,
        inputPips: 0,
      }));
    }
    case 'pancakeswap_v3': {
      const slot0 = await snapshot.read(POOL_SLOT0, poolAddress);
      return unpackFees(slot0, 16, basisPoints => ({
        feeRatio: basisPoints / BASIS_POINTS_PER_UNIT,
        inputPips: 0,
      }));
    }
    case 'uniswap_v4':
    case 'infinity': {
      const slot0 = await snapshot.read(
        SINGLETON_SLOT0,
        deployment.stateView,
        poolAddress,
      );
      return unpackFees(slot0, 12, inputPips => ({ feeRatio: 0, inputPips }));
    }
    case 'slipstream':
    case 'aero': {
      // Staked liquidity earns emissions instead of fees, so this is the share of an unstaked position.
      const unstakedFee = await snapshot.read(UNSTAKED_FEE, poolAddress);
      if (!unstakedFee) {
        return null;
      }
      const fee = { feeRatio: unstakedFee.pips / PIPS_PER_UNIT, inputPips: 0 };
      return [fee, fee];
    }
  }
}
