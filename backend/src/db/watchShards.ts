import {
  addressSchema,
  HOUR_MS,
  networkIdSchema,
  poolAddressSchema,
  type NetworkId,
  type PoolRef,
} from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createPackedSchema } from './packedSchema';

const RETENTION_MS = HOUR_MS;

/** A pool with an open position. A tick outside one of its bands may need an alert for that owner. */
const watchedPoolSchema = z.object({
  managerAddress: addressSchema,
  poolAddress: poolAddressSchema,
  bands: z.array(
    z.object({ owner: addressSchema, tickLower: z.int(), tickUpper: z.int() }),
  ),
});
export type WatchedPool = z.output<typeof watchedPoolSchema>;

const poolsByNetworkSchema = z.partialRecord(
  networkIdSchema,
  createPackedSchema(z.array(watchedPoolSchema)),
);

type PoolsByNetwork = z.output<typeof poolsByNetworkSchema>;

/** The scheduled time of the last pass in which the shard compared each network. */
const checkTimesSchema = z.partialRecord(networkIdSchema, z.number());

type ShardNetwork = { shardIndex: number; network: NetworkId };

/** `watchShards/{shardIndex}`. Server only. */
function getShardsCollection(db: Firestore) {
  return db.collection('watchShards');
}

function getShardRef(db: Firestore, shardIndex: number) {
  return getShardsCollection(db).doc(String(shardIndex));
}

function decodeShard(snapshot: DocumentSnapshot) {
  return poolsByNetworkSchema.parse(snapshot.get('networks') ?? {});
}

function encodeShard(pools: PoolsByNetwork, now: number) {
  return {
    networks: poolsByNetworkSchema.encode(pools),
    expiresAt: new Date(now + RETENTION_MS),
  };
}

export async function readWatchedPools(db: Firestore, shardIndex: number) {
  return decodeShard(await getShardRef(db, shardIndex).get());
}

export async function saveWatchedPools(
  db: Firestore,
  { shardIndex, network }: ShardNetwork,
  pools: WatchedPool[],
  now: number,
): Promise<void> {
  await getShardRef(db, shardIndex).set(
    encodeShard({ [network]: pools }, now),
    {
      merge: true,
    },
  );
}

/** A network that `update` omits keeps its pools. */
export function updateWatchedPools(
  db: Firestore,
  shardIndex: number,
  update: (stored: PoolsByNetwork) => PoolsByNetwork,
  now: number,
): Promise<void> {
  const ref = getShardRef(db, shardIndex);
  return db.runTransaction(async transaction => {
    const stored = decodeShard(await transaction.get(ref));
    transaction.set(ref, encodeShard(update(stored), now), {
      merge: true,
    });
  });
}

export async function saveShardCheckTime(
  db: Firestore,
  shardIndex: number,
  networks: NetworkId[],
  scheduledAt: number,
): Promise<void> {
  const checkTimes = Object.fromEntries(
    networks.map(network => [network, scheduledAt]),
  );
  await getShardRef(db, shardIndex).set(
    { checkTimes },
    { mergeFields: networks.map(network => `checkTimes.${network}`) },
  );
}

export async function readShardCheckTimes(db: Firestore, shardIndex: number) {
  const [shard] = await db.getAll(getShardRef(db, shardIndex), {
    fieldMask: ['checkTimes'],
  });
  return checkTimesSchema.parse(shard?.get('checkTimes') ?? {});
}

/** The pools of all open positions. */
export async function listTrackedPools(
  db: Firestore,
  network: NetworkId,
): Promise<PoolRef[]> {
  const { docs } = await getShardsCollection(db)
    .select(`networks.${network}`)
    .get();
  const pools = docs
    .flatMap(shard => decodeShard(shard)[network] ?? [])
    .map(({ managerAddress, poolAddress }) => ({
      managerAddress,
      poolAddress,
    }));
  return uniqBy(pools, pool => pool.poolAddress);
}
