import { NETWORKS, type Address, type V3Deployment } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { maxUint128, zeroAddress } from 'viem';
import { deriveAddress } from '../deriveAddress';
import { getArtifact } from '../node/artifacts';
import type { LocalClient } from '../node/client';
import {
  ADMIN_ADDRESS,
  getContract,
  type LocalContract,
} from '../node/contracts';
import { getListedToken } from '../tokens';
import { PANCAKE_POOL_DEPLOYER } from './poolKeys';
import type { ProtocolAdapter, StakingAdapter } from './ProtocolAdapter';
import { createV3ManagerCalls, createV3PoolCalls } from './v3Family';

const POOL_CODE_ADDRESS = deriveAddress('pancake pool creation code');
const REWARD_DEPLOYER_ADDRESS = deriveAddress('pancake reward pool deployer');

function createMasterChefStaking(
  client: LocalClient,
  manager: LocalContract,
  masterChef: LocalContract,
): StakingAdapter {
  return {
    rewardTokenAddress: getListedToken(client.network, 'CAKE').address,

    async enablePool({ poolAddress }, rewardRateX128) {
      await masterChef.write('add', [1, poolAddress, false], ADMIN_ADDRESS);
      const pool = getContract(client, 'PancakeV3Pool', poolAddress);
      const rewardPoolAddress = await pool.read<Address>('lmPool');
      await getContract(client, 'PancakeRewardPool', rewardPoolAddress).write(
        'setRewardRate',
        [rewardRateX128],
      );
    },

    getStakingAddress: async () => masterChef.address,

    stakePosition: ({ owner, positionKey }) =>
      manager.write(
        'safeTransferFrom',
        [owner, masterChef.address, positionKey],
        owner,
      ),

    encodeUnstake: ({ positionKey, owner }) =>
      masterChef.encode('withdraw', [positionKey, owner]),

    encodeClaim: ({ positionKey, owner }) =>
      masterChef.encode('harvest', [positionKey, owner]),
  };
}

export function createPancakeswapV3Adapter(
  client: LocalClient,
  deployment: V3Deployment,
): ProtocolAdapter {
  const { positionManager } = deployment;
  const { wrappedNativeAddress } = NETWORKS[client.network];
  invariant(deployment.masterChef, `${client.network} has no masterChef`);
  const masterChef = getContract(client, 'MasterChefV3', deployment.masterChef);
  const factory = getContract(client, 'PancakeV3Factory', deployment.factory);
  const manager = getContract(
    client,
    'PancakeV3PositionManager',
    positionManager,
  );
  const staking = createMasterChefStaking(client, manager, masterChef);

  async function installExchange() {
    const { bytecode } = getArtifact('PancakeV3Pool');
    await client.setCode({ address: POOL_CODE_ADDRESS, bytecode });
    await getContract(
      client,
      'PancakePoolDeployer',
      PANCAKE_POOL_DEPLOYER,
    ).install([POOL_CODE_ADDRESS]);
    await factory.install([PANCAKE_POOL_DEPLOYER]);
    await manager.install([
      PANCAKE_POOL_DEPLOYER,
      factory.address,
      wrappedNativeAddress,
      zeroAddress,
    ]);
  }

  async function installMasterChef() {
    const cake = getContract(client, 'TestToken', staking.rewardTokenAddress);
    const deployer = getContract(
      client,
      'PancakeRewardPoolDeployer',
      REWARD_DEPLOYER_ADDRESS,
    );
    await deployer.install();
    await masterChef.install([
      cake.address,
      positionManager,
      wrappedNativeAddress,
    ]);
    await masterChef.write(
      'setLMPoolDeployer',
      [deployer.address],
      ADMIN_ADDRESS,
    );
    await factory.write('setLmPoolDeployer', [deployer.address], ADMIN_ADDRESS);
    await cake.write('transfer', [masterChef.address, maxUint128]);
  }

  return {
    ...createV3PoolCalls(client, 'PancakeV3Pool'),
    ...createV3ManagerCalls(manager),
    staking,

    async installContracts() {
      await installExchange();
      await installMasterChef();
    },

    setProtocolFee: ({ poolAddress }, shareBps) =>
      factory.write(
        'setFeeProtocol',
        [poolAddress, shareBps, shareBps],
        ADMIN_ADDRESS,
      ),
  };
}
