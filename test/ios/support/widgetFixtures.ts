import path from 'node:path';
import {
  buildWidgetSnapshot,
  planFolderAdditions,
  type WidgetSnapshot,
  type WidgetSource,
  type WidgetState,
} from '@rangebell/core';
import { range } from 'es-toolkit';
import { buildFolder, buildPosition } from '../../fixtures';
import { IOS_DIRECTORY } from './paths';

const majors = buildFolder({ id: 'majors', name: 'Majors' });
const stables = buildFolder({ id: 'stables', name: 'Stables' });

/** Majors holds positions 1 to 12, in that order. Stables is empty. */
function buildSource(outOfRangeKeys: number[], time: string): WidgetSource {
  const positions = range(1, 13).map(key =>
    buildPosition({
      positionKey: `${key}`,
      status: outOfRangeKeys.includes(key) ? 'out_of_range' : 'in_range',
      updatedAt: Date.parse(`2027-01-05T${time}Z`),
    }),
  );
  const positionIds = positions.map(position => position.id);
  const items = planFolderAdditions(majors.id, [], positionIds);
  return { positions, items, networkChecks: [] };
}

export const FIXTURES: Record<string, WidgetState | WidgetSnapshot> = {
  stateAllInRange: {
    token: 'widget-token',
    defaultFolderId: majors.id,
    snapshots: [majors, stables].map(folder =>
      buildWidgetSnapshot(folder, buildSource([], '09:00')),
    ),
  },
  snapshotOneOutOfRange: buildWidgetSnapshot(majors, buildSource([7], '09:30')),
  snapshotTwoOutOfRange: buildWidgetSnapshot(
    majors,
    buildSource([7, 12], '08:00'),
  ),
  snapshotThreeOutOfRange: buildWidgetSnapshot(
    majors,
    buildSource([3, 7, 12], '09:00'),
  ),
};

export function getFixturePath(name: string): string {
  return path.join(
    IOS_DIRECTORY,
    `WidgetCore/Tests/WidgetCoreTests/Fixtures/${name}.json`,
  );
}
