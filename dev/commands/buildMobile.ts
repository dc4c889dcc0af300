import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { assertNoDevSources } from '../build/assertNoDevSources';
import { resolveFromRoot } from '../paths';
import { runCommand } from './runCommand';

const BUNDLE_PATH = resolveFromRoot('mobile/dist/main.jsbundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const HERMESC_PATH = resolveFromRoot(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const EXEC_OPTIONS: ExecFileSyncOptions = {
  cwd: resolveFromRoot('mobile'),
  stdio: 'inherit',
};

runCommand(async () => {
  await mkdir(resolveFromRoot('mobile/dist'), { recursive: true });
  execFileSync(
    'react-native',
    [
      'bundle',
      '--platform=ios',
      '--dev=false',
      '--entry-file=index.js',
      '--assets-dest=dist',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
    ],
    EXEC_OPTIONS,
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(SOURCE_MAP_PATH, 'utf8'),
  );
  assertNoDevSources('mobile/dist/main.jsbundle', sourceMap.sources);

  // Hermes rejects some syntax that Metro passes through.
  execFileSync(
    HERMESC_PATH,
    ['-w', '-emit-binary', '-out=dist/main.hbc', BUNDLE_PATH],
    EXEC_OPTIONS,
  );
  console.log('Built mobile/dist/main.jsbundle');
});
