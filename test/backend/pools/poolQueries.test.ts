import {
  DEFAULT_POOL_FILTER,
  filterPools,
  type Pool,
  type PoolFilter,
} from '@rangebell/core';
import { savePools } from '../../../backend/src/db/pools';
import { fetchPoolPage, POOL_PAGE_SIZE } from '../../../mobile/src/api/pools';
import { buildPool } from '../../fixtures';
import { buildPools } from '../../fixtures/buildPools';
import { setUpRulesEnvironment } from '../../rules/rulesEnvironment';

const rarePool = buildPool({ token0Symbol: 'RARE', tvlUsd: 10_000 });
const cachedPools = [...buildPools(160), rarePool];

const { getClient, serverDb } = setUpRulesEnvironment();
const getSession = () => ({ firestore: getClient('owner') });

beforeAll(() => savePools(serverDb, cachedPools));

function fetchFirstPage(changes: Partial<PoolFilter>) {
  return fetchPoolPage(getSession(), { ...DEFAULT_POOL_FILTER, ...changes });
}

async function fetchAllPages(
  filter: PoolFilter,
  cursor?: Pool,
): Promise<Pool[]> {
  const page = await fetchPoolPage(getSession(), filter, cursor);
  return page.length < POOL_PAGE_SIZE
    ? page
    : [...page, ...(await fetchAllPages(filter, page.at(-1)))];
}

describe('fetchPoolPage', () => {
  it('reads 50 documents for the first screen', async () => {
    expect(await fetchFirstPage({})).toHaveLength(50);
  });

  it('hides pools with a TVL that is unknown or under $10,000', async () => {
    const pools = await fetchAllPages(DEFAULT_POOL_FILTER);

    expect(new Set(pools.map(pool => pool.tvlUsd))).toEqual(
      new Set([10_000, 250_000, 4_000_000]),
    );
  });

  it('sorts an unknown APR after 0%', async () => {
    const pools = await fetchAllPages({
      ...DEFAULT_POOL_FILTER,
      sortField: 'feeApr',
    });

    expect([...new Set(pools.map(pool => pool.feeApr))].slice(-2)).toEqual([
      0,
      null,
    ]);
  });

  it('searches beyond the first page', async () => {
    expect(await fetchFirstPage({ searchKey: 'rare/usdc' })).toEqual([
      rarePool,
    ]);
  });

  it.each<Partial<PoolFilter>>([
    { includeSmallPools: true },
    { includeSmallPools: true, sortField: 'feeApr' },
    { sortField: 'volume24hUsd' },
    { searchKey: 'eth' },
    { network: 'polygon', dex: 'uniswap_v3', includeSmallPools: true },
  ])(
    'pages through the same pools as the offline filter for %j',
    async changes => {
      const filter = { ...DEFAULT_POOL_FILTER, ...changes };
      const poolsById = [...cachedPools].sort((first, second) =>
        first.id < second.id ? 1 : -1,
      );

      expect(await fetchAllPages(filter)).toEqual(
        filterPools(poolsById, filter),
      );
    },
  );
});
