import {
  FOLDER_RULE_FIELDS,
  getOrderedItems,
  isClosedFolder,
  type Folder,
  type FolderItem,
  type Position,
} from '@rangebell/core';
import { difference } from 'es-toolkit';
import type { ArchiveFilter } from '../api/archivedPositions';

/** Selects a folder's archived positions. A null folder is "All". */
export function getArchiveFilter(
  folder: Folder | null,
  activePositions: Position[],
  items: FolderItem[],
): ArchiveFilter {
  if (folder === null || isClosedFolder(folder)) {
    return { fieldValues: {} };
  }
  switch (folder.kind) {
    case 'manual':
      return {
        positionIds: difference(
          getOrderedItems(folder.id, items).map(item => item.positionId),
          activePositions.map(position => position.id),
        ),
      };
    case 'by_status':
      return { positionIds: [] };
    default:
      return {
        fieldValues: { [FOLDER_RULE_FIELDS[folder.kind]]: folder.ruleValue },
      };
  }
}
