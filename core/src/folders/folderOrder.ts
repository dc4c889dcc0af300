import { partition, sortBy } from 'es-toolkit';
import { MAX_PINNED_FOLDERS, type Folder } from '../documents';

/** Pinned folders by pinOrder, then the others by sortOrder. */
export function sortFolders(folders: readonly Folder[]): Folder[] {
  const [pinned, unpinned] = partition(folders, folder => folder.pinned);
  return [
    ...sortBy(pinned, ['pinOrder', 'id']),
    ...sortBy(unpinned, ['sortOrder', 'id']),
  ];
}

export function canPinFolder(folders: readonly Folder[]): boolean {
  return folders.filter(folder => folder.pinned).length < MAX_PINNED_FOLDERS;
}

export function getNextPinOrder(folders: readonly Folder[]): number {
  return Math.max(-1, ...folders.map(folder => folder.pinOrder ?? -1)) + 1;
}

export function getNextSortOrder(folders: readonly Folder[]): number {
  return Math.max(-1, ...folders.map(folder => folder.sortOrder)) + 1;
}
