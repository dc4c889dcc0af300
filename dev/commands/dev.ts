import { parseArgs } from 'node:util';
import { getDemoChainPort } from '../chains';
import { LOCAL_NETWORKS, startDemoChains } from '../stack/demoChains';
import { startDevApi } from '../stack/devApi';
import { startEmulators } from '../stack/emulators';
import { runJob } from '../stack/jobs';
import {
  assertPortsFree,
  assertProgramsInstalled,
} from '../stack/prerequisites';
import { startPreview } from '../stack/preview';
import { startSchedules } from '../stack/schedules';
import { APP_URL, PORTS } from '../stack/settings';
import { Teardown } from '../stack/teardown';
import { runCommand } from './runCommand';

async function startStack(teardown: Teardown): Promise<void> {
  const { manual, optimized } = parseArgs({
    options: {
      manual: { type: 'boolean', default: false },
      optimized: { type: 'boolean', default: false },
    },
  }).values;
  await assertProgramsInstalled();
  await assertPortsFree([
    ...Object.values(PORTS),
    ...LOCAL_NETWORKS.map(getDemoChainPort),
  ]);

  console.log('Starting the emulators, the local chains and the preview…');
  await Promise.all([
    startEmulators(teardown, { watch: !manual }),
    startDemoChains(teardown),
    startPreview(teardown, { optimized }),
  ]);
  // Started last, because the browser tests poll it for readiness.
  startDevApi(teardown);

  if (!manual) {
    await runJob('refreshPools');
    startSchedules(teardown);
  }
  console.log(`Rangebell is ready at ${APP_URL}`);
}

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

runCommand(async () => {
  const teardown = new Teardown();
  const stopSignal = waitForStopSignal();
  try {
    await Promise.race([startStack(teardown), stopSignal]);
    await stopSignal;
  } finally {
    await teardown.run();
  }
  process.exit(0);
});
