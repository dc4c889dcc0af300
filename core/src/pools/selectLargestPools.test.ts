import { range } from 'es-toolkit';
import {
  buildAddress,
  buildPoolSnapshot,
  buildUnlistedToken,
} from '../../../test/fixtures/poolSnapshot';
import { derivePricing } from './derivePricing';
import type { PoolSnapshot } from './PoolReader';
import {
  MAX_POOLS_PER_EXCHANGE,
  selectLargestPools,
} from './selectLargestPools';

const fullExchange = range(MAX_POOLS_PER_EXCHANGE).map(index =>
  buildPoolSnapshot({ poolAddress: buildAddress(index) }),
);

function isSelected(pool: PoolSnapshot, otherPools: PoolSnapshot[]) {
  const pools = [pool, ...otherPools];
  return selectLargestPools(derivePricing('base', pools), pools).some(
    selected => selected.poolAddress === pool.poolAddress,
  );
}

describe('selectLargestPools', () => {
  it('drops the smallest pool of a full exchange', () => {
    expect(
      isSelected(buildPoolSnapshot({ amounts: [2, 5000] }), fullExchange),
    ).toBe(false);
  });

  it('applies the limit to each exchange separately', () => {
    expect(
      isSelected(
        buildPoolSnapshot({ amounts: [2, 5000], dex: 'aerodrome' }),
        fullExchange,
      ),
    ).toBe(true);
  });

  it('ranks an unpriced pool last', () => {
    const pool = buildPoolSnapshot({
      token0: buildUnlistedToken(1),
      token1: buildUnlistedToken(2),
    });
    expect(isSelected(pool, fullExchange)).toBe(false);
  });

  it('drops a pool of unlisted tokens that advertises a web address', () => {
    const pool = buildPoolSnapshot({
      token0: buildUnlistedToken(1, 'claim.example'),
      token1: buildUnlistedToken(2),
    });
    expect(isSelected(pool, [])).toBe(false);
  });

  it('drops a drained pool', () => {
    expect(isSelected(buildPoolSnapshot({ activeLiquidity: 0n }), [])).toBe(
      false,
    );
  });
});
