import { build } from 'esbuild';
import { assertNoDevSources } from '../build/assertNoDevSources';
import {
  getFunctionsBuildOptions,
  writeFunctionsManifest,
} from '../build/functionsBundle';
import { resolveFromRoot } from '../paths';
import { runCommand } from './runCommand';

runCommand(async () => {
  const outputDirectory = resolveFromRoot('backend/dist');
  const { metafile } = await build(
    getFunctionsBuildOptions(
      resolveFromRoot('backend/index.ts'),
      outputDirectory,
    ),
  );
  assertNoDevSources('backend/dist', Object.keys(metafile.inputs));
  await writeFunctionsManifest(outputDirectory);
  console.log('Built backend/dist');
});
