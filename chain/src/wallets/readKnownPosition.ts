import {
  findDeployment,
  type Address,
  type KnownPosition,
  type PositionReading,
  type PositionRef,
} from '@rangebell/core';
import type { ReadContext } from '../ReadContext';
import { readCustody } from './readCustody';
import { readPosition } from './readPosition';

export type PositionOutcome =
  | { status: 'read'; reading: PositionReading }
  | { status: 'burned' | 'transferred' | 'unreadable'; ref: PositionRef };

export async function readKnownPosition(
  context: ReadContext,
  owner: Address,
  position: KnownPosition,
): Promise<PositionOutcome> {
  const ref = {
    managerAddress: position.managerAddress,
    positionKey: position.positionKey,
  };
  if (!findDeployment(context.snapshot.network, ref.managerAddress)) {
    return { status: 'unreadable', ref };
  }
  // Custody rarely changes, so both reads share a round trip.
  const [custody, optimisticReading] = await Promise.all([
    readCustody(context, owner, position),
    readPosition(context, owner, position),
  ]);
  if (custody.status !== 'owned') {
    return { status: custody.status, ref };
  }
  const { stakingAddress } = custody;
  const reading =
    stakingAddress === position.stakingAddress
      ? optimisticReading
      : await readPosition(context, owner, { ...position, stakingAddress });
  return reading ? { status: 'read', reading } : { status: 'unreadable', ref };
}
