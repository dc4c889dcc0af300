import {
  DEFAULT_POOL_FILTER,
  filterPools,
  SMALL_POOL_TVL_USD,
  type Pool,
  type PoolFilter,
} from '@rangebell/core';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  queryEqual,
  where,
} from 'firebase/firestore';
import { savePools } from '../../../backend/src/db/pools';
import { indexes } from '../../../firestore.indexes.json';
import {
  buildPoolQuery,
  fetchPoolPage,
  POOL_PAGE_SIZE,
} from '../../../mobile/src/api/pools';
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

describe('pool indexes', () => {
  type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

  const VALUES_BY_FIELD: Record<string, string> = {
    searchKeys: 'eth',
    network: 'base',
    dex: 'aerodrome',
  };
  const AUTOMATIC_TVL_INDEX = [{ fieldPath: 'tvlUsd', order: 'DESCENDING' }];
  const poolIndexes: IndexField[][] = [
    AUTOMATIC_TVL_INDEX,
    ...indexes
      .filter(index => index.collectionGroup === 'pools')
      .map(index => index.fields),
  ];

  const CHOICES: Partial<PoolFilter>[][] = [
    [{}, { searchKey: 'eth' }],
    [{}, { network: 'base' }],
    [{}, { dex: 'aerodrome' }],
    [{}, { includeSmallPools: true }],
    [{}, { sortField: 'volume24hUsd' }, { sortField: 'feeApr' }],
  ];
  const allFilters = CHOICES.reduce<PoolFilter[]>(
    (filters, choices) =>
      filters.flatMap(filter =>
        choices.map(choice => ({ ...filter, ...choice })),
      ),
    [DEFAULT_POOL_FILTER],
  );

  function toConstraint({ fieldPath, order, arrayConfig }: IndexField) {
    return order === 'DESCENDING'
      ? orderBy(fieldPath, 'desc')
      : where(
          fieldPath,
          arrayConfig ? 'array-contains' : '==',
          VALUES_BY_FIELD[fieldPath],
        );
  }

  /** An index serves its own fields, with or without a bound on tvlUsd. */
  function listServedQueries(fields: IndexField[]) {
    const pools = collection(getSession().firestore, 'pools');
    const unbounded = query(
      pools,
      ...fields.map(toConstraint),
      orderBy(documentId(), 'desc'),
      limit(POOL_PAGE_SIZE),
    );
    return [
      unbounded,
      query(unbounded, where('tvlUsd', '>=', SMALL_POOL_TVL_USD)),
    ];
  }

  it('serve every combination of filters and sort', () => {
    const servedQueries = poolIndexes.flatMap(listServedQueries);

    const unservedFilters = allFilters.filter(
      filter =>
        !servedQueries.some(served =>
          queryEqual(served, buildPoolQuery(getSession(), filter)),
        ),
    );

    expect(unservedFilters).toEqual([]);
  });
});
