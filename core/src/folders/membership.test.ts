import { buildFolder, buildPosition } from '../../../test/fixtures';
import type { FolderKind } from '../documents';
import { planFolderAdditions } from './itemOrder';
import { getFolderMembers, getFolderPositions } from './membership';

const OTHER_ADDRESS = '0x9999999999999999999999999999999999999999';
const first = buildPosition({ positionKey: '1' });
const second = buildPosition({ positionKey: '2' });
const outOfRange = buildPosition({ positionKey: '3', status: 'out_of_range' });
const baseFolder = buildFolder({ kind: 'by_network', ruleValue: 'base' });

test.each<[FolderKind, string]>([
  ['by_status', 'out_of_range'],
  ['by_network', 'arbitrum'],
  ['by_dex', 'pancakeswap'],
  ['by_wallet', OTHER_ADDRESS],
])('a %s folder holds only the matching positions', (kind, ruleValue) => {
  const matching = buildPosition({
    status: 'out_of_range',
    network: 'arbitrum',
    dex: 'pancakeswap',
    walletId: OTHER_ADDRESS,
  });
  const folder = buildFolder({ kind, ruleValue });
  expect(getFolderMembers(folder, [first, matching], [])).toEqual([matching]);
});

test('a manual folder holds its own items in their order', () => {
  const folder = buildFolder();
  const items = [
    ...planFolderAdditions(folder.id, [], [second.id, first.id]),
    ...planFolderAdditions('other-folder', [], [outOfRange.id]),
  ];
  expect(
    getFolderPositions(folder, [first, second, outOfRange], items),
  ).toEqual([second, first]);
});

test('an item does not keep a position in a rule folder that it no longer matches', () => {
  const folder = buildFolder({ kind: 'by_status', ruleValue: 'out_of_range' });
  const items = planFolderAdditions(folder.id, [], [first.id]);
  expect(getFolderPositions(folder, [first], items)).toEqual([]);
});

test('new members of a rule folder follow the ordered ones, by urgency', () => {
  const items = planFolderAdditions(baseFolder.id, [], [second.id]);
  expect(
    getFolderPositions(baseFolder, [first, second, outOfRange], items),
  ).toEqual([second, outOfRange, first]);
});

test.each([
  ['All', null],
  ['a rule folder', baseFolder],
])('%s excludes hidden positions', (_name, folder) => {
  const hidden = buildPosition({
    token0Address: OTHER_ADDRESS,
    token1Address: OTHER_ADDRESS,
    token0Symbol: 'claim.example',
  });
  expect(getFolderMembers(folder, [hidden, second], [])).toEqual([second]);
});
