import { planFolderAdditions } from '@rangebell/core';
import { screen } from '@testing-library/react-native';
import { buildFolder, buildPosition } from '../../../../test/fixtures';
import { runVoiceOverAction } from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { deleteFolderItem, saveFolderItems } from '../../api/folderItems';
import FolderScreen from './FolderScreen';

jest.mock('../../api/folderItems', () => ({
  ...jest.requireActual('../../api/folderItems'),
  deleteFolderItem: jest.fn(),
  saveFolderItems: jest.fn(),
}));

const folder = buildFolder();
const lastPosition = buildPosition({ positionKey: '3' });
const positions = [
  buildPosition({ positionKey: '1' }),
  buildPosition({ positionKey: '2' }),
  lastPosition,
];
const folderItems = planFolderAdditions(
  folder.id,
  [],
  positions.map(position => position.id),
);
const appData = {
  folders: [folder],
  positions,
  folderItems,
  params: { folderId: folder.id },
};

function getDisplayedKeys(): string[] {
  return screen
    .getAllByText(/#\d/)
    .map(element => element.props.children.at(-1));
}

test('a VoiceOver move writes one folder item', async () => {
  await renderWithApp(FolderScreen, appData);

  await runVoiceOverAction(/#3/, 'moveUp');

  expect(saveFolderItems).toHaveBeenCalledWith(expect.anything(), [
    expect.objectContaining({ positionId: lastPosition.id }),
  ]);
});

test('an offline move is refused and rolled back', async () => {
  await renderWithApp(FolderScreen, { ...appData, isOnline: false });

  await runVoiceOverAction(/#1/, 'moveDown');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getDisplayedKeys()).toEqual(['1', '2', '3']);
});

test('a position can be removed from a manual folder', async () => {
  await renderWithApp(FolderScreen, appData);

  await runVoiceOverAction(/#3/, 'remove');

  expect(deleteFolderItem).toHaveBeenCalledWith(expect.anything(), {
    folderId: folder.id,
    positionId: lastPosition.id,
  });
});

test('the first row of a rule folder can only move down', async () => {
  await renderWithApp(FolderScreen, {
    ...appData,
    folders: [buildFolder({ kind: 'by_network', ruleValue: 'base' })],
  });

  expect(screen.getByRole('button', { name: /#1/ })).toHaveProp(
    'accessibilityActions',
    [{ name: 'moveDown', label: 'Move down' }],
  );
});

test('a deleted folder says so', async () => {
  await renderWithApp(FolderScreen, { ...appData, folders: [] });

  expect(screen.getByText('This folder was deleted')).toBeOnTheScreen();
});
