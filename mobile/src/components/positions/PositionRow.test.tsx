import { HOUR_MS, type Position } from '@rangebell/core';
import { screen } from '@testing-library/react-native';
import { buildPosition, NOW } from '../../../../test/fixtures';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import PositionRow from './PositionRow';

const ABOVE_RANGE: Partial<Position> = {
  status: 'out_of_range',
  currentTick: -195890,
};

async function renderRow(overrides: Partial<Position>) {
  await renderWithApp(
    <PositionRow position={buildPosition(overrides)} onPress={jest.fn()} />,
  );
  return screen.getByTestId('position-row');
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

test('an in-range row shows the bounds and the distance to the nearer edge', async () => {
  const row = await renderRow({ currentTick: -196340 });
  expect(row).toHaveTextContent(/Min 2,505.*2,975 · 0.8% to max.*Max 2,999/);
});

test('an out-of-range row shows how far and for how long', async () => {
  const row = await renderRow({
    ...ABOVE_RANGE,
    firstSeenAt: 0,
    statusChangedAt: NOW - 4 * HOUR_MS,
  });
  expect(row).toHaveTextContent(/3,112 · 3.8% above for 4 h/);
});

test('a position first seen out of range claims no duration', async () => {
  await renderRow(ABOVE_RANGE);
  expect(screen.getByText('3,112 · 3.8% above')).toBeOnTheScreen();
});

test('the marker is left of the range when an inverted pair reaches tickUpper', async () => {
  const { token0Address, token1Address, tickUpper } = buildPosition();
  await renderRow({
    token0Address: token1Address,
    token1Address: token0Address,
    currentTick: tickUpper,
    status: 'out_of_range',
  });
  expect(screen.getByTestId('price-marker')).toHaveStyle({ left: '14.5%' });
});

test('a full range replaces both bounds', async () => {
  const row = await renderRow({ tickLower: -887220, tickUpper: 887220 });
  expect(row).toHaveTextContent(/Full range2,741$/);
});

test('the price of a drained pool is marked unreliable', async () => {
  const row = await renderRow({
    status: 'out_of_range',
    currentTick: 887271,
    priceReliable: false,
  });
  expect(row).toHaveTextContent(/Min 2,505Price unreliable · aboveMax 2,999/);
});

test('an unpriced position shows a dash for its value', async () => {
  await renderRow({ valueUsd: null });
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('a closed position says what is waiting to be collected', async () => {
  await renderRow({
    status: 'closed',
    feesUncollected0: '0',
    feesUncollected1: '500',
  });
  expect(
    screen.getByText('500 USDC is waiting to be collected'),
  ).toBeOnTheScreen();
});

test('a look-alike token is marked unverified', async () => {
  await renderRow({
    token1Address: '0x9999999999999999999999999999999999999999',
  });
  expect(screen.getByText('Unverified')).toBeOnTheScreen();
});

test('old figures state their age', async () => {
  await renderRow({ updatedAt: NOW - 3 * HOUR_MS });
  expect(screen.getByText('Updated 3 h ago')).toBeOnTheScreen();
});

test('recent figures state their age after a failed read', async () => {
  await renderRow({ updatedAt: NOW - 120_000, stale: true });
  expect(screen.getByText('Updated 2 min ago')).toBeOnTheScreen();
});
