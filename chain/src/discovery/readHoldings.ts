import { HOUR_MS, type Address } from '@rangebell/core';
import { differenceBy, zip } from 'es-toolkit';
import type { ReadContext } from '../ReadContext';
import { estimateBlockCount } from '../rpc/estimateBlockCount';
import { getGauges, loadGaugeList, updateGaugeList } from './gaugeList';
import {
  createCountCall,
  getFixedRegistries,
  toPositionCount,
  type Registry,
} from './registries';

/** Checks rebuild the list sooner, so a user waits for a rebuild only when no check has run. */
const MAX_GAUGE_LIST_AGE_MS = 2 * HOUR_MS;

/** positionCount is null when the registry did not answer. */
export type Holding = Registry & { positionCount: number | null };

async function countPositions(
  { snapshot }: ReadContext,
  registries: Registry[],
  owner: Address,
): Promise<Holding[]> {
  const results = await snapshot.callAll(
    registries.map(registry => createCountCall(registry, owner)),
  );
  return zip(registries, results.map(toPositionCount))
    .filter(([, positionCount]) => positionCount !== 0)
    .map(([registry, positionCount]) => ({ ...registry, positionCount }));
}

/** Asks every manager, MasterChef and gauge how many positions owner has there, and omits the zeros. */
export async function readHoldings(
  context: ReadContext,
  owner: Address,
): Promise<Holding[]> {
  const { network, blockNumber } = context.snapshot;
  const storedList = await loadGaugeList(context);
  const storedGauges = getGauges(storedList);

  // The list rarely grows, so counting and updating share a round trip.
  const [holdings, updatedList] = await Promise.all([
    countPositions(
      context,
      [...getFixedRegistries(network), ...storedGauges],
      owner,
    ),
    updateGaugeList(
      context,
      storedList,
      blockNumber - estimateBlockCount(network, MAX_GAUGE_LIST_AGE_MS),
    ),
  ]);
  const newGauges = differenceBy(
    getGauges(updatedList),
    storedGauges,
    gauge => gauge.stakingAddress,
  );
  return [...holdings, ...(await countPositions(context, newGauges, owner))];
}
