import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import backendPackage from '../../backend/package.json';

/** Installed at deploy time. Everything else is inlined, which shortens cold starts. */
const EXTERNAL_PACKAGES = [
  '@parse/node-apn',
  'firebase-admin',
  'firebase-functions',
] as const;

export function getFunctionsBuildOptions(
  entryPoint: string,
  outputDirectory: string,
) {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    external: [...EXTERNAL_PACKAGES],
    bundle: true,
    platform: 'node',
    target: 'node20',
    metafile: true,
  } satisfies BuildOptions;
}

export async function writeFunctionsManifest(
  outputDirectory: string,
): Promise<void> {
  const manifest = {
    name: 'rangebell-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(backendPackage.dependencies, EXTERNAL_PACKAGES),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
