import { HOUR_MS, type Position } from '@rangebell/core';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { deleteDoc, setDoc, updateDoc } from 'firebase/firestore';
import { Linking } from 'react-native';
import {
  buildFolder,
  buildPosition,
  buildUser,
  buildWallet,
  NOW,
} from '../../../../test/fixtures';
import { fillField, pressButton } from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { saveFolderItems } from '../../api/folderItems';
import { fetchPriceHistory } from '../../api/priceHistories';
import PositionDetailScreen from './PositionDetailScreen';

jest.mock('../../api/priceHistories');
jest.mock('../../api/folderItems', () => ({
  ...jest.requireActual('../../api/folderItems'),
  saveFolderItems: jest.fn(),
}));

const positionId = buildPosition().id;

function renderScreen(
  overrides: Partial<Position> = {},
  options: Parameters<typeof renderWithApp>[1] = {},
) {
  return renderWithApp(PositionDetailScreen, {
    params: { positionId },
    positions: [buildPosition(overrides)],
    wallets: [buildWallet()],
    ...options,
  });
}

beforeEach(() => {
  jest.mocked(fetchPriceHistory).mockResolvedValue([]);
});

test('shows the price in both directions', async () => {
  await renderScreen({ currentTick: -196260 });
  expect(screen.root).toHaveTextContent(
    /USDC per WETH2,998.90.*0.00033346 WETH per USDC/,
  );
});

test('flipping swaps the bounds and the side', async () => {
  await renderScreen({ currentTick: -195890, status: 'out_of_range' });
  expect(screen.root).toHaveTextContent(
    /above your range.*Min 2,504.92Max 2,998.90/,
  );

  await pressButton('Flip price');
  expect(screen.root).toHaveTextContent(
    /below your range.*Min 0.00033346Max 0.00039921/,
  );
});

test('withdrawn principal is not labeled as fees', async () => {
  await renderScreen({ status: 'closed', feesUncollected1: '500' });
  expect(screen.getByText('To collect')).toBeOnTheScreen();
  expect(screen.queryByText('Uncollected fees')).not.toBeOnTheScreen();
});

test('shows the three performance figures', async () => {
  await renderScreen({
    performance: {
      feeApr: 0.316,
      rewardApr: null,
      timeInRangeRatio: 0.94,
      versusHoldingUsd: -212,
    },
  });
  expect(screen.root).toHaveTextContent(
    /Fee APR31.6%Time in range94.0%Against holding−\$212Since tracking began/,
  );
});

test('shows dashes until there is enough history', async () => {
  await renderScreen();
  expect(screen.root).toHaveTextContent(
    /Fee APR—Time in range—Against holding—/,
  );
});

test('a staked position shows its rewards apart from fees', async () => {
  await renderScreen({
    staked: true,
    reward: { symbol: 'AERO', amount: '120.5', valueUsd: 96.4 },
    performance: {
      feeApr: 0,
      rewardApr: 0.42,
      timeInRangeRatio: 1,
      versusHoldingUsd: 0,
    },
  });
  expect(screen.root).toHaveTextContent(
    /Rewards120.50 AERO\$96.40Fee APR0%.*Reward APR42.0%/,
  );
});

test('hiding amounts conceals token amounts and dollar values', async () => {
  await renderScreen({}, { preferences: { hideAmounts: true } });
  expect(screen.root).not.toHaveTextContent(/\$|2,303.60/);
});

test('the chart draws no line across a missing hour', async () => {
  const history = [5, 4, 2, 1].map(hoursAgo => ({
    time: NOW - hoursAgo * HOUR_MS,
    tick: -197000,
  }));
  jest.mocked(fetchPriceHistory).mockResolvedValue(history);
  await renderScreen();
  const pathCommands = screen.getByTestId('price-line').props.d.match(/[A-Z]/g);
  expect(pathCommands).toEqual(['M', 'L', 'M', 'L', 'L']);
});

test('the chart loads on retry after an error', async () => {
  jest
    .mocked(fetchPriceHistory)
    .mockRejectedValueOnce(new Error('unavailable'))
    .mockResolvedValue([{ time: NOW - HOUR_MS, tick: -197000 }]);
  await renderScreen();
  await pressButton('Retry');
  expect(screen.getByRole('img', { name: 'Price chart' })).toBeOnTheScreen();
});

test('a rejected alert change rolls back and shows an error', async () => {
  jest.mocked(updateDoc).mockRejectedValueOnce(new Error('denied'));
  await renderScreen();
  await fireEventAsync(screen.getByRole('switch'), 'valueChange', false);
  expect(screen.getByRole('switch')).toBeChecked();
  expect(
    screen.getByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
});

test('the alert switch says when the master switch overrides it', async () => {
  await renderScreen({}, { user: buildUser({ alertsEnabled: false }) });
  expect(screen.getByText('All alerts are off in Settings')).toBeOnTheScreen();
});

test('the wallet row copies the checksummed address', async () => {
  const { device } = await renderScreen();
  await pressButton(/Wallet/);
  expect(device.clipboard.setText).toHaveBeenCalledWith(
    '0x00000000000000000000000000000000000000AB',
  );
});

test('a folder chip removes the position from that folder', async () => {
  const folder = buildFolder();
  await renderScreen(
    {},
    {
      folders: [folder],
      folderItems: [{ folderId: folder.id, positionId, order: 0 }],
    },
  );
  await pressButton('Remove from Majors');
  expect(jest.mocked(deleteDoc).mock.lastCall?.[0].id).toBe(
    `${folder.id}_${positionId}`,
  );
});

test('the exchange button opens the position page', async () => {
  await renderScreen();
  await pressButton('Open in Uniswap');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://app.uniswap.org/positions/v3/base/1',
  );
});

test('a position that was found out of range states no exit time', async () => {
  await renderScreen({
    currentTick: -195890,
    status: 'out_of_range',
    firstSeenAt: NOW,
    statusChangedAt: NOW,
  });
  expect(screen.getByText('3.8% above your range')).toBeOnTheScreen();
});

test('a name typed in Add to folder becomes a folder that holds the position', async () => {
  await renderScreen();
  await pressButton('Add to folder');
  await fillField('New folder name', 'Stables');
  await pressButton('Create folder');
  const [folderRef, folder] = jest.mocked(setDoc).mock.lastCall ?? [];
  expect(folder).toMatchObject({ name: 'Stables', kind: 'manual' });
  expect(saveFolderItems).toHaveBeenCalledWith(expect.anything(), [
    expect.objectContaining({ folderId: folderRef?.id, positionId }),
  ]);
});
