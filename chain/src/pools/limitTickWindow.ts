import type { TickRange } from '@rangebell/core';
import { partition } from 'es-toolkit';

/** Anyone can initialize 300,000 ticks of a pool, and reading them would outlast the block's state. */
const MAX_TICKS_PER_SIDE = 4000;

/** Narrows tickWindow until each side of currentTick holds at most MAX_TICKS_PER_SIDE of ticks, which are ascending. */
export function limitTickWindow(
  tickWindow: TickRange,
  ticks: number[],
  currentTick: number,
): TickRange {
  const [ticksBelow, ticksAbove] = partition(
    ticks,
    tick => tick <= currentTick,
  );
  return {
    tickLower: ticksBelow.at(-MAX_TICKS_PER_SIDE) ?? tickWindow.tickLower,
    tickUpper: ticksAbove.at(MAX_TICKS_PER_SIDE) ?? tickWindow.tickUpper,
  };
}
