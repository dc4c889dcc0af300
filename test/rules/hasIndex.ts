import { isEqual } from 'es-toolkit';
import indexFile from '../../firestore.indexes.json';

export type IndexField = {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
};

export type QueryShape = {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** The fields of ==, in and array-contains filters. */
  equalityFields: string[];
  /** The sort order, followed by the remaining fields of range filters and sums. */
  orderedFields: IndexField[];
};

const DOCUMENT_ID_FIELD = '__name__';
const AUTOMATIC_INDEXES = [
  { order: 'ASCENDING', queryScope: 'COLLECTION' },
  { order: 'DESCENDING', queryScope: 'COLLECTION' },
];

function listSingleFieldIndexes(
  { collectionGroup, queryScope }: QueryShape,
  fieldPath: string,
): IndexField[][] {
  const findOverride = (path: string) =>
    indexFile.fieldOverrides.find(
      override =>
        override.collectionGroup === collectionGroup &&
        override.fieldPath === path,
    );
  const indexes =
    (findOverride(fieldPath) ?? findOverride('*'))?.indexes ??
    AUTOMATIC_INDEXES;
  return indexes
    .filter(index => index.queryScope === queryScope)
    .map(({ order }) => [{ fieldPath, order }]);
}

function listCompositeIndexes({
  collectionGroup,
  queryScope,
}: QueryShape): IndexField[][] {
  return indexFile.indexes
    .filter(
      index =>
        index.collectionGroup === collectionGroup &&
        index.queryScope === queryScope,
    )
    .map(index => index.fields);
}

/**
 * Models the index check that Firestore makes and its emulator skips. Firestore can merge
 * indexes that end in the query's order, as long as their prefixes cover its equality filters.
 */
export function hasIndex(query: QueryShape): boolean {
  const equalityFields = query.equalityFields.filter(
    path => path !== DOCUMENT_ID_FIELD,
  );
  const orderedFields = query.orderedFields.filter(
    field => field.fieldPath !== DOCUMENT_ID_FIELD,
  );
  const fieldPaths = [
    ...equalityFields,
    ...orderedFields.map(field => field.fieldPath),
  ];

  const usableIndexes = [
    ...listCompositeIndexes(query),
    ...fieldPaths.flatMap(path => listSingleFieldIndexes(query, path)),
  ].filter(fields => {
    const prefixLength = fields.length - orderedFields.length;
    return (
      isEqual(fields.slice(prefixLength), orderedFields) &&
      fields
        .slice(0, prefixLength)
        .every(field => equalityFields.includes(field.fieldPath))
    );
  });
  const indexedPaths = usableIndexes.flat().map(field => field.fieldPath);
  return fieldPaths.every(path => indexedPaths.includes(path));
}
