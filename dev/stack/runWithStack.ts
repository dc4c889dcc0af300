import { getDemoChainPort } from '../chains';
import { LOCAL_NETWORKS, startDemoChains } from './demoChains';
import { startDevApi } from './devApi';
import { startEmulators } from './emulators';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';
import { startPreview, type BundleMode } from './preview';
import { PORTS } from './settings';
import { Teardown } from './teardown';

type StackOptions = {
  /** Rebuilds the functions when their source changes. */
  watch: boolean;
  bundleMode?: BundleMode;
};

async function startStack(
  teardown: Teardown,
  options: StackOptions,
): Promise<void> {
  await assertProgramsInstalled();
  await assertPortsFree([
    ...Object.values(PORTS),
    ...LOCAL_NETWORKS.map(getDemoChainPort),
  ]);

  console.log('Starting the emulators, the local chains and the preview…');
  await Promise.all([
    startEmulators(teardown, options),
    startDemoChains(teardown),
    startPreview(teardown, options),
  ]);
  // Started last, because the browser tests poll it for readiness.
  startDevApi(teardown);
}

export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

/** Starts the stack and runs action. Stops the stack when action settles or a stop signal arrives. */
export async function runWithStack(
  options: StackOptions,
  action: () => Promise<unknown>,
): Promise<void> {
  const teardown = new Teardown();
  try {
    await Promise.race([
      waitForStopSignal(),
      startStack(teardown, options).then(action),
    ]);
  } finally {
    await teardown.run();
  }
}
