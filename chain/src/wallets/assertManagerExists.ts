import { NETWORKS } from '@rangebell/core';
import { zeroAddress } from 'viem';
import type { Snapshot } from '../batch/Snapshot';
import { NFT } from '../protocols/nftViews';

/** A node that is still syncing has the right chain id and no contracts, which must not read as an empty wallet. */
export async function assertManagerExists(snapshot: Snapshot): Promise<void> {
  const { network, blockNumber } = snapshot;
  const results = await Promise.all(
    NETWORKS[network].deployments.map(({ positionManager }) =>
      snapshot.call(NFT.balanceOf, positionManager, zeroAddress),
    ),
  );
  if (results.every(({ status }) => status === 'empty')) {
    throw new Error(
      `No position manager of ${network} has code at block ${blockNumber}`,
    );
  }
}
