import type { Position, Wallet } from '@rangebell/core';
import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import {
  buildFolder,
  buildPosition,
  buildWallet,
} from '../../../../test/fixtures';
import { pressButton } from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import * as TokenPairAvatarModule from '../../components/tokens/TokenPairAvatar';
import { ACTIVE_POSITIONS_QUERY_KEY } from '../../hooks/positions/useActivePositions';
import PositionsScreen from './PositionsScreen';

const OTHER_ADDRESS = '0x9999999999999999999999999999999999999999';
const small = buildPosition({
  positionKey: '1',
  token0Symbol: 'SMALL',
  valueUsd: 1000,
  feesUsd: 10,
});
const large = buildPosition({
  positionKey: '2',
  token0Symbol: 'LARGE',
  valueUsd: 2000,
  feesUsd: 5,
  dex: 'aerodrome',
});
const unpriced = buildPosition({
  positionKey: '3',
  token0Symbol: 'UNPRICED',
  valueUsd: null,
  feesUsd: null,
});
const aerodromeFolder = buildFolder({
  name: 'Aero',
  kind: 'by_dex',
  ruleValue: 'aerodrome',
});

function renderScreen(options: Parameters<typeof renderWithApp>[1] = {}) {
  return renderWithApp(PositionsScreen, {
    wallets: [buildWallet()],
    positions: [small, large, unpriced],
    folders: [aerodromeFolder],
    ...options,
  });
}

function getRowSymbols(): string[] {
  return screen
    .queryAllByText(/\/USDC$/)
    .map(text => text.props.children.split('/')[0]);
}

// FlashList schedules state updates that would otherwise run outside act().
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

test('the summary totals the priced positions and counts the unpriced', async () => {
  await renderScreen();
  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /1 unpriced.*\$3,000.00.*3 of 3.*\$15.00/,
  );
});

test('hiding amounts leaves no dollar figure on screen', async () => {
  await renderScreen();
  await fireEventAsync.press(
    screen.getByRole('switch', { name: /hide amounts/ }),
  );
  expect(screen.queryAllByText(/\$/)).toEqual([]);
});

test('tabs list pinned folders, then the others, then All', async () => {
  const pinnedFolder = buildFolder({
    id: 'pinned',
    pinned: true,
    pinOrder: 0,
    sortOrder: 1,
  });
  await renderScreen({ folders: [aerodromeFolder, pinnedFolder] });
  const labels = screen
    .getAllByRole('tab')
    .map(tab => within(tab).getByText(/./).props.children);
  expect(labels).toEqual(['Majors 0', 'Aero 1', 'All 3']);
});

test('a folder tab shows only its positions', async () => {
  await renderScreen();
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Aero 1' }));
  expect(getRowSymbols()).toEqual(['LARGE']);
});

test('an unknown folder id shows All', async () => {
  await renderScreen({ params: { folderId: 'deleted' } });
  expect(screen.getByRole('tab', { name: 'All 3' })).toBeSelected();
});

test('All follows the saved sort', async () => {
  await renderScreen({ preferences: { positionSort: 'value' } });
  expect(getRowSymbols()).toEqual(['LARGE', 'SMALL', 'UNPRICED']);
});

test('a search narrows the rows', async () => {
  await renderScreen();
  await pressButton('Search positions');
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'aero');
  expect(getRowSymbols()).toEqual(['LARGE']);
});

test.each([
  [1, 0],
  [2, 3],
])(
  'with %i wallets, %i rows name theirs',
  async (walletCount, expectedCount) => {
    const wallets = [buildWallet(), buildWallet({ address: OTHER_ADDRESS })];
    await renderScreen({ wallets: wallets.slice(0, walletCount) });
    expect(screen.queryAllByText(/^Main/)).toHaveLength(expectedCount);
  },
);

test('one changed position re-renders one row', async () => {
  // Every render of a row renders its avatar once.
  const renderAvatar = jest.spyOn(TokenPairAvatarModule, 'default');
  const { queryClient } = await renderScreen();
  const changed: Position = { ...unpriced, status: 'out_of_range' };
  renderAvatar.mockClear();

  await act(async () =>
    queryClient.setQueryData(ACTIVE_POSITIONS_QUERY_KEY, [
      small,
      large,
      changed,
    ]),
  );

  expect(renderAvatar.mock.calls.map(([props]) => props.pool)).toEqual([
    changed,
  ]);
});

describe('a spam position', () => {
  const spam = buildPosition({
    token0Address: OTHER_ADDRESS,
    token1Address: OTHER_ADDRESS,
    token0Symbol: 'claim.example',
  });

  test('is not listed', async () => {
    await renderScreen({ positions: [spam, large] });
    expect(getRowSymbols()).toEqual(['LARGE']);
  });

  test('appears when the Hidden group is expanded', async () => {
    await renderScreen({ positions: [spam, large] });
    await pressButton(/Hidden/);
    expect(getRowSymbols()).toEqual(['LARGE', 'claim.example']);
  });
});

describe('with no positions', () => {
  test.each<[Wallet['scanState'], string]>([
    ['scanning', 'Looking for positions'],
    ['failed', 'Nothing found so far'],
    ['done', 'No positions found on supported exchanges'],
  ])('a %s scan says %p', async (scanState, expectedTitle) => {
    await renderScreen({
      positions: [],
      wallets: [buildWallet({ scanState })],
    });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('the help says that positions in vaults are not found', async () => {
    await renderScreen({ positions: [] });
    expect(
      screen.getByText(/held by a vault .* are not found/),
    ).toBeOnTheScreen();
  });

  test('and no wallet, the button leads to Wallets', async () => {
    const { navigationRef } = await renderScreen({
      positions: [],
      wallets: [],
    });
    await pressButton('Add a wallet');
    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      screen: 'Wallets',
    });
  });
});
