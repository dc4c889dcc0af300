import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import v4Package from '@uniswap/v4-periphery/package.json';
import solcPackage from 'solc/package.json';
import type { Abi, Hex } from 'viem';

export type Artifact = { abi: Abi; bytecode: Hex };

type CompiledContract = { abi: Abi; evm: { bytecode: { object: string } } };
type CompilerOutput = {
  errors?: { severity: string; formattedMessage: string }[];
  contracts: Record<string, Record<string, CompiledContract>>;
};

const SOURCE_DIRECTORY = path.join(__dirname, '../contracts');
const CACHE_DIRECTORY = path.join(__dirname, '../../../.cache/contracts');

function createCompilerInput(): string {
  const fileNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.sol'))
    .sort();
  const sources = fileNames.map(fileName => [
    fileName,
    { content: fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8') },
  ]);
  const outputs = fileNames.map(fileName => [
    fileName,
    { '*': ['abi', 'evm.bytecode.object'] },
  ]);
  return JSON.stringify({
    language: 'Solidity',
    sources: Object.fromEntries(sources),
    settings: {
      evmVersion: 'cancun',
      optimizer: { enabled: true },
      outputSelection: Object.fromEntries(outputs),
      remappings: [
        'v4-core/=@uniswap/v4-periphery/lib/v4-core/',
        'openzeppelin/=@uniswap/v4-periphery/lib/v4-core/lib/openzeppelin-contracts/contracts/',
      ],
    },
  });
}

function readImport(importPath: string) {
  return { contents: fs.readFileSync(require.resolve(importPath), 'utf8') };
}

function runCompiler(input: string): Record<string, Artifact> {
  // Loading solc takes a second, which a cache hit must not pay.
  const solc = require('solc');
  const output: CompilerOutput = JSON.parse(
    solc.compile(input, { import: readImport }),
  );
  const errors = output.errors?.filter(({ severity }) => severity === 'error');
  if (errors?.length) {
    throw new Error(errors.map(error => error.formattedMessage).join('\n'));
  }
  return Object.fromEntries(
    Object.values(output.contracts)
      .flatMap(contracts => Object.entries(contracts))
      .map(([name, { abi, evm }]) => [
        name,
        { abi, bytecode: `0x${evm.bytecode.object}` },
      ]),
  );
}

/** Compiles the contracts directory, or returns the cached artifacts of identical sources. */
export function compileDoubles(): Record<string, Artifact> {
  const input = createCompilerInput();
  const hash = createHash('sha256')
    .update(`${solcPackage.version} ${v4Package.version} ${input}`)
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${hash}.json`);
  if (!fs.existsSync(cachePath)) {
    // The rename is atomic, so a concurrent process never reads a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
    fs.writeFileSync(temporaryPath, JSON.stringify(runCompiler(input)));
    fs.renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
}
