import { isNotNil } from 'es-toolkit';
import type { Folder, FolderItem, Position } from '../documents';
import { isHiddenPosition, sortPositions } from '../positions';
import { getOrderedItems } from './itemOrder';

type FolderRule = Pick<Folder, 'kind' | 'ruleValue'>;

/** Null is the built-in "All" list. */
type FolderSelection = (FolderRule & Pick<Folder, 'id'>) | null;

/** The position field that each kind of rule compares with ruleValue. */
export const FOLDER_RULE_FIELDS = {
  by_status: 'status',
  by_network: 'network',
  by_dex: 'dex',
  by_wallet: 'walletId',
} as const;

function matchesFolderRule(
  { kind, ruleValue }: FolderRule,
  position: Position,
): boolean {
  return kind !== 'manual' && position[FOLDER_RULE_FIELDS[kind]] === ruleValue;
}

export function isClosedFolder(folder: FolderRule | null): boolean {
  return folder?.kind === 'by_status' && folder.ruleValue === 'closed';
}

function createMembershipPredicate(
  folder: FolderSelection,
  items: readonly FolderItem[],
): (position: Position) => boolean {
  if (folder === null) {
    return () => true;
  }
  if (folder.kind !== 'manual') {
    return position => matchesFolderRule(folder, position);
  }
  const memberIds = new Set(
    items
      .filter(item => item.folderId === folder.id)
      .map(item => item.positionId),
  );
  return position => memberIds.has(position.id);
}

/** Returns the folder's positions in input order. Hidden positions are in no folder. */
export function getFolderMembers(
  folder: FolderSelection,
  positions: readonly Position[],
  items: readonly FolderItem[],
): Position[] {
  return positions
    .filter(createMembershipPredicate(folder, items))
    .filter(position => !isHiddenPosition(position));
}

/** Returns the folder's positions in the user's order, then the unordered ones by urgency. */
export function getFolderPositions(
  folder: FolderSelection,
  positions: readonly Position[],
  items: readonly FolderItem[],
): Position[] {
  const members = getFolderMembers(folder, positions, items);
  const memberById = new Map(members.map(member => [member.id, member]));
  const orderedItems = folder ? getOrderedItems(folder.id, items) : [];
  const orderedMembers = new Set(
    orderedItems.map(item => memberById.get(item.positionId)).filter(isNotNil),
  );
  const unorderedMembers = members.filter(
    member => !orderedMembers.has(member),
  );
  return [...orderedMembers, ...sortPositions(unorderedMembers, 'urgency')];
}
