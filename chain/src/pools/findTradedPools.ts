import type { Address, BlockRange, Hex, PoolRef } from '@rangebell/core';
import { compact, orderBy } from 'es-toolkit';
import { defineView, field } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';
import { withSnapshot } from '../batch/withSnapshot';
import { createAdapter } from '../protocols/createAdapter';
import { isAerodrome } from '../protocols/deployments';
import { V3_FORKS } from '../protocols/v3Views';
import { readLogPages } from '../rpc/readLogPages';
import type { RpcClient } from '../rpc/RpcClient';
import {
  listFactoryDeployments,
  listSingletonDeployments,
} from './poolDeployments';
import {
  getSwapPoolAddress,
  POOL_SWAP_TOPICS,
  SINGLETON_SWAP_TOPICS,
} from './swapLogs';

const SAMPLE_LOG_COUNT = 20_000;
const SAMPLE_PAGE_BLOCK_COUNT = 500;
const MAX_CANDIDATE_COUNT = 1000;

const FACTORY = defineView('factory()', { factory: field.address(0) });

/** Anyone can emit a Swap event, so a candidate is not yet known to be a pool. */
type Candidate = { emitter: Address; poolAddress: Hex; swapCount: number };

/** Returns the most active candidates among the newest logs of range. */
async function sampleCandidates(
  client: RpcClient,
  range: BlockRange,
  signal?: AbortSignal,
): Promise<Candidate[]> {
  const pages = readLogPages(client, {
    ...range,
    topics: [[...POOL_SWAP_TOPICS, ...SINGLETON_SWAP_TOPICS]],
    order: 'newestFirst',
    maxPageBlockCount: SAMPLE_PAGE_BLOCK_COUNT,
    signal,
  });
  const candidates = new Map<string, Candidate>();
  let logCount = 0;
  for await (const { logs } of pages) {
    for (const log of logs) {
      const poolAddress = getSwapPoolAddress(log);
      const key = `${log.address}-${poolAddress}`;
      const swapCount = (candidates.get(key)?.swapCount ?? 0) + 1;
      candidates.set(key, { emitter: log.address, poolAddress, swapCount });
    }
    logCount += logs.length;
    if (logCount >= SAMPLE_LOG_COUNT) {
      break;
    }
  }
  return orderBy([...candidates.values()], ['swapCount'], ['desc']).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
}

/** Asks the factory that poolAddress claims whether it created that pool. */
async function confirmWithFactory(
  snapshot: Snapshot,
  poolAddress: Address,
): Promise<PoolRef | null> {
  const claim = await snapshot.read(FACTORY, poolAddress);
  const deployment = listFactoryDeployments(snapshot.network).find(
    ({ factory }) => factory === claim?.factory,
  );
  const state =
    deployment &&
    (await createAdapter(snapshot, deployment).readPoolState(poolAddress));
  if (!state) {
    return null;
  }
  const registered = await snapshot.read(
    V3_FORKS[deployment.protocol].getPool,
    deployment.factory,
    state.token0,
    state.token1,
    isAerodrome(deployment) ? state.tickSpacing : state.feePips,
  );
  return registered?.poolAddress === poolAddress
    ? { managerAddress: deployment.positionManager, poolAddress }
    : null;
}

async function confirmCandidate(
  snapshot: Snapshot,
  { emitter, poolAddress }: Candidate,
): Promise<PoolRef | null> {
  const singleton = listSingletonDeployments(snapshot.network).find(
    ({ poolManager }) => poolManager === emitter,
  );
  return singleton
    ? { managerAddress: singleton.positionManager, poolAddress }
    : confirmWithFactory(snapshot, emitter);
}

export async function findTradedPools(
  client: RpcClient,
  range: BlockRange,
  signal?: AbortSignal,
): Promise<PoolRef[]> {
  const candidates = await sampleCandidates(client, range, signal);
  const pools = await withSnapshot(client, signal, snapshot =>
    Promise.all(
      candidates.map(candidate => confirmCandidate(snapshot, candidate)),
    ),
  );
  return compact(pools);
}
