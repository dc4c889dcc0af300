import type { ChainCache } from '@rangebell/core';

/** A cache for one process, such as the scan command. */
export function createMemoryChainCache(): ChainCache {
  const valuesByKey = new Map<string, string>();
  return {
    async get(key) {
      return valuesByKey.get(key) ?? null;
    },
    async set(key, value) {
      valuesByKey.set(key, value);
    },
  };
}
