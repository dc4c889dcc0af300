import { range } from 'es-toolkit';
import { buildFolder } from '../../../test/fixtures';
import {
  canPinFolder,
  getNextPinOrder,
  getNextSortOrder,
  sortFolders,
} from './folderOrder';

const folders = [
  buildFolder({ id: 'a', sortOrder: 7 }),
  buildFolder({ id: 'b', sortOrder: 0, pinned: true, pinOrder: 4 }),
  buildFolder({ id: 'c', sortOrder: 1 }),
  buildFolder({ id: 'd', sortOrder: 3, pinned: true, pinOrder: 2 }),
];

test('pinned folders come first by pinOrder, then the others by sortOrder', () => {
  expect(sortFolders(folders).map(folder => folder.id)).toEqual([
    'd',
    'b',
    'c',
    'a',
  ]);
});

test.each([
  [4, true],
  [5, false],
])('with %i pinned folders, canPinFolder is %p', (pinnedCount, expected) => {
  const pinned = range(pinnedCount).map(pinOrder =>
    buildFolder({ pinned: true, pinOrder }),
  );
  expect(canPinFolder([...pinned, buildFolder()])).toBe(expected);
});

test('a newly pinned folder follows the pinned ones', () => {
  expect(getNextPinOrder(folders)).toBe(5);
});

test('a new folder follows the existing ones', () => {
  expect(getNextSortOrder(folders)).toBe(8);
});
