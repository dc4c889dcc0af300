import type { Address, Hex, TokenAmounts } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { erc721Abi, isAddressEqual } from 'viem';
import { getArtifact } from '../node/artifacts';
import type { LocalClient } from '../node/client';
import { getAdapter } from '../protocols/getAdapter';
import type { LocalPosition } from '../types';
import { encodeFullWithdrawal, encodeMulticall } from './managerCalls';
import { getStaking } from './staking';

type Withdrawal = TokenAmounts & {
  /** What a collect pays before any liquidity is removed. */
  fees0: bigint;
  fees1: bigint;
  /** What unstaking pays. Null when the position is not staked. */
  reward: bigint | null;
};

/** A call from the wallet, with the two tokens whose payouts are measured. */
type MeteredCall = { to: Address; data: Hex; token0: Address; token1: Address };

async function getUnstakeCall(
  client: LocalClient,
  position: LocalPosition,
): Promise<MeteredCall | null> {
  const holder = await client.readContract({
    abi: erc721Abi,
    address: position.managerAddress,
    functionName: 'ownerOf',
    args: [BigInt(position.positionKey)],
  });
  if (isAddressEqual(holder, position.owner)) {
    return null;
  }
  const staking = getStaking(client, position.pool);
  return {
    to: holder,
    data: staking.encodeUnstake(position),
    token0: staking.rewardTokenAddress,
    token1: staking.rewardTokenAddress,
  };
}

/** Returns a call that pays the fees and one that then pays the principal. */
async function getWithdrawalCalls(
  client: LocalClient,
  position: LocalPosition,
): Promise<MeteredCall[]> {
  const adapter = getAdapter(client, position).positions;
  const liquidity = await adapter.getLiquidity(position);
  const canCollect = liquidity > 0n || adapter.hasTokensOwed;
  const feeCalls = canCollect ? [adapter.encodeCollect(position)] : [];
  const principalCalls = encodeFullWithdrawal(adapter, position, liquidity);
  return [feeCalls, principalCalls].map(calls => ({
    to: position.managerAddress,
    data: encodeMulticall(calls),
    token0: position.pool.token0.address,
    token1: position.pool.token1.address,
  }));
}

async function measurePayouts(
  client: LocalClient,
  wallet: Address,
  calls: MeteredCall[],
) {
  const { abi, bytecode } = getArtifact('PayoutMeter');
  const { data: runtimeCode } = await client.call({ data: bytecode });
  const payouts = await client.readContract({
    abi,
    address: wallet,
    functionName: 'measurePayouts',
    args: [calls],
    stateOverride: [{ address: wallet, code: runtimeCode }],
  });
  return payouts as TokenAmounts[];
}

/** Measures the tokens that the contracts would pay the owner at the head block. Changes no state. */
export async function simulateWithdrawal(
  client: LocalClient,
  position: LocalPosition,
): Promise<Withdrawal> {
  const unstakeCall = await getUnstakeCall(client, position);
  const payouts = await measurePayouts(client, position.owner, [
    ...(unstakeCall ? [unstakeCall] : []),
    ...(await getWithdrawalCalls(client, position)),
  ]);
  const [principal, fees, reward] = payouts.toReversed();
  invariant(principal && fees, 'measurePayouts returned too few payouts');
  return {
    ...principal,
    fees0: fees.amount0,
    fees1: fees.amount1,
    reward: reward?.amount0 ?? null,
  };
}
