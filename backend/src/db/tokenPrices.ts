import {
  addressSchema,
  datetimeSchema,
  type Address,
  type NetworkId,
  type TokenPrices,
} from '@rangebell/core';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './converter';
import { createPackedSchema } from './packedSchema';

const pricesSchema = z.codec(
  createPackedSchema(z.array(z.tuple([addressSchema, z.number()]))),
  z.custom<TokenPrices>(),
  {
    decode: entries => new Map(entries),
    encode: (prices): [Address, number][] => [...prices],
  },
);

/** `tokenPrices/{network}`. Server only. */
const storedTokenPricesSchema = z.object({
  prices: pricesSchema,
  updatedAt: datetimeSchema,
});
type StoredTokenPrices = z.output<typeof storedTokenPricesSchema>;

const tokenPricesConverter = createConverter(storedTokenPricesSchema);

function getTokenPricesRef(db: Firestore, network: NetworkId) {
  return db
    .collection('tokenPrices')
    .withConverter(tokenPricesConverter)
    .doc(network);
}

export async function findTokenPrices(
  db: Firestore,
  network: NetworkId,
): Promise<StoredTokenPrices | undefined> {
  const snapshot = await getTokenPricesRef(db, network).get();
  return snapshot.data();
}

export async function saveTokenPrices(
  db: Firestore,
  network: NetworkId,
  tokenPrices: StoredTokenPrices,
): Promise<void> {
  await getTokenPricesRef(db, network).set(tokenPrices);
}
