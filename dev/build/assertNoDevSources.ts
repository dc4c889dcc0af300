import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

const DEV_SOURCE_PATTERN = /^(dev|test|bench)\//;

export function assertNoDevSources(
  bundleName: string,
  sourcePaths: string[],
): void {
  const devSources = sourcePaths
    .map(sourcePath => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter(sourcePath => DEV_SOURCE_PATTERN.test(sourcePath));
  if (devSources.length > 0) {
    throw new Error(
      `${bundleName} contains development sources: ${devSources.join(', ')}`,
    );
  }
}
