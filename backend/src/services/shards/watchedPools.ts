import {
  getSafeTickBand,
  type Address,
  type NetworkId,
  type PoolTicks,
} from '@rangebell/core';
import { groupBy, isEqual, uniq, uniqBy } from 'es-toolkit';
import { getNetworkWatch, type WatchRecord } from '../../db/watchRecords';
import type { WatchedPool } from '../../db/watchShards';

/** Bounds the shard document. A wallet's further pools wait for the full check. */
const MAX_POOLS_PER_WALLET = 1000;

type SafeBand = WatchedPool['bands'][number];

function intersectBands(first: SafeBand, second: SafeBand): SafeBand {
  return {
    owner: first.owner,
    tickLower: Math.max(first.tickLower, second.tickLower),
    tickUpper: Math.min(first.tickUpper, second.tickUpper),
  };
}

/** Leaves one element per pool, and one band per pool and owner. */
export function mergePools(pools: WatchedPool[]): WatchedPool[] {
  const duplicatesByAddress = groupBy(pools, pool => pool.poolAddress);
  return uniqBy(pools, pool => pool.poolAddress).map(pool => {
    const duplicates = duplicatesByAddress[pool.poolAddress] ?? [];
    const bandsByOwner = groupBy(
      duplicates.flatMap(duplicate => duplicate.bands),
      band => band.owner,
    );
    return {
      ...pool,
      bands: Object.values(bandsByOwner).map(bands =>
        bands.reduce(intersectBands),
      ),
    };
  });
}

function listWalletPools(
  record: WatchRecord,
  network: NetworkId,
): WatchedPool[] {
  const pools = getNetworkWatch(record, network)
    .entries.filter(entry => entry.zone !== 'closed')
    .map(entry => {
      const band = getSafeTickBand(entry, entry.zone, record.nearEdgePercent);
      return {
        managerAddress: entry.managerAddress,
        poolAddress: entry.poolAddress,
        bands: band ? [{ owner: record.address, ...band }] : [],
      };
    });
  return mergePools(pools).slice(0, MAX_POOLS_PER_WALLET);
}

export function buildWatchedPools(
  records: WatchRecord[],
  network: NetworkId,
): WatchedPool[] {
  return mergePools(
    records.flatMap(record => listWalletPools(record, network)),
  );
}

/** Whether `current` has a pool or a narrower band that the watch of `previous` would miss. */
export function hasNewBands(
  previous: WatchRecord,
  current: WatchRecord,
  network: NetworkId,
): boolean {
  return !isEqual(
    buildWatchedPools([previous, current], network),
    buildWatchedPools([previous], network),
  );
}

export function replaceOwnerBands(
  pools: WatchedPool[],
  owners: Address[],
  replacements: WatchedPool[],
): WatchedPool[] {
  const remaining = pools.map(pool => ({
    ...pool,
    bands: pool.bands.filter(band => !owners.includes(band.owner)),
  }));
  return mergePools([...remaining, ...replacements]);
}

export function findOwnersOutsideBands(
  pools: WatchedPool[],
  tickByPoolAddress: PoolTicks['tickByPoolAddress'],
): Address[] {
  const crossedBands = pools.flatMap(({ poolAddress, bands }) => {
    const tick = tickByPoolAddress.get(poolAddress);
    return tick === undefined
      ? []
      : bands.filter(band => tick < band.tickLower || tick >= band.tickUpper);
  });
  return uniq(crossedBands.map(band => band.owner));
}
