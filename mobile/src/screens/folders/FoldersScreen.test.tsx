import { fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildFolder, buildPosition } from '../../../../test/fixtures';
import { fillField, pressButton } from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { saveFolder, updateFolder } from '../../api/folders';
import FoldersScreen from './FoldersScreen';

jest.mock('../../api/folders', () => ({
  ...jest.requireActual('../../api/folders'),
  saveFolder: jest.fn(),
  updateFolder: jest.fn(),
}));

const SESSION = expect.anything();

function buildPinnedFolders(count: number) {
  return range(count).map(index =>
    buildFolder({
      id: `pinned-${index}`,
      name: `Pinned ${index}`,
      pinned: true,
      pinOrder: index,
    }),
  );
}

async function selectChip(name: string) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

test('a row shows its count, value and out-of-range count', async () => {
  await renderWithApp(FoldersScreen, {
    folders: [buildFolder({ kind: 'by_network', ruleValue: 'base' })],
    positions: [
      buildPosition({ positionKey: '1', valueUsd: 10_000 }),
      buildPosition({
        positionKey: '2',
        valueUsd: 2500,
        status: 'out_of_range',
      }),
      buildPosition({ network: 'arbitrum', status: 'out_of_range' }),
    ],
  });

  expect(screen.getByText('By network · 2 positions')).toBeOnTheScreen();
  expect(screen.getByText('$12.5K')).toBeOnTheScreen();
  expect(screen.getByText('1 out')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter a folder name'],
  ['x'.repeat(41), 'Use at most 40 characters for the name'],
])(
  'the name "%s" gets a message and stays in the field',
  async (name, expectedMessage) => {
    await renderWithApp(FoldersScreen);
    await pressButton('New folder');

    await fillField('Folder name', name);
    await pressButton('Create folder');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue(name);
    expect(saveFolder).not.toHaveBeenCalled();
  },
);

test('choosing a rule keeps a typed name', async () => {
  await renderWithApp(FoldersScreen);
  await pressButton('New folder');
  await fillField('Folder name', '要注意');

  await selectChip('Exchange');
  await selectChip('Aerodrome');
  await pressButton('Create folder');

  expect(saveFolder).toHaveBeenCalledWith(
    SESSION,
    expect.objectContaining({
      name: '要注意',
      kind: 'by_dex',
      ruleValue: 'aerodrome',
    }),
  );
});

test('a by-wallet folder cannot be created without a wallet', async () => {
  await renderWithApp(FoldersScreen);
  await pressButton('New folder');

  await selectChip('Wallet');

  expect(screen.getByRole('button', { name: 'Create folder' })).toBeDisabled();
});

test('retrying a failed creation writes the same folder id', async () => {
  jest.mocked(saveFolder).mockRejectedValueOnce(new Error('timeout'));
  await renderWithApp(FoldersScreen);
  await pressButton('New folder');
  await fillField('Folder name', 'Majors');

  await pressButton('Create folder');
  await pressButton('Create folder');

  const [firstId, secondId] = jest
    .mocked(saveFolder)
    .mock.calls.map(([, folder]) => folder.id);
  expect(firstId).toBeDefined();
  expect(secondId).toBe(firstId);
});

test('the fifth pinned folder goes after the others', async () => {
  await renderWithApp(FoldersScreen, {
    folders: [...buildPinnedFolders(4), buildFolder()],
  });

  await pressButton('Pin Majors');

  expect(updateFolder).toHaveBeenCalledWith(SESSION, 'folder-1', {
    pinned: true,
    pinOrder: 4,
  });
});

test('a sixth pin is refused with a warning haptic', async () => {
  const { device } = await renderWithApp(FoldersScreen, {
    folders: [...buildPinnedFolders(5), buildFolder()],
  });

  await pressButton('Pin Majors');

  expect(device.haptics.trigger).toHaveBeenCalledWith('warning');
  expect(updateFolder).not.toHaveBeenCalled();
});

test('a failed pin can be retried', async () => {
  jest.mocked(updateFolder).mockRejectedValueOnce(new Error('rejected'));
  await renderWithApp(FoldersScreen, { folders: [buildFolder()] });
  await pressButton('Pin Majors');

  await pressButton('Retry');

  expect(updateFolder).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Retry')).toBeNull();
});
