import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

/** Stores a JSON value as gzipped bytes, which fits a long list into one field. */
export function createPackedSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.codec(z.custom<Buffer>(Buffer.isBuffer), schema, {
    decode: bytes => JSON.parse(gunzipSync(bytes).toString()),
    encode: value => gzipSync(JSON.stringify(value)),
  });
}
