import type { Address, Hex } from '@rangebell/core';
import { encodeFunctionData, erc721Abi } from 'viem';
import type { LocalClient } from '../node/client';
import { getAdapter } from '../protocols/getAdapter';
import type { LocalPosition } from '../types';
import { encodeFullWithdrawal, encodeMulticall } from './managerCalls';

async function callManager(
  client: LocalClient,
  { owner, managerAddress }: LocalPosition,
  data: Hex,
) {
  await client.mineTransaction({ from: owner, to: managerAddress, data });
}

export function getLiquidity(client: LocalClient, position: LocalPosition) {
  return getAdapter(client, position).positions.getLiquidity(position);
}

export async function increaseLiquidity(
  client: LocalClient,
  position: LocalPosition,
  liquidity: bigint,
) {
  const { getSlot0, positions } = getAdapter(client, position);
  const [sqrtPriceX96] = await getSlot0(position.pool);
  const data = positions.encodeIncrease(position, liquidity, sqrtPriceX96);
  await callManager(client, position, data);
}

/** Removes all liquidity by default. In the v3 family the tokens stay owed until collectFees. */
export async function decreaseLiquidity(
  client: LocalClient,
  position: LocalPosition,
  liquidity?: bigint,
) {
  const { positions } = getAdapter(client, position);
  const amount = liquidity ?? (await positions.getLiquidity(position));
  await callManager(
    client,
    position,
    positions.encodeDecrease(position, amount),
  );
}

export async function collectFees(
  client: LocalClient,
  position: LocalPosition,
) {
  const { positions } = getAdapter(client, position);
  await callManager(client, position, positions.encodeCollect(position));
}

/** Withdraws whatever is left and destroys the NFT. */
export async function burnPosition(
  client: LocalClient,
  position: LocalPosition,
) {
  const { positions } = getAdapter(client, position);
  const liquidity = await positions.getLiquidity(position);
  const calls = [
    ...encodeFullWithdrawal(positions, position, liquidity),
    positions.encodeBurn(position),
  ];
  await callManager(client, position, encodeMulticall(calls));
}

export async function transferPosition(
  client: LocalClient,
  position: LocalPosition,
  recipient: Address,
): Promise<LocalPosition> {
  const data = encodeFunctionData({
    abi: erc721Abi,
    functionName: 'transferFrom',
    args: [position.owner, recipient, BigInt(position.positionKey)],
  });
  await callManager(client, position, data);
  return { ...position, owner: recipient };
}
