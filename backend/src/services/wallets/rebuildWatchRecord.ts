import {
  getRangeZone,
  NETWORK_IDS,
  type NetworkId,
  type Wallet,
} from '@rangebell/core';
import { maxBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { NetworkWatch, WatchEntry } from '../../db/networkWatch';
import { readWalletPositions, type StoredPosition } from '../../db/positions';
import { getUserRef } from '../../db/users';
import {
  getWalletCreateTime,
  getWalletRef,
  type WalletKey,
} from '../../db/wallets';
import { getPageCount } from '../../db/watchPages';
import {
  getWatchRecordRef,
  writeWatchRecord,
  type WatchRecord,
} from '../../db/watchRecords';
import { createEmptyRecord } from './createEmptyRecord';

const pausedMsSchema = z.number().catch(0);

function rebuildEntry(
  position: StoredPosition,
  nearEdgePercent: number | null,
): WatchEntry {
  const range = {
    tickLower: position.tickLower,
    tickUpper: position.tickUpper,
    liquidity: BigInt(position.liquidity),
  };
  return {
    managerAddress: position.managerAddress,
    positionKey: position.positionKey,
    poolAddress: position.poolAddress,
    ...range,
    // The document does not name the staking contract. The next read finds it.
    stakingAddress: null,
    zone: getRangeZone(range, position.currentTick, nearEdgePercent, null),
    archived: position.archived,
    stale: position.stale,
    burnedAt: position.burnedAt,
    rebalanceCandidateAt: null,
  };
}

function rebuildNetworkWatch(
  wallet: Wallet,
  network: NetworkId,
  allPositions: StoredPosition[],
  nearEdgePercent: number | null,
): NetworkWatch {
  const positions = allPositions.filter(
    position => position.network === network,
  );
  return {
    entries: positions.map(position => rebuildEntry(position, nearEdgePercent)),
    blockNumber:
      maxBy(positions, position => position.blockNumber)?.blockNumber ?? 0,
    scan: null,
    hasFullScan: wallet.networkScans[network]?.state === 'done',
  };
}

/**
 * Replaces a malformed record with one derived from the position documents, so that the next sync
 * still alerts on what changed in the meantime. Every network's scan becomes outstanding.
 * Returns null if the record belongs to a deleted wallet.
 */
export function rebuildWatchRecord(
  db: Firestore,
  key: WalletKey,
): Promise<WatchRecord | null> {
  return db.runTransaction(async transaction => {
    const [walletSnapshot, malformedRecord, user, positions] =
      await Promise.all([
        transaction.get(getWalletRef(db, key)),
        transaction.get(getWatchRecordRef(db, key)),
        transaction.get(getUserRef(db, key.userId)),
        readWalletPositions(db, transaction, key),
      ]);
    const wallet = walletSnapshot.data();
    const walletCreateTime = getWalletCreateTime(walletSnapshot);
    if (!wallet || !walletCreateTime || wallet.scanState === 'pending') {
      return null;
    }
    const nearEdgePercent = user.get('nearEdgePercent') ?? null;
    return writeWatchRecord(db, transaction, {
      ...createEmptyRecord(key, {
        walletCreateTime,
        schedule: wallet.throttled ? 'throttled' : 'regular',
        nearEdgePercent,
      }),
      pausedMs: pausedMsSchema.parse(malformedRecord.get('pausedMs')),
      pageCount: getPageCount(malformedRecord),
      networks: Object.fromEntries(
        NETWORK_IDS.map(network => [
          network,
          rebuildNetworkWatch(wallet, network, positions, nearEdgePercent),
        ]),
      ),
    });
  });
}
