import { SECOND_MS } from '@rangebell/core';
import { randomInt, sample } from 'es-toolkit';
import { DEMO_POOLS } from '../chains';
import { connectDemoChain, LOCAL_NETWORKS } from './demoChains';
import { JOB_INTERVALS_MS, JOB_NAMES, runJob, type JobName } from './jobs';

const SWAP_INTERVAL_MS = 10 * SECOND_MS;
const MAX_SWAP_TICKS = 4;

async function swapInRandomPool(): Promise<void> {
  const { network, pool } = sample(DEMO_POOLS);
  if (LOCAL_NETWORKS.includes(network)) {
    const chain = connectDemoChain(network);
    const tickOffset = sample([-1, 1]) * randomInt(1, MAX_SWAP_TICKS + 1);
    await chain.swapToTick(pool, (await chain.getPoolTick(pool)) + tickOffset);
  }
}

/** An unreachable RPC_URL_* endpoint fails a job, which must not stop the stack. */
function runScheduledJob(name: JobName): Promise<void> {
  return runJob(name).catch((error: Error) => console.error(error.message));
}

/** Resolves after the first pool refresh and the first check. */
export async function startSchedules(): Promise<void> {
  await Promise.all([
    runScheduledJob('refreshPools'),
    runScheduledJob('checkPositions'),
  ]);
  for (const name of JOB_NAMES) {
    setInterval(() => runScheduledJob(name), JOB_INTERVALS_MS[name]);
  }
  setInterval(() => swapInRandomPool().catch(console.error), SWAP_INTERVAL_MS);
}
