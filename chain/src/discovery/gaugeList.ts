import {
  addressSchema,
  NETWORKS,
  type Address,
  type AerodromeDeployment,
  type NetworkId,
} from '@rangebell/core';
import {
  compact,
  isEqual,
  isNotNil,
  partition,
  range,
  takeWhile,
  union,
} from 'es-toolkit';
import { zeroAddress } from 'viem';
import { z } from 'zod';
import type { Snapshot } from '../batch/Snapshot';
import { isAerodrome } from '../protocols/deployments';
import type { ReadContext } from '../ReadContext';
import { AERODROME_FACTORY, AERODROME_POOL } from '../staking/aerodromeViews';
import type { Registry } from './registries';

/** Most gauges follow their pool closely, so every update asks these pools again. Older ones wait for a rebuild. */
const MAX_PENDING_POOL_COUNT = 50;

const factoryGaugesSchema = z.object({
  managerAddress: addressSchema,
  poolCount: z.int(),
  gauges: z.array(addressSchema),
  /** The newest pools without a gauge. */
  pendingPools: z.array(addressSchema),
});
type FactoryGauges = z.output<typeof factoryGaugesSchema>;

/** No contract maps a wallet to its gauges, so all wallets share one list of a network's gauges. */
const gaugeListSchema = z.object({
  rebuildBlockNumber: z.int(),
  factories: z.array(factoryGaugesSchema),
});
type GaugeList = z.output<typeof gaugeListSchema>;

const EMPTY_LIST: GaugeList = { rebuildBlockNumber: 0, factories: [] };

function getCacheKey(network: NetworkId): string {
  return `gauges-${network}`;
}

export function getGauges(list: GaugeList): Registry[] {
  return list.factories.flatMap(({ managerAddress, gauges }) =>
    gauges.map(stakingAddress => ({
      managerAddress,
      stakingAddress,
      kind: 'gauge',
    })),
  );
}

export async function loadGaugeList({
  snapshot,
  cache,
}: ReadContext): Promise<GaugeList> {
  if (!NETWORKS[snapshot.network].deployments.some(isAerodrome)) {
    return EMPTY_LIST;
  }
  const list = await cache.get(getCacheKey(snapshot.network), gaugeListSchema);
  return list ?? EMPTY_LIST;
}

async function readNewPools(
  snapshot: Snapshot,
  factory: Address,
  knownCount: number,
): Promise<Address[]> {
  const length = await snapshot.read(AERODROME_FACTORY.allPoolsLength, factory);
  const results = await Promise.all(
    range(knownCount, length?.count ?? 0).map(index =>
      snapshot.read(AERODROME_FACTORY.allPools, factory, index),
    ),
  );
  // Stops at a failed read, so that the next update resumes there.
  return compact(takeWhile(results, isNotNil)).map(({ pool }) => pool);
}

function readPoolGauges(snapshot: Snapshot, pools: Address[]) {
  return Promise.all(
    pools.map(async pool => {
      const result = await snapshot.read(AERODROME_POOL.gauge, pool);
      return { pool, gauge: result?.gauge ?? zeroAddress };
    }),
  );
}

async function updateFactoryGauges(
  snapshot: Snapshot,
  { positionManager, factory }: AerodromeDeployment,
  list: GaugeList,
): Promise<FactoryGauges> {
  const {
    poolCount = 0,
    gauges = [],
    pendingPools = [],
  } = list.factories.find(entry => entry.managerAddress === positionManager) ??
  {};
  const [pendingEntries, newEntries] = await Promise.all([
    readPoolGauges(snapshot, pendingPools),
    readNewPools(snapshot, factory, poolCount).then(pools =>
      readPoolGauges(snapshot, pools),
    ),
  ]);
  const [withGauge, withoutGauge] = partition(
    [...pendingEntries, ...newEntries],
    ({ gauge }) => gauge !== zeroAddress,
  );
  return {
    managerAddress: positionManager,
    poolCount: poolCount + newEntries.length,
    gauges: union(
      gauges,
      withGauge.map(({ gauge }) => gauge),
    ),
    pendingPools: withoutGauge
      .slice(-MAX_PENDING_POOL_COUNT)
      .map(({ pool }) => pool),
  };
}

/** A pool's gauge never changes, so known gauges stay even if the factory does not answer. */
function resetPoolCursors(list: GaugeList, blockNumber: number): GaugeList {
  return {
    rebuildBlockNumber: blockNumber,
    factories: list.factories.map(entry => ({
      ...entry,
      poolCount: 0,
      pendingPools: [],
    })),
  };
}

/** Adds the gauges of new and pending pools. Asks every pool again when the last rebuild precedes minRebuildBlockNumber. */
export async function updateGaugeList(
  { snapshot, cache }: ReadContext,
  storedList: GaugeList,
  minRebuildBlockNumber: number,
): Promise<GaugeList> {
  const baseList =
    storedList.rebuildBlockNumber < minRebuildBlockNumber
      ? resetPoolCursors(storedList, snapshot.blockNumber)
      : storedList;
  const factories = await Promise.all(
    NETWORKS[snapshot.network].deployments
      .filter(isAerodrome)
      .map(deployment => updateFactoryGauges(snapshot, deployment, baseList)),
  );
  const list = { ...baseList, factories };
  if (factories.length > 0 && !isEqual(list, storedList)) {
    await cache.set(getCacheKey(snapshot.network), list);
  }
  return list;
}
