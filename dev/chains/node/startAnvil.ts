import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/**
 * Replaces the shell with its arguments, beside a watchdog that ends them when
 * stdin closes. The pipe closes however the parent exits, even on SIGKILL.
 */
const RUN_UNTIL_STDIN_CLOSES =
  'exec 3<&0; (read _ <&3; kill $$) >/dev/null 2>&1 & exec "$@"';

const LISTENING_PATTERN = /^Listening on (\S+)/;

export type AnvilProcess = { url: string; stop(): Promise<void> };

/** Bypasses the npm wrapper, which would put a second process between anvil and the watchdog. */
function getAnvilPath(): string {
  const architecture = process.arch === 'x64' ? 'amd64' : process.arch;
  return require.resolve(
    `@foundry-rs/anvil-${process.platform}-${architecture}/bin/anvil`,
  );
}

export async function startAnvil(flags: string[]): Promise<AnvilProcess> {
  const child = spawn('sh', [
    '-c',
    RUN_UNTIL_STDIN_CLOSES,
    'sh',
    getAnvilPath(),
    ...flags,
  ]);
  const exited = once(child, 'exit');
  const errorOutput = text(child.stderr);
  const listening = new Promise<string>(resolve => {
    createInterface(child.stdout).on('line', line => {
      const host = LISTENING_PATTERN.exec(line)?.[1];
      if (host) {
        resolve(`http://${host}`);
      }
    });
  });

  const url = await Promise.race([listening, exited.then(() => null)]);
  if (url === null) {
    throw new Error(`anvil exited at startup: ${(await errorOutput).trim()}`);
  }
  return {
    url,
    async stop() {
      child.stdin.destroy();
      await exited;
    },
  };
}
