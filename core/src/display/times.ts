import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';

const SECONDS = { sizeMs: SECOND_MS, suffix: 's' };
const DURATION_UNITS = [
  { sizeMs: DAY_MS, suffix: 'd' },
  { sizeMs: HOUR_MS, suffix: 'h' },
  { sizeMs: MINUTE_MS, suffix: 'min' },
];

/** Rounds down to the largest whole unit: "4 s", "12 min", "3 h" or "2 d". */
export function formatDuration(durationMs: number): string {
  const unit =
    DURATION_UNITS.find(({ sizeMs }) => durationMs >= sizeMs) ?? SECONDS;
  // The phone's clock can be behind the server's.
  const unitCount = Math.max(0, Math.floor(durationMs / unit.sizeMs));
  return `${unitCount} ${unit.suffix}`;
}

/** "25 Dec", with the year when it differs from that of now. */
export function formatDate(time: number, now: number): string {
  const date = dayjs(time);
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "14:05", with the date when it differs from that of now. */
export function formatTime(time: number, now: number): string {
  const date = dayjs(time);
  const clockTime = date.format('HH:mm');
  return date.isSame(now, 'day')
    ? clockTime
    : `${formatDate(time, now)} ${clockTime}`;
}
