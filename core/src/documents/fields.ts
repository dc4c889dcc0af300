import { z } from 'zod';
import { DEX_IDS, NETWORK_IDS, type Hex } from '../networks';

/** The Timestamp class of either Firestore SDK. */
type Timestamp = { toMillis(): number };

const storedDatetimeSchema = z.custom<Date | Timestamp>(
  value =>
    value instanceof Date ||
    (typeof value === 'object' && value !== null && 'toMillis' in value),
);

/** A Timestamp in Firestore; epoch milliseconds in memory and in the phone's cache. */
export const datetimeSchema = z.codec(storedDatetimeSchema, z.number(), {
  decode: stored =>
    'toMillis' in stored ? Math.floor(stored.toMillis()) : stored.getTime(),
  encode: epochMs => new Date(epochMs),
});

function createHexSchema(pattern: RegExp) {
  return z.custom<Hex>(
    value => typeof value === 'string' && pattern.test(value),
    `Expected a string matching ${pattern}`,
  );
}

export const addressSchema = createHexSchema(/^0x[0-9a-f]{40}$/);

/** A pool contract's address, or the 32-byte pool id of Uniswap v4 and Infinity. */
export const poolAddressSchema = createHexSchema(
  /^0x([0-9a-f]{40}|[0-9a-f]{64})$/,
);

export const networkIdSchema = z.enum(NETWORK_IDS);
export const dexIdSchema = z.enum(DEX_IDS);

/** An unsigned big integer in base 10. */
export const integerStringSchema = z.string().regex(/^\d+$/);

/** An exact amount in whole tokens. */
export const decimalStringSchema = z.string().regex(/^\d+(\.\d+)?$/);
