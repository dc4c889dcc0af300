import assert from 'node:assert';
import { InterceptingCall, type Interceptor } from '@grpc/grpc-js';
import { partition, uniqBy } from 'es-toolkit';
import { hasIndex, type QueryShape } from './hasIndex';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS'];

/** The parts of Firestore's gRPC requests that decide which index a query needs. */
type FieldReference = { field: { fieldPath: string } };
type FieldFilter = FieldReference & { op: string };
type Filter = {
  compositeFilter?: { filters: Filter[] };
  fieldFilter?: FieldFilter;
  unaryFilter?: FieldFilter;
};
type StructuredQuery = {
  from: [{ collectionId: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: (FieldReference & { direction: string })[];
};
type QueryRequest = {
  structuredQuery?: StructuredQuery;
  aggregations?: { sum?: FieldReference }[];
  structuredAggregationQuery?: QueryRequest;
};

function listFieldFilters({
  compositeFilter,
  fieldFilter,
  unaryFilter,
}: Filter = {}): FieldFilter[] {
  const filter = fieldFilter ?? unaryFilter;
  return filter
    ? [filter]
    : (compositeFilter?.filters ?? []).flatMap(listFieldFilters);
}

function getQueryShape(
  { from: [source], where, orderBy = [] }: StructuredQuery,
  sums: FieldReference[],
): QueryShape {
  const [equalityFilters, rangeFilters] = partition(
    listFieldFilters(where),
    filter => EQUALITY_OPERATORS.includes(filter.op),
  );
  const orderedFields = [
    ...orderBy.map(({ field, direction }) => ({ ...field, order: direction })),
    ...[...rangeFilters, ...sums].map(({ field }) => ({
      ...field,
      order: 'ASCENDING',
    })),
  ];
  return {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: equalityFilters.map(({ field }) => field.fieldPath),
    orderedFields: uniqBy(orderedFields, field => field.fieldPath),
  };
}

/** Checks every query that the Admin SDK sends against firestore.indexes.json. */
export function createIndexCheck() {
  const unindexedQueries: QueryShape[] = [];

  function checkRequest(request: QueryRequest) {
    const { structuredQuery, aggregations = [] } =
      request.structuredAggregationQuery ?? request;
    const sums = aggregations.flatMap(aggregation => aggregation.sum ?? []);
    const query = structuredQuery && getQueryShape(structuredQuery, sums);
    if (query && !hasIndex(query)) {
      unindexedQueries.push(query);
    }
  }

  const interceptor: Interceptor = (options, nextCall) =>
    new InterceptingCall(nextCall(options), {
      sendMessage(request, next) {
        checkRequest(request);
        next(request);
      },
    });

  function assertAllIndexed() {
    assert(
      unindexedQueries.length === 0,
      `firestore.indexes.json has no index for ${JSON.stringify(unindexedQueries[0])}`,
    );
  }

  return { interceptor, assertAllIndexed };
}
