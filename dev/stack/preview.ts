import { resolveFromRoot } from '../paths';
import { DEV_API_URL, HOST, PORTS } from './settings';
import type { Teardown } from './teardown';

const configFile = resolveFromRoot('dev/browser/vite.config.mts');
const SERVER_OPTIONS = {
  host: HOST,
  port: PORTS.app,
  strictPort: true,
  proxy: { '/dev/': DEV_API_URL },
};

/** Serves the app from source with hot reloading, or as a minified build for benchmarks. */
export async function startPreview(
  teardown: Teardown,
  options: { optimized: boolean },
): Promise<void> {
  const vite = await import('vite');
  if (options.optimized) {
    await vite.build({ configFile });
    const server = await vite.preview({ configFile, preview: SERVER_OPTIONS });
    teardown.add(() => server.close());
    return;
  }
  const server = await vite.createServer({
    configFile,
    server: SERVER_OPTIONS,
  });
  teardown.add(() => server.close());
  await server.listen();
}
