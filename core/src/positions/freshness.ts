import type { NetworkCheck, Position, Wallet } from '../documents';
import { MINUTE_MS } from '../durations';
import { NETWORK_IDS, type NetworkId } from '../networks';

/** Three periods of the scheduled check. */
export const STALE_AFTER_MS = 15 * MINUTE_MS;

export function isStale(time: number, now: number): boolean {
  return now - time > STALE_AFTER_MS;
}

/** An archived position is never read again, so its figures do not age. */
export function hasStaleFigures(position: Position, now: number): boolean {
  return (
    !position.archived && (position.stale || isStale(position.updatedAt, now))
  );
}

/** Returns 0 for a network that was never checked. */
export function getNetworkCheckedAt(
  network: NetworkId,
  checks: readonly NetworkCheck[],
): number {
  const check = checks.find(candidate => candidate.network === network);
  // A node that stopped syncing still answers, so a check is no newer than its block.
  return check ? Math.min(check.checkedAt, check.blockTime) : 0;
}

/** A network's check says nothing about a wallet that it skipped or could not read. */
function isMissedByCheck(wallet: Wallet, network: NetworkId): boolean {
  const scan = wallet.networkScans[network];
  return wallet.throttled || (scan !== undefined && scan.state !== 'done');
}

/** Checks rewrite no unchanged position, so a status can be newer than its figures. */
export function getStatusCheckedAt(
  position: Pick<Position, 'network' | 'updatedAt' | 'stale'>,
  checks: readonly NetworkCheck[],
  wallet?: Wallet,
): number {
  return position.stale || (wallet && isMissedByCheck(wallet, position.network))
    ? position.updatedAt
    : Math.max(
        position.updatedAt,
        getNetworkCheckedAt(position.network, checks),
      );
}

/** Returns the networks that a wallet's last scan could not reach, or whose check is overdue. */
export function getUnreachableNetworks(
  wallets: readonly Wallet[],
  checks: readonly NetworkCheck[],
  now: number,
): NetworkId[] {
  // A network is not checked until there is a wallet to check.
  const isCheckExpected = wallets.some(wallet =>
    isStale(wallet.createdAt, now),
  );
  return NETWORK_IDS.filter(
    network =>
      wallets.some(
        wallet => wallet.networkScans[network]?.state === 'unreachable',
      ) ||
      (isCheckExpected && isStale(getNetworkCheckedAt(network, checks), now)),
  );
}
