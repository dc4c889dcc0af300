import { buildPool, NOW } from '../../../test/fixtures';
import type { Pool } from '../documents';
import { HOUR_MS } from '../durations';
import { shouldRewritePool } from './poolDocument';

const stored = buildPool({ currentTick: 0 });

describe('shouldRewritePool', () => {
  it.each<[string, Partial<Pool>]>([
    ['TVL moved by 1%', { tvlUsd: 990_000 }],
    ['the price moved by 1%', { currentTick: 100 }],
    ['volume became unknown', { volume24hUsd: null }],
    ['the fee changed', { feePips: 550 }],
    ['the document is an hour old', { updatedAt: NOW + HOUR_MS }],
  ])('rewrites when %s', (_name, changes) => {
    expect(shouldRewritePool(stored, { ...stored, ...changes })).toBe(true);
  });

  it('skips smaller changes', () => {
    const current = {
      ...stored,
      tvlUsd: 1_009_000,
      currentTick: 99,
      updatedAt: NOW + HOUR_MS - 1,
    };
    expect(shouldRewritePool(stored, current)).toBe(false);
  });

  it('skips a pool whose volume stays at zero', () => {
    const idlePool = buildPool({ volume24hUsd: 0, feeApr: 0 });
    expect(shouldRewritePool(idlePool, idlePool)).toBe(false);
  });
});
