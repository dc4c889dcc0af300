import fs from 'node:fs';
import path from 'node:path';
import { invariant, memoize, once } from 'es-toolkit';
import { multicall3Abi } from 'viem';
import { compileDoubles, type Artifact } from './compileDoubles';

function readPackageJson(filePath: string) {
  return JSON.parse(fs.readFileSync(require.resolve(filePath), 'utf8'));
}

function readHardhatArtifact(packageName: string, name: string): Artifact {
  return readPackageJson(
    `${packageName}/artifacts/contracts/${name}.sol/${name}.json`,
  );
}

function readV4Artifact(name: string, fileName = name): Artifact {
  const { abi, bytecode } = readPackageJson(
    `@uniswap/v4-periphery/foundry-out/${name}.sol/${fileName}.json`,
  );
  return { abi, bytecode: bytecode.object };
}

/** viem ships Multicall3's bytecode but does not export it. */
function readMulticall3Artifact(): Artifact {
  const viemDirectory = path.dirname(require.resolve('viem'));
  const constants = require(path.join(viemDirectory, 'constants/contracts.js'));
  return { abi: multicall3Abi, bytecode: constants.multicall3Bytecode };
}

const MAKER_ARTIFACTS: Record<string, () => Artifact> = {
  Multicall3: readMulticall3Artifact,
  UniswapV3Factory: () =>
    readHardhatArtifact('@uniswap/v3-core', 'UniswapV3Factory'),
  UniswapV3Pool: () => readHardhatArtifact('@uniswap/v3-core', 'UniswapV3Pool'),
  UniswapV3PositionManager: () =>
    readHardhatArtifact('@uniswap/v3-periphery', 'NonfungiblePositionManager'),
  UniswapV4PoolManager: () =>
    readV4Artifact('PoolManager', 'PoolManager.default'),
  UniswapV4PositionManager: () => readV4Artifact('PositionManager'),
  UniswapV4StateView: () => readV4Artifact('StateView'),
  PancakeV3Factory: () =>
    readHardhatArtifact('@pancakeswap/v3-core', 'PancakeV3Factory'),
  PancakeV3Pool: () =>
    readHardhatArtifact('@pancakeswap/v3-core', 'PancakeV3Pool'),
  PancakeV3PositionManager: () =>
    readHardhatArtifact(
      '@pancakeswap/v3-periphery',
      'NonfungiblePositionManager',
    ),
  MasterChefV3: () =>
    readHardhatArtifact('@pancakeswap/masterchef-v3', 'MasterChefV3'),
};

const getDoubles = once(compileDoubles);

/** Returns a maker's contract from its npm package, or one from the contracts directory. */
export const getArtifact = memoize((contractName: string): Artifact => {
  const artifact =
    MAKER_ARTIFACTS[contractName]?.() ?? getDoubles()[contractName];
  invariant(artifact, `Unknown contractName ${contractName}`);
  return artifact;
});
