import { planFolderAdditions } from '@rangebell/core';
import { buildFolder, buildPosition } from '../../../test/fixtures';
import { getArchiveFilter } from './getArchiveFilter';

test.each([
  ['All', null],
  [
    'a folder of closed positions',
    buildFolder({ kind: 'by_status', ruleValue: 'closed' }),
  ],
])('%s selects the whole archive', (_name, folder) => {
  expect(getArchiveFilter(folder, [], [])).toEqual({ fieldValues: {} });
});

test('a folder of an open status selects nothing', () => {
  const folder = buildFolder({ kind: 'by_status', ruleValue: 'in_range' });
  expect(getArchiveFilter(folder, [], [])).toEqual({ positionIds: [] });
});

test('any other rule folder selects by its field', () => {
  const folder = buildFolder({ kind: 'by_network', ruleValue: 'base' });
  expect(getArchiveFilter(folder, [], [])).toEqual({
    fieldValues: { network: 'base' },
  });
});

test('a manual folder selects its items that are not active', () => {
  const folder = buildFolder();
  const active = buildPosition();
  const items = planFolderAdditions(
    folder.id,
    [],
    ['closed-2', active.id, 'closed-1'],
  );
  expect(getArchiveFilter(folder, [active], items)).toEqual({
    positionIds: ['closed-2', 'closed-1'],
  });
});
