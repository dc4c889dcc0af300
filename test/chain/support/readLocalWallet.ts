import type {
  Address,
  PositionReading,
  PositionRef,
  WalletReading,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import type { LocalChain, LocalPosition } from '../../../dev/chains';
import { createLocalReader } from './createLocalReader';

/** Scans a wallet from scratch with the production reader. */
export function readLocalWallet(
  { network, url }: LocalChain,
  owner: Address,
): Promise<WalletReading> {
  const reader = createLocalReader({ [network]: [url] });
  return reader.readWallet(network, { owner, knownPositions: [] });
}

export function findReading(
  wallet: WalletReading,
  { managerAddress, positionKey }: PositionRef,
): PositionReading {
  const reading = wallet.positions.find(
    position =>
      position.managerAddress === managerAddress &&
      position.positionKey === positionKey,
  );
  invariant(
    reading,
    `The reader missed position ${positionKey} of ${managerAddress}`,
  );
  return reading;
}

export async function readLocalPosition(
  chain: LocalChain,
  position: LocalPosition,
): Promise<PositionReading> {
  return findReading(await readLocalWallet(chain, position.owner), position);
}
