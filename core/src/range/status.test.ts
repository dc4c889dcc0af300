import { getPositionStatus } from './status';

const position = { tickLower: -10, tickUpper: 10, liquidity: 1n };

test.each([
  [-11, 'out_of_range'],
  [-10, 'in_range'],
  [9, 'in_range'],
  [10, 'out_of_range'],
])('tick %i of range [-10, 10) is %s', (currentTick, expectedStatus) => {
  expect(getPositionStatus(position, currentTick)).toBe(expectedStatus);
});

test('zero liquidity is closed even inside the range', () => {
  expect(getPositionStatus({ ...position, liquidity: 0n }, 0)).toBe('closed');
});
