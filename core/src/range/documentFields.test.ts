import { buildPositionReading } from '../../../test/fixtures';
import { toPositionFields } from './documentFields';

test('amounts are exact decimal strings in whole tokens', () => {
  const reading = buildPositionReading({
    amount0: 1n,
    amount1: 2_303_600_000n,
  });

  expect(toPositionFields('base', reading)).toMatchObject({
    amount0: '0.000000000000000001',
    amount1: '2303.6',
  });
});

test('an emptied position is closed and keeps what it is owed', () => {
  const reading = buildPositionReading({
    liquidity: 0n,
    feesUncollected1: 500_000_000n,
  });

  expect(toPositionFields('base', reading)).toMatchObject({
    status: 'closed',
    feesUncollected1: '500',
  });
});

test('a fee finer than a basis point survives in feePips', () => {
  const reading = buildPositionReading({ feePips: 25 });

  expect(toPositionFields('base', reading)).toMatchObject({
    feeTierBps: 0,
    feePips: 25,
  });
});
