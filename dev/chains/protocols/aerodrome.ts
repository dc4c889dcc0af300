import type { Address, AerodromeDeployment } from '@rangebell/core';
import { deriveAddress } from '../deriveAddress';
import type { LocalClient } from '../node/client';
import { getContract } from '../node/contracts';
import { installToken } from '../tokens';
import type { LocalPool } from '../types';
import { createDoubleManagerCalls } from './doubleManager';
import { AERODROME_POOL_IMPLEMENTATION } from './poolKeys';
import type { ProtocolAdapter, StakingAdapter } from './ProtocolAdapter';
import { createV3PoolCalls } from './v3Family';

function getGaugeName(protocol: LocalPool['protocol']): string {
  return protocol === 'aero' ? 'AeroGauge' : 'SlipstreamGauge';
}

function getPool(client: LocalClient, poolAddress: Address) {
  return getContract(client, 'AerodromePool', poolAddress);
}

export async function getGauge(client: LocalClient, pool: LocalPool) {
  const address = await getPool(client, pool.poolAddress).read<string>('gauge');
  const gaugeName = getGaugeName(pool.protocol);
  return getContract(client, gaugeName, address.toLowerCase() as Address);
}

function getContracts(client: LocalClient, deployment: AerodromeDeployment) {
  const { protocol, factory, positionManager } = deployment;
  return {
    factory: getContract(client, 'AerodromeFactory', factory),
    manager: getContract(client, 'AerodromePositionManager', positionManager),
    gaugeImplementation: getContract(
      client,
      getGaugeName(protocol),
      deriveAddress(`gauge implementation ${factory}`),
    ),
  };
}

function createGaugeStaking(
  client: LocalClient,
  deployment: AerodromeDeployment,
): StakingAdapter {
  const { factory, manager, gaugeImplementation } = getContracts(
    client,
    deployment,
  );
  return {
    rewardTokenAddress: deployment.rewardToken,

    async enablePool({ poolAddress }, rateX128) {
      await factory.write('createGauge', [poolAddress]);
      await getPool(client, poolAddress).write('setRewardRate', [rateX128]);
    },

    getStakingAddress: async pool => (await getGauge(client, pool)).address,

    async stakePosition({ pool, owner, positionKey }) {
      const gauge = await getGauge(client, pool);
      await manager.write('approve', [gauge.address, positionKey], owner);
      await gauge.write('deposit', [positionKey], owner);
    },

    encodeUnstake: ({ positionKey }) =>
      gaugeImplementation.encode('withdraw', [positionKey]),

    encodeClaim: ({ positionKey }) =>
      gaugeImplementation.encode('claimReward', [positionKey]),
  };
}

export function createAerodromeAdapter(
  client: LocalClient,
  deployment: AerodromeDeployment,
): ProtocolAdapter {
  const { factory, manager, gaugeImplementation } = getContracts(
    client,
    deployment,
  );
  const staking = createGaugeStaking(client, deployment);

  return {
    ...createV3PoolCalls(client, 'AerodromePool'),
    staking,

    async installContracts() {
      const address = staking.rewardTokenAddress;
      await installToken(client, { address, symbol: 'AERO', decimals: 18 });
      await getPool(client, AERODROME_POOL_IMPLEMENTATION).install();
      await gaugeImplementation.install([manager.address, address]);
      await factory.install([
        AERODROME_POOL_IMPLEMENTATION,
        gaugeImplementation.address,
      ]);
      await manager.install();
    },

    createPool: ({ token0, token1, tickSpacing, feePips }, sqrtPriceX96) =>
      factory.write('createPool', [
        token0.address,
        token1.address,
        tickSpacing,
        feePips,
        sqrtPriceX96,
      ]),

    setSwapFee: ({ poolAddress }, feePips) =>
      getPool(client, poolAddress).write('setSwapFee', [feePips]),

    setProtocolFee: ({ poolAddress }, sharePips) =>
      getPool(client, poolAddress).write('setUnstakedFee', [sharePips]),

    positions: {
      ...createDoubleManagerCalls(manager),
      hasTokensOwed: true,

      async getLiquidity({ positionKey }) {
        const position = await manager.read<{ liquidity: bigint }>(
          'positions',
          [positionKey],
        );
        return position.liquidity;
      },

      encodeCollect: ({ positionKey, owner }) =>
        manager.encode('collect', [positionKey, owner]),
    },
  };
}
