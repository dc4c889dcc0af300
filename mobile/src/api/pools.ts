import {
  getPoolSortFields,
  poolSchema,
  SMALL_POOL_TVL_USD,
  type Pool,
  type PoolFilter,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { fetchDocuments } from './fetchDocuments';
import type { Session } from './firebase';

export const POOL_PAGE_SIZE = 50;

/** Pools are shared, so their queries need no user id. */
type Connection = Pick<Session, 'firestore'>;

/** Each combination of these filters and sort fields has an index in firestore.indexes.json. */
function buildPoolQuery({ firestore }: Connection, filter: PoolFilter) {
  const { searchKey, network, dex, includeSmallPools } = filter;
  const conditions = compact([
    searchKey !== '' && where('searchKeys', 'array-contains', searchKey),
    network !== null && where('network', '==', network),
    dex !== null && where('dex', '==', dex),
    !includeSmallPools && where('tvlUsd', '>=', SMALL_POOL_TVL_USD),
  ]);
  return query(
    collection(firestore, 'pools'),
    ...conditions,
    ...getPoolSortFields(filter).map(field => orderBy(field, 'desc')),
    orderBy(documentId(), 'desc'),
    limit(POOL_PAGE_SIZE),
  );
}

/** Fetches the pools that follow previousPool, or the first page without it. */
export function fetchPoolPage(
  connection: Connection,
  filter: PoolFilter,
  previousPool?: Pool,
): Promise<Pool[]> {
  let pageQuery = buildPoolQuery(connection, filter);
  if (previousPool) {
    const sortValues = getPoolSortFields(filter).map(
      field => previousPool[field],
    );
    pageQuery = query(pageQuery, startAfter(...sortValues, previousPool.id));
  }
  return fetchDocuments(pageQuery, poolSchema);
}
