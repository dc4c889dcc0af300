import {
  formatCount,
  formatInteger,
  MAX_POSITIONS_PER_WALLET,
  NETWORK_IDS,
  NETWORKS,
  type NetworkScan,
  type Wallet,
} from '@rangebell/core';
import { compact, sumBy } from 'es-toolkit';

export function isScanning({ scanState }: Wallet): boolean {
  return scanState === 'pending' || scanState === 'scanning';
}

/** Includes archived positions, which the app does not listen to. */
export function countStoredPositions({ networkScans }: Wallet): number {
  return sumBy(Object.values(networkScans), scan => scan.positionCount);
}

function listNetworks(
  { networkScans }: Wallet,
  state: NetworkScan['state'],
): string {
  const networks = NETWORK_IDS.filter(
    network => networkScans[network]?.state === state,
  );
  return networks.length === NETWORK_IDS.length
    ? 'any network'
    : networks.map(network => NETWORKS[network].name).join(', ');
}

/** One sentence for each kind of failure in a failed scan. */
export function describeScanFailures(wallet: Wallet): string[] {
  const unreachableNetworks = listNetworks(wallet, 'unreachable');
  const incompleteNetworks = listNetworks(wallet, 'incomplete');
  const stoppedNetworks = listNetworks(wallet, 'too_many_positions');
  const missingCount = sumBy(Object.values(wallet.networkScans), scan =>
    scan.state === 'incomplete' ? scan.missingCount : 0,
  );
  const missingPositions =
    missingCount > 0 ? formatCount(missingCount, 'position') : 'Some positions';

  const messages = compact([
    unreachableNetworks && `Couldn't reach ${unreachableNetworks}`,
    incompleteNetworks &&
      `${missingPositions} on ${incompleteNetworks} could not be listed`,
    stoppedNetworks &&
      `Stopped on ${stoppedNetworks}: a wallet can have up to ${formatInteger(MAX_POSITIONS_PER_WALLET)} positions`,
  ]);
  return messages.length > 0 ? messages : ["The scan didn't finish"];
}
