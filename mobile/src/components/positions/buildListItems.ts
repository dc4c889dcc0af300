import type { Position } from '@rangebell/core';
import type { PositionGroups } from '../../hooks/positions/usePositionGroups';

export type ListItem =
  Position | 'empty' | 'closedHeader' | 'closedFooter' | 'hiddenHeader';

function buildClosedItems({
  archive,
  isExpanded,
  positions,
}: PositionGroups['closed']): ListItem[] {
  if (archive.count === 0) {
    return [];
  }
  return isExpanded
    ? ['closedHeader', ...positions, 'closedFooter']
    : ['closedHeader'];
}

function buildHiddenItems({
  isExpanded,
  positions,
}: PositionGroups['hidden']): ListItem[] {
  if (positions.length === 0) {
    return [];
  }
  return isExpanded ? ['hiddenHeader', ...positions] : ['hiddenHeader'];
}

/** Flattens the rows and both groups, so that one list virtualizes them all. */
export function buildListItems(
  positions: Position[],
  groups: PositionGroups,
  isClosedOnly: boolean,
): ListItem[] {
  const closedItems = buildClosedItems(groups.closed);
  const isEmpty =
    positions.length === 0 && !(isClosedOnly && closedItems.length > 0);
  const mainItems: ListItem[] = isEmpty ? ['empty'] : positions;
  return [...mainItems, ...closedItems, ...buildHiddenItems(groups.hidden)];
}
