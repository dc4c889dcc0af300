import { CHECK_PERIOD_MS, HOUR_MS, type Address } from '@rangebell/core';
import {
  chunk,
  differenceBy,
  groupBy,
  intersectionBy,
  union,
} from 'es-toolkit';
import type { ReadContext } from '../ReadContext';
import { estimateBlockCount } from '../rpc/estimateBlockCount';
import { getGauges, loadGaugeList, updateGaugeList } from './gaugeList';
import { readRecentDeposits } from './readRecentDeposits';
import type { Registry } from './registries';

const MAX_GAUGE_LIST_AGE_MS = HOUR_MS;
/** Wallet and gauge pairs that one check sweeps: five eth_calls. */
const MAX_SWEEP_PAIR_COUNT = 12_000;

function getStakingAddress(item: { stakingAddress: Address | null }) {
  return item.stakingAddress;
}

/** Successive checks get successive slices. */
function selectSweepSlice(
  gauges: Registry[],
  ownerCount: number,
  time: number,
): Registry[] {
  const slices = chunk(
    gauges,
    Math.ceil(MAX_SWEEP_PAIR_COUNT / Math.max(ownerCount, 1)),
  );
  return slices[Math.round(time / CHECK_PERIOD_MS) % slices.length] ?? [];
}

/**
 * Minting and staking between two checks changes no balance. Returns the gauges
 * in which each owner may have such a position: those of its recent deposits,
 * and a rotating slice of all gauges in case a log was missed.
 */
export async function selectGaugesToCheck(
  context: ReadContext,
  owners: Address[],
): Promise<(owner: Address) => Registry[]> {
  const { network, blockNumber } = context.snapshot;
  const [storedList, allDeposits] = await Promise.all([
    loadGaugeList(context),
    readRecentDeposits(context),
  ]);
  const ownerSet = new Set(owners);
  const deposits = allDeposits.filter(deposit => ownerSet.has(deposit.owner));

  // A deposit at an unlisted address may be the first in an old pool's new gauge.
  const unlistedDeposits = differenceBy(
    deposits,
    getGauges(storedList),
    getStakingAddress,
  );
  const minRebuildBlockNumber = Math.max(
    blockNumber - estimateBlockCount(network, MAX_GAUGE_LIST_AGE_MS),
    ...unlistedDeposits.map(deposit => deposit.blockNumber),
  );
  const gauges = getGauges(
    await updateGaugeList(context, storedList, minRebuildBlockNumber),
  );

  const sweepSlice = selectSweepSlice(
    gauges,
    owners.length,
    context.block.time,
  );
  const depositsByOwner = groupBy(deposits, deposit => deposit.owner);
  return owner => {
    const ownDeposits = depositsByOwner[owner];
    return ownDeposits
      ? union(
          intersectionBy(gauges, ownDeposits, getStakingAddress),
          sweepSlice,
        )
      : sweepSlice;
  };
}
