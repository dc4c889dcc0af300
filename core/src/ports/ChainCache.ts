/** Durable storage that readers share between instances: gauge lists, log cursors and sweep progress. */
export interface ChainCache {
  /** Returns null when the key is absent or has expired. */
  get(key: string): Promise<string | null>;
  /** key has no slash; value is at most 900,000 bytes. The last write wins. */
  set(key: string, value: string): Promise<void>;
}
