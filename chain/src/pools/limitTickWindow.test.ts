import { range } from 'es-toolkit';
import { limitTickWindow } from './limitTickWindow';

const TICK_WINDOW = { tickLower: -150_000, tickUpper: 150_000 };

describe('limitTickWindow', () => {
  it('keeps the window of an ordinary pool', () => {
    expect(limitTickWindow(TICK_WINDOW, range(-9000, 9000, 10), 0)).toEqual(
      TICK_WINDOW,
    );
  });

  it('keeps the 4,000 nearest ticks on each side of the price', () => {
    expect(limitTickWindow(TICK_WINDOW, range(-100_000, 100_000), 500)).toEqual(
      { tickLower: -3499, tickUpper: 4501 },
    );
  });
});
