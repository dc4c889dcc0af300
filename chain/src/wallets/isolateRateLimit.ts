import { chunk } from 'es-toolkit';
import { createReadContext, type ReadContext } from '../ReadContext';
import { hasErrorKind } from '../rpc/RpcError';
import { assertManagerExists } from './assertManagerExists';

/** Past this many, the provider is limiting more than a few items. */
const MAX_REFUSAL_COUNT = 32;

/**
 * Recovers from a rate limit that affects only some of items, by reading ever
 * smaller groups of them, one at a time and with no retries. Rethrows error when
 * it is of another kind, when the provider refuses everything, or when no item is at fault.
 */
export async function isolateRateLimit<Item, Result>(
  context: ReadContext,
  error: unknown,
  items: Item[],
  readGroup: (context: ReadContext, group: Item[]) => Promise<Result>,
): Promise<{ results: Result[]; refusedItems: Item[] }> {
  const results: Result[] = [];
  const refusedItems: Item[] = [];
  let refusalCount = 0;

  async function bisectGroup(group: Item[]): Promise<void> {
    const snapshot = context.snapshot.fork({ retryRateLimit: false });
    // This call names no item, so its refusal ends the search.
    await assertManagerExists(snapshot);
    try {
      const groupContext = createReadContext(context, snapshot, context.block);
      results.push(await readGroup(groupContext, group));
      return;
    } catch (groupError) {
      refusalCount += 1;
      if (
        !hasErrorKind(groupError, 'rate_limited') ||
        refusalCount > MAX_REFUSAL_COUNT
      ) {
        throw groupError;
      }
    }
    if (group.length === 1) {
      refusedItems.push(...group);
      return;
    }
    for (const half of chunk(group, Math.ceil(group.length / 2))) {
      await bisectGroup(half);
    }
  }

  if (hasErrorKind(error, 'rate_limited') && items.length > 0) {
    await bisectGroup(items);
  }
  if (refusedItems.length === 0) {
    throw error;
  }
  return { results, refusedItems };
}
