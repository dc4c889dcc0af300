import { attempt } from 'es-toolkit';
import type { User } from '../documents';
import { MINUTE_MS } from '../durations';
import type { AlertConditions } from './decideAlert';

/** Formats an instant as "HH:mm", which sorts like the time of day. */
function createTimeOfDayFormat(timeZone: string) {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

function isWithinHours(timeOfDay: string, start: string, end: string) {
  return start <= end
    ? start <= timeOfDay && timeOfDay < end
    : start <= timeOfDay || timeOfDay < end;
}

function getQuietHoursEnd(user: User, now: number): number | null {
  const { quietStart, quietEnd, timeZone } = user;
  if (quietStart === null || quietEnd === null) {
    return null;
  }
  // The client writes timeZone, and an unknown name must not block its alerts.
  const [, userFormat] = attempt(() => createTimeOfDayFormat(timeZone));
  const format = userFormat ?? createTimeOfDayFormat('UTC');

  // Stepping by minutes stays correct when a clock change skips or repeats quietEnd.
  let time = now - (now % MINUTE_MS);
  while (isWithinHours(format.format(time), quietStart, quietEnd)) {
    time += MINUTE_MS;
  }
  return time > now ? time : null;
}

export function getAlertConditions(user: User, now: number): AlertConditions {
  return {
    now,
    alertsEnabled: user.alertsEnabled,
    quietUntil: getQuietHoursEnd(user, now),
  };
}
