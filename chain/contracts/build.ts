import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileBatchReader } from './compileBatchReader';

writeFileSync(
  path.join(__dirname, 'BatchReader.json'),
  `${JSON.stringify({ bytecode: compileBatchReader() }, null, 2)}\n`,
);
