import { MINUTE_MS, type ChainCache } from '@rangebell/core';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

const MAX_LOCAL_CHARACTER_COUNT = 20_000_000;
/** How long another instance's write can go unseen. */
const LOCAL_TTL_MS = MINUTE_MS;

/** Typed values in the shared cache, with a short-lived local copy that saves database reads. */
export class JsonCache {
  private readonly sharedCache: ChainCache;
  private readonly localCache = new LRUCache<string, string>({
    maxSize: MAX_LOCAL_CHARACTER_COUNT,
    sizeCalculation: json => json.length,
    ttl: LOCAL_TTL_MS,
  });

  constructor(sharedCache: ChainCache) {
    this.sharedCache = sharedCache;
  }

  /** Returns null when the key is absent or its value does not match schema. */
  async get<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const json = this.localCache.get(key) ?? (await this.loadJson(key));
    return schema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
  }

  async set(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    this.localCache.set(key, json);
    await this.sharedCache.set(key, json);
  }

  private async loadJson(key: string): Promise<string | null> {
    const json = await this.sharedCache.get(key);
    if (json) {
      this.localCache.set(key, json);
    }
    return json;
  }
}
