import {
  addressSchema,
  datetimeSchema,
  poolAddressSchema,
  poolFiguresSchema,
  swapLedgerSchema,
  type NetworkId,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { createPackedSchema } from './packedSchema';

const poolEntrySchema = z.object({
  managerAddress: addressSchema,
  poolAddress: poolAddressSchema,
  ledger: swapLedgerSchema,
  /** What the pool's document holds, so that comparing costs no read. */
  storedFigures: poolFiguresSchema,
});
export type PoolEntry = z.output<typeof poolEntrySchema>;

/** `poolRefreshStates/{network}`: what one run of refreshPools leaves for the next. Server only. */
const poolRefreshStateSchema = z.object({
  blockNumber: z.int(),
  blockFirstSeenAt: datetimeSchema,
  hourBoundaries: z.array(
    z.object({ hourStart: z.number(), blockNumber: z.int() }),
  ),
  /** One entry per document in `pools`. */
  pools: createPackedSchema(z.array(poolEntrySchema)),
});
export type PoolRefreshState = z.output<typeof poolRefreshStateSchema>;

const INITIAL_STATE: PoolRefreshState = {
  blockNumber: -1,
  blockFirstSeenAt: 0,
  hourBoundaries: [],
  pools: [],
};

const stateConverter = createConverter(poolRefreshStateSchema);

function getStateRef(db: Firestore, network: NetworkId) {
  return db
    .collection('poolRefreshStates')
    .withConverter(stateConverter)
    .doc(network);
}

export async function getPoolRefreshState(
  db: Firestore,
  network: NetworkId,
): Promise<PoolRefreshState> {
  const snapshot = await getStateRef(db, network).get();
  return snapshot.data() ?? INITIAL_STATE;
}

export async function savePoolRefreshState(
  db: Firestore,
  network: NetworkId,
  state: PoolRefreshState,
): Promise<void> {
  await getStateRef(db, network).set(state);
}
