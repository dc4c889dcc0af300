import { union, unionBy } from 'es-toolkit';
import fc from 'fast-check';
import type { FolderItem } from '../documents';
import {
  getOrderedItems,
  planFolderAdditions,
  planFolderMove,
} from './itemOrder';

const folderId = 'folder-1';
const POSITION_IDS = ['a', 'b', 'c', 'd', 'e'];
const ORDERED_ITEMS = planFolderAdditions(folderId, [], POSITION_IDS);
const indexArbitrary = fc.nat({ max: POSITION_IDS.length - 1 });

function getDisplayedIds(items: FolderItem[], memberIds = POSITION_IDS) {
  const orderedIds = getOrderedItems(folderId, items).map(
    item => item.positionId,
  );
  return union(orderedIds, memberIds).filter(id => memberIds.includes(id));
}

function applyMove(
  items: FolderItem[],
  fromIndex: number,
  toIndex: number,
  memberIds = POSITION_IDS,
) {
  const positionIds = getDisplayedIds(items, memberIds);
  const writes = planFolderMove({
    folderId,
    items,
    positionIds,
    fromIndex,
    toIndex,
  });
  return { writes, items: unionBy(writes, items, item => item.positionId) };
}

describe('planFolderAdditions', () => {
  test('appends positions in the given order', () => {
    const writes = planFolderAdditions(folderId, ORDERED_ITEMS, ['g', 'f']);
    const items = getOrderedItems(folderId, [...writes, ...ORDERED_ITEMS]);
    expect(items.map(item => item.positionId)).toEqual([
      ...POSITION_IDS,
      'g',
      'f',
    ]);
  });

  test('skips positions that the folder already holds', () => {
    expect(planFolderAdditions(folderId, ORDERED_ITEMS, ['b'])).toEqual([]);
  });
});

describe('planFolderMove', () => {
  test('any move in an ordered folder writes one item', () => {
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
        fc.pre(fromIndex !== toIndex);
        expect(
          applyMove(ORDERED_ITEMS, fromIndex, toIndex).writes,
        ).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });

  test.each([
    [2, 2],
    [0, -1],
    [4, 5],
  ])('a move from %i to %i writes nothing', (fromIndex, toIndex) => {
    expect(applyMove(ORDERED_ITEMS, fromIndex, toIndex).writes).toEqual([]);
  });

  test('the first move in a rule folder stores the order of every member', () => {
    const { writes } = applyMove([], 2, 0);
    expect(
      getOrderedItems(folderId, writes).map(item => item.positionId),
    ).toEqual(['c', 'a', 'b', 'd', 'e']);
  });

  test('a position that was absent during a move returns after the same neighbor', () => {
    const { items } = applyMove(ORDERED_ITEMS, 3, 0, ['a', 'c', 'd', 'e']);
    expect(getDisplayedIds(items)).toEqual(['e', 'a', 'b', 'c', 'd']);
  });

  test('a folder is renumbered when no order is free between two items', () => {
    const adjacentItems = POSITION_IDS.map((positionId, order) => ({
      folderId,
      positionId,
      order,
    }));
    const { items } = applyMove(adjacentItems, 4, 1);
    expect(getDisplayedIds(items)).toEqual(['a', 'e', 'b', 'c', 'd']);
  });

  test('any sequence of moves gives the same order as moving array elements', () => {
    const itemsArbitrary = fc.uniqueArray(
      fc.record({
        folderId: fc.constant(folderId),
        positionId: fc.constantFrom(...POSITION_IDS, 'absent'),
        order: fc.integer({ min: -4, max: 4 }),
      }),
      { selector: item => item.positionId },
    );
    const movesArbitrary = fc.array(fc.tuple(indexArbitrary, indexArbitrary), {
      maxLength: 50,
      size: 'max',
    });
    fc.assert(
      fc.property(itemsArbitrary, movesArbitrary, (initialItems, moves) => {
        let items: FolderItem[] = initialItems;
        const expectedIds = getDisplayedIds(items);
        for (const [fromIndex, toIndex] of moves) {
          items = applyMove(items, fromIndex, toIndex).items;
          expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
        }
        expect(getDisplayedIds(items)).toEqual(expectedIds);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
