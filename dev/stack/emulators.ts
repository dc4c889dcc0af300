import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as esbuild from 'esbuild';
import {
  getFunctionsBuildOptions,
  writeFunctionsManifest,
} from '../build/functionsBundle';
import { resolveFromRoot } from '../paths';
import { startFirebaseCli } from './firebaseCli';
import { FUNCTIONS_URL, HOST, PORTS } from './settings';
import type { Teardown } from './teardown';

const FIREBASE_CONFIG = {
  firestore: { rules: 'firestore.rules' },
  functions: { source: 'functions' },
  emulators: {
    auth: { host: HOST, port: PORTS.auth },
    firestore: { host: HOST, port: PORTS.firestore },
    functions: { host: HOST, port: PORTS.functions },
    tasks: { host: HOST, port: PORTS.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  },
};

/** A firebase.json cannot name files above itself, so the dev entry gets its own project directory. */
async function createProjectDirectory(teardown: Teardown): Promise<string> {
  await mkdir(resolveFromRoot('.cache'), { recursive: true });
  const directory = await mkdtemp(resolveFromRoot('.cache/emulators-'));
  teardown.add(() => rm(directory, { recursive: true }));
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(FIREBASE_CONFIG),
  );
  await symlink(
    resolveFromRoot('firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  return directory;
}

export async function startEmulators(
  teardown: Teardown,
  options: { watch: boolean },
): Promise<void> {
  const projectDirectory = await createProjectDirectory(teardown);
  const functionsDirectory = path.join(projectDirectory, 'functions');

  const bundler = await esbuild.context(
    getFunctionsBuildOptions(
      resolveFromRoot('dev/functions/index.ts'),
      functionsDirectory,
    ),
  );
  await bundler.rebuild();
  await writeFunctionsManifest(functionsDirectory);
  if (options.watch) {
    await bundler.watch();
  }

  const startupLog = await startFirebaseCli(teardown, projectDirectory);

  // The emulator reports ready even when the bundle throws while loading.
  const response = await fetch(`${FUNCTIONS_URL}/runJob`, {
    method: 'OPTIONS',
  });
  if (!response.ok) {
    throw new Error(`The functions did not load:\n${startupLog}`);
  }
}
