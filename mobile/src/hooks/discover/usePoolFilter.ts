import {
  DEFAULT_POOL_FILTER,
  toPoolSearchKey,
  type PoolFilter,
} from '@rangebell/core';
import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../common/useDebouncedValue';

const SEARCH_DELAY_MS = 250;

export function usePoolFilter() {
  const [selection, setSelection] = useState(DEFAULT_POOL_FILTER);
  const [searchText, setSearchText] = useState('');
  const searchKey = useDebouncedValue(
    toPoolSearchKey(searchText),
    SEARCH_DELAY_MS,
  );
  const filter = useMemo(
    () => ({ ...selection, searchKey }),
    [selection, searchKey],
  );

  function updateFilter(changes: Partial<PoolFilter>) {
    setSelection(current => ({ ...current, ...changes }));
  }

  return { filter, updateFilter, searchText, setSearchText };
}
