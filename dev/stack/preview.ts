import { resolveFromRoot } from '../paths';
import { DEV_API_URL, HOST, PORTS } from './settings';
import type { Teardown } from './teardown';

export const BUNDLE_MODES = ['development', 'production'] as const;
export type BundleMode = (typeof BUNDLE_MODES)[number];

const configFile = resolveFromRoot('dev/browser/vite.config.mts');
const SERVER_OPTIONS = {
  host: HOST,
  port: PORTS.app,
  strictPort: true,
  proxy: { '/dev/': DEV_API_URL },
};

/** Serves the app from source with hot reloading, or as a bundle, which loads faster. */
export async function startPreview(
  teardown: Teardown,
  { bundleMode }: { bundleMode?: BundleMode },
): Promise<void> {
  const vite = await import('vite');
  if (bundleMode) {
    // Selects React's development or production build.
    process.env.NODE_ENV = bundleMode;
    await vite.build({ configFile, mode: bundleMode, logLevel: 'error' });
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
