import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { collection, onSnapshot } from 'firebase/firestore';
import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import { testSession } from '../../../../test/mobile/testSession';
import { listenToQuery } from '../../api/listeners';
import { AccountContext } from '../../store/useAccount';
import { useLiveQuery } from './useLiveQuery';

type Item = { name: string };

const QUERY_KEY = ['items'];
const account = {
  userId: 'user-1',
  deviceId: 'device-1',
  getSession: async () => testSession,
  resetAccount: jest.fn(),
};
const onSnapshotMock = onSnapshot as jest.Mock;

function useItems() {
  const { data, isError } = useLiveQuery<Item[]>({
    queryKey: QUERY_KEY,
    subscribe: ({ firestore }, observer) =>
      listenToQuery(
        collection(firestore, 'items'),
        z.object({ name: z.string() }),
        observer,
      ),
  });
  return { data, isError };
}

function createWrapper(cachedItems?: Item[]) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
  queryClient.setQueryData(QUERY_KEY, cachedItems);
  return ({ children }: PropsWithChildren) => (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Emits a snapshot that inserts addedNames at the start of the result. */
async function emitSnapshot(addedNames: string[], { fromCache = false } = {}) {
  const changes = addedNames.map((name, newIndex) => ({
    type: 'added',
    newIndex,
    doc: { data: () => ({ name }) },
  }));
  const snapshot = {
    empty: changes.length === 0,
    metadata: { fromCache },
    docChanges: () => changes,
  };
  await act(async () => onSnapshotMock.mock.lastCall[2].next(snapshot));
}

test('an empty offline snapshot keeps the cached data', async () => {
  const { result } = await renderHookAsync(useItems, {
    wrapper: createWrapper([{ name: 'cached' }]),
  });

  await emitSnapshot([], { fromCache: true });

  expect(result.current).toEqual({ data: [{ name: 'cached' }], isError: true });
});

test('an empty server snapshot replaces the cached data', async () => {
  const { result } = await renderHookAsync(useItems, {
    wrapper: createWrapper([{ name: 'cached' }]),
  });

  await emitSnapshot([]);

  expect(result.current.data).toEqual([]);
});

test('a document keeps its identity when another is inserted before it', async () => {
  const { result } = await renderHookAsync(useItems, {
    wrapper: createWrapper(),
  });
  await emitSnapshot(['first']);
  const firstItem = result.current.data?.[0];

  await emitSnapshot(['second']);

  expect(result.current.data).toEqual([{ name: 'second' }, { name: 'first' }]);
  expect(result.current.data?.[1]).toBe(firstItem);
});

test('components share one listener until the last one unmounts', async () => {
  const wrapper = createWrapper();
  const firstHook = await renderHookAsync(useItems, { wrapper });
  await emitSnapshot(['first']);
  const secondHook = await renderHookAsync(useItems, { wrapper });
  const unsubscribe = onSnapshotMock.mock.results[0]?.value;

  await firstHook.unmountAsync();
  expect(unsubscribe).not.toHaveBeenCalled();
  await secondHook.unmountAsync();

  expect(onSnapshotMock).toHaveBeenCalledTimes(1);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('a listener that fails after its first snapshot is replaced', async () => {
  const { result } = await renderHookAsync(useItems, {
    wrapper: createWrapper(),
  });
  await emitSnapshot(['first']);

  await act(async () =>
    onSnapshotMock.mock.lastCall[2].error(new Error('unavailable')),
  );
  await emitSnapshot(['second']);

  expect(result.current.data).toEqual([{ name: 'second' }]);
});
