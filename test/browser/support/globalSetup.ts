import { runJob } from '../../../dev/stack/jobs';

/** Fills Discover and the token prices, as the first start of the dev stack does. */
export default async function setUpStack() {
  await runJob('refreshPools');
}
