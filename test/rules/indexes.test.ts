import { basename } from 'node:path';
import { DEFAULT_POOL_FILTER, type PoolFilter } from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import { query } from 'firebase/firestore';
import indexFile from '../../firestore.indexes.json';
import { listenToLatestAlertEvents } from '../../mobile/src/api/alerts';
import {
  countArchivedPositions,
  fetchArchivePage,
} from '../../mobile/src/api/archivedPositions';
import type { Session } from '../../mobile/src/api/firebase';
import { fetchPoolPage } from '../../mobile/src/api/pools';
import { listenToActivePositions } from '../../mobile/src/api/positions';
import { listenToWallets } from '../../mobile/src/api/wallets';
import { hasIndex, type IndexField, type QueryShape } from './hasIndex';
import { readSourceFiles } from './readSourceFiles';

// The backend's queries are checked in every backend test, by createIndexCheck.
// The app's are built here on a Firestore mock that records their constraints.
jest.mock('firebase/firestore', () => ({
  ...jest.createMockFromModule<object>('firebase/firestore'),
  collection: (_parent: unknown, name: string) => name,
  documentId: () => '__name__',
  where: (fieldPath: string, operator: string) =>
    ['==', 'in', 'array-contains'].includes(operator)
      ? { equality: fieldPath }
      : { range: { fieldPath, order: 'ASCENDING' } },
  orderBy: (fieldPath: string, direction?: string) => ({
    sort: {
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    },
  }),
  getDocsFromServer: async () => ({ docs: [] }),
  getCountFromServer: async () => ({ data: () => ({ count: 0 }) }),
}));

type MockConstraint =
  { equality?: string; range?: IndexField; sort?: IndexField } | undefined;

const session = {} as Session;
const observer = { next: jest.fn(), error: jest.fn() };

function getLastQueryShape(): QueryShape {
  const [collectionGroup, ...constraints]: [string, ...MockConstraint[]] = (
    query as jest.Mock
  ).mock.lastCall;
  const sortFields = constraints.flatMap(constraint => constraint?.sort ?? []);
  const rangeFields = constraints.flatMap(
    constraint => constraint?.range ?? [],
  );
  return {
    collectionGroup,
    queryScope: 'COLLECTION',
    equalityFields: constraints.flatMap(
      constraint => constraint?.equality ?? [],
    ),
    orderedFields: uniqBy(
      [...sortFields, ...rangeFields],
      field => field.fieldPath,
    ),
  };
}

function listPoolFilters(): PoolFilter[] {
  const variations: Partial<PoolFilter>[][] = [
    [{ network: 'base' }],
    [{ dex: 'aerodrome' }],
    [{ searchKey: 'eth' }],
    [{ includeSmallPools: true }],
    [{ sortField: 'volume24hUsd' }, { sortField: 'feeApr' }],
  ];
  return variations.reduce<PoolFilter[]>(
    (filters, changes) =>
      filters.flatMap(filter => [
        filter,
        ...changes.map(change => ({ ...filter, ...change })),
      ]),
    [DEFAULT_POOL_FILTER],
  );
}

const ARCHIVE_FILTERS = [
  {},
  { network: 'base' },
  { dex: 'aerodrome' },
  { walletId: '0x1' },
].map(fieldValues => ({ fieldValues }));

const QUERIES_BY_FILE: Record<string, (() => unknown)[]> = {
  'alerts.ts': [() => listenToLatestAlertEvents(session, observer)],
  'archivedPositions.ts': ARCHIVE_FILTERS.flatMap(filter => [
    () => fetchArchivePage(session, filter, {}),
    () => countArchivedPositions(session, filter),
  ]),
  'pools.ts': listPoolFilters().map(
    filter => () => fetchPoolPage(session, filter),
  ),
  'positions.ts': [() => listenToActivePositions(session, observer)],
  'wallets.ts': [() => listenToWallets(session, observer)],
};

test.each(Object.entries(QUERIES_BY_FILE))(
  'every query of api/%s has an index',
  async (_fileName, queryRunners) => {
    const shapes: QueryShape[] = [];
    for (const runQuery of queryRunners) {
      jest.mocked(query).mockClear();
      await runQuery();
      shapes.push(getLastQueryShape());
    }

    expect(shapes.filter(shape => !hasIndex(shape))).toEqual([]);
  },
);

test('every app file that filters or sorts is listed above', () => {
  const fileNames = readSourceFiles()
    .filter(
      ({ path, text }) =>
        path.startsWith('mobile/') && /\b(where|orderBy)\(/.test(text),
    )
    .map(({ path }) => basename(path));

  expect(fileNames.sort()).toEqual(Object.keys(QUERIES_BY_FILE));
});

test.each<[string, Partial<QueryShape>]>([
  ['an exempt field', { equalityFields: ['updatedAt'] }],
  [
    'a filter without a composite index',
    {
      equalityFields: ['status'],
      orderedFields: [{ fieldPath: 'statusChangedAt', order: 'DESCENDING' }],
    },
  ],
  [
    'the opposite direction',
    {
      equalityFields: ['archived'],
      orderedFields: [{ fieldPath: 'statusChangedAt', order: 'ASCENDING' }],
    },
  ],
  [
    'a collection group',
    { equalityFields: ['archived'], queryScope: 'COLLECTION_GROUP' },
  ],
])('hasIndex rejects a positions query on %s', (_name, overrides) => {
  expect(
    hasIndex({
      collectionGroup: 'positions',
      queryScope: 'COLLECTION',
      equalityFields: [],
      orderedFields: [],
      ...overrides,
    }),
  ).toBe(false);
});

test.each([
  'alertEvents',
  'chainCache',
  'deletedAccounts',
  'outboxes',
  'pools',
  'priceHistories',
  'rateLimits',
  'searchTerms',
  'transferredPositions',
  'watchShards',
  'widgetTokens',
])('%s has a TTL policy', collectionGroup => {
  expect(indexFile.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});

// `firebase firestore:indexes` exports "ttl": false, and Firestore refuses a TTL update on a wildcard.
test('no wildcard override has a ttl key', () => {
  expect(
    indexFile.fieldOverrides.filter(
      override => override.fieldPath === '*' && 'ttl' in override,
    ),
  ).toEqual([]);
});
