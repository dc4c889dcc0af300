import type { Address, Hex } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import type { LocalClient } from '../node/client';
import { getContract } from '../node/contracts';
import { getGauge } from '../protocols/aerodrome';
import { getAdapter } from '../protocols/getAdapter';
import type { LocalPool, LocalPosition } from '../types';

const DEFAULT_REWARD_RATE = 0.001;

export function getStaking(client: LocalClient, pool: LocalPool) {
  const { staking } = getAdapter(client, pool);
  invariant(staking, `${pool.protocol} positions cannot be staked`);
  return staking;
}

async function callStakingContract(
  client: LocalClient,
  { pool, owner }: LocalPosition,
  data: Hex,
) {
  const to = await getStaking(client, pool).getStakingAddress(pool);
  await client.mineTransaction({ from: owner, to, data });
}

/** Gives a pool its gauge or farm. rewardRate is raw reward units per unit of liquidity per second in range. */
export async function enableStaking(
  client: LocalClient,
  pool: LocalPool,
  rewardRate = DEFAULT_REWARD_RATE,
) {
  const rewardRateX128 = BigInt(Math.round(rewardRate * 2 ** 128));
  await getStaking(client, pool).enablePool(pool, rewardRateX128);
}

/** Returns the address of the gauge or MasterChef that now holds the NFT. */
export async function stakePosition(
  client: LocalClient,
  position: LocalPosition,
): Promise<Address> {
  const staking = getStaking(client, position.pool);
  await staking.stakePosition(position);
  return staking.getStakingAddress(position.pool);
}

/** Aero only: stakes on behalf of `staker`, who appears in no Transfer event. */
export async function stakePositionFor(
  client: LocalClient,
  position: LocalPosition,
  staker: Address,
): Promise<LocalPosition> {
  const { managerAddress, positionKey, owner, pool } = position;
  const manager = getContract(
    client,
    'AerodromePositionManager',
    managerAddress,
  );
  const gauge = await getGauge(client, pool);
  await manager.write('approve', [gauge.address, positionKey], owner);
  await gauge.write('depositFor', [positionKey, staker], owner);
  return { ...position, owner: staker };
}

export async function unstakePosition(
  client: LocalClient,
  position: LocalPosition,
) {
  const data = getStaking(client, position.pool).encodeUnstake(position);
  await callStakingContract(client, position, data);
}

export async function claimReward(
  client: LocalClient,
  position: LocalPosition,
) {
  const data = getStaking(client, position.pool).encodeClaim(position);
  await callStakingContract(client, position, data);
}

/** Moves the accrued reward into Slipstream's rewards(id) or Aero's deferredEmissions(owner). */
export async function deferGaugeReward(
  client: LocalClient,
  { pool, positionKey, owner }: LocalPosition,
) {
  const gauge = await getGauge(client, pool);
  await gauge.write('deferReward', [positionKey], owner);
}
