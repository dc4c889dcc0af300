import { sortBy, uniqBy } from 'es-toolkit';
import type { PriceHistory } from '../documents';
import { DAY_MS } from '../durations';

export const PRICE_HISTORY_RETENTION_MS = 7 * DAY_MS;

export type HourlyTick = PriceHistory['points'][number];

/** Keeps the first point of each hour, oldest first, within the retention before time. */
export function mergePricePoints(
  storedPoints: HourlyTick[],
  newPoints: HourlyTick[],
  time: number,
): HourlyTick[] {
  const points = uniqBy([...storedPoints, ...newPoints], point => point.time);
  return sortBy(points, ['time']).filter(
    point => point.time >= time - PRICE_HISTORY_RETENTION_MS,
  );
}
