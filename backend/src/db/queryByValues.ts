import { chunk } from 'es-toolkit';
import type { FieldPath, Query, Transaction } from 'firebase-admin/firestore';

const MAX_IN_FILTER_VALUES = 30;

/** Splits an `in` filter into as many queries as Firestore's limit requires. */
export function splitInFilter<Model>(
  query: Query<Model>,
  field: string | FieldPath,
  values: (string | number)[],
): Query<Model>[] {
  return chunk(values, MAX_IN_FILTER_VALUES).map(page =>
    query.where(field, 'in', page),
  );
}

export async function queryByValues<Model>(
  transaction: Transaction,
  query: Query<Model>,
  field: string | FieldPath,
  values: string[],
) {
  const snapshots = await Promise.all(
    splitInFilter(query, field, values).map(page => transaction.get(page)),
  );
  return snapshots.flatMap(snapshot => snapshot.docs);
}
