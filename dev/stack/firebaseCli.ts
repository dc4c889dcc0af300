import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { getDemoChainEnvironment } from './demoChains';
import { PROJECT_ID } from './settings';
import type { Teardown } from './teardown';

/** Disables update checks and the Admin SDK's metadata server lookup. */
const OFFLINE_ENVIRONMENT = {
  CI: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const ROUTINE_LINE_PATTERN =
  /Beginning execution|Finished "|request verification passed/;

/** Resolves with the startup log once the emulators are ready, then prints the functions' logs. */
export function startFirebaseCli(
  teardown: Teardown,
  projectDirectory: string,
): Promise<string> {
  const cli = spawn('firebase', ['emulators:start', '--project', PROJECT_ID], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      ...getDemoChainEnvironment(),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(cli, 'exit');
  teardown.add(() => {
    cli.kill();
    return exitEvent;
  });

  const startupLines: string[] = [];
  const lines = createInterface({ input: cli.stdout });
  return new Promise((resolve, reject) => {
    let isReady = false;
    lines.on('line', line => {
      if (line.includes('Issues? Report them')) {
        isReady = true;
        resolve(startupLines.join('\n'));
      } else if (!isReady) {
        startupLines.push(line);
      } else if (line.trim() && !ROUTINE_LINE_PATTERN.test(line)) {
        console.log(line);
      }
    });
    lines.on('close', () =>
      reject(
        new Error(
          `The Firebase emulators did not start:\n${startupLines.join('\n')}`,
        ),
      ),
    );
  });
}
