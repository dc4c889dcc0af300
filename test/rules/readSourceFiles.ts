import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** The shipped files that may use Firestore. */
export function readSourceFiles(): { path: string; text: string }[] {
  return ['backend/src', 'mobile/src/api']
    .flatMap(directory =>
      readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true }).map(
        name => `${directory}/${name}`,
      ),
    )
    .filter(path => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map(path => ({
      path,
      text: readFileSync(join(ROOT_DIRECTORY, path), 'utf8'),
    }));
}
