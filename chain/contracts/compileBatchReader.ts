import { readFileSync } from 'node:fs';
import path from 'node:path';
import solc from 'solc';

const SOURCE_NAME = 'BatchReader.sol';

/** Returns the creation code of BatchReader.sol. */
export function compileBatchReader(): string {
  const content = readFileSync(path.join(__dirname, SOURCE_NAME), 'utf8');
  const input = {
    language: 'Solidity',
    sources: { [SOURCE_NAME]: { content } },
    settings: {
      // No opcode that any supported network lacks.
      evmVersion: 'paris',
      optimizer: { enabled: true },
      viaIR: true,
      metadata: { appendCBOR: false },
      outputSelection: { '*': { '*': ['evm.bytecode.object'] } },
    },
  };
  const { contracts, errors } = JSON.parse(solc.compile(JSON.stringify(input)));
  if (!contracts) {
    throw new Error(`solc failed: ${JSON.stringify(errors, null, 2)}`);
  }
  return `0x${contracts[SOURCE_NAME].BatchReader.evm.bytecode.object}`;
}
