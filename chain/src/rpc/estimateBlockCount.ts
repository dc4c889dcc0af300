import { NETWORKS, SECOND_MS, type NetworkId } from '@rangebell/core';

export function estimateBlockCount(
  network: NetworkId,
  durationMs: number,
): number {
  return Math.ceil(
    durationMs / (NETWORKS[network].blockTimeSeconds * SECOND_MS),
  );
}
