import { readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../../mobile');
export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');

export function readIosFile(relativePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}
