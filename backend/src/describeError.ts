import { z } from 'zod';

/** Firestore's errors have a code, and the chain reader's have a kind. */
const errorSchema = z
  .object({
    name: z.string(),
    code: z.union([z.string(), z.number()]).optional(),
    kind: z.string().optional(),
  })
  .catch({ name: 'UnknownError' });

/** Omits the message, which can contain an RPC URL, a wallet address or a document path. */
export function describeError(error: unknown): string {
  return Object.values(errorSchema.parse(error)).join(' ');
}
