import {
  formatCount,
  MINUTE_MS,
  toPositionFields,
  type Address,
  type ChainReader,
  type NetworkId,
} from '@rangebell/core';

const TIMEOUT_MS = 5 * MINUTE_MS;

export type ScannedPosition = ReturnType<typeof toPositionFields> & {
  walletId: Address;
  blockNumber: number;
  /** The block's time in ISO 8601. */
  updatedAt: string;
};

/** failure is null when the scan is complete. */
type NetworkScan = { positions: ScannedPosition[]; failure: string | null };

export async function scanNetwork(
  reader: ChainReader,
  network: NetworkId,
  owner: Address,
): Promise<NetworkScan> {
  try {
    const { block, positions, unreadable, unlistedCount } =
      await reader.readWallet(
        network,
        { owner, knownPositions: [] },
        { signal: AbortSignal.timeout(TIMEOUT_MS) },
      );
    const missingCount = unlistedCount + unreadable.length;
    return {
      positions: positions.map(position => ({
        ...toPositionFields(network, position),
        walletId: owner,
        blockNumber: block.number,
        updatedAt: new Date(block.time).toISOString(),
      })),
      failure:
        missingCount > 0
          ? `${formatCount(missingCount, 'position')} could not be listed or read`
          : null,
    };
  } catch (error) {
    return {
      positions: [],
      failure: error instanceof Error ? error.message : String(error),
    };
  }
}
