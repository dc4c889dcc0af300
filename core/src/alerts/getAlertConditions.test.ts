import { buildUser } from '../../../test/fixtures';
import { getAlertConditions } from './getAlertConditions';

function getQuietUntil(hours: string, timeZone: string, isoTime: string) {
  const [quietStart, quietEnd] = hours.split('-');
  const user = buildUser({ quietStart, quietEnd, timeZone });
  return getAlertConditions(user, Date.parse(isoTime)).quietUntil;
}

test.each([
  ['22:00-07:00', '2027-01-05T21:59:59Z'],
  ['22:00-07:00', '2027-01-05T07:00:00Z'],
  ['09:00-17:00', '2027-01-05T23:00:00Z'],
  ['09:00-09:00', '2027-01-05T09:00:00Z'],
])('quiet hours %s exclude %s', (hours, isoTime) => {
  expect(getQuietUntil(hours, 'UTC', isoTime)).toBeNull();
});

test.each`
  name                            | hours            | timeZone              | now                       | expectedEnd
  ${'within one day'}             | ${'09:00-17:00'} | ${'UTC'}              | ${'2027-01-05T09:00Z'}    | ${'2027-01-05T17:00Z'}
  ${'before midnight'}            | ${'22:00-07:00'} | ${'UTC'}              | ${'2027-01-05T23:30Z'}    | ${'2027-01-06T07:00Z'}
  ${'in their last second'}       | ${'22:00-07:00'} | ${'UTC'}              | ${'2027-01-06T06:59:59Z'} | ${'2027-01-06T07:00Z'}
  ${'in a half-hour time zone'}   | ${'22:00-07:00'} | ${'Asia/Kolkata'}     | ${'2027-01-05T17:00Z'}    | ${'2027-01-06T01:30Z'}
  ${'when clocks go forward'}     | ${'22:00-07:00'} | ${'America/New_York'} | ${'2027-03-14T04:00Z'}    | ${'2027-03-14T11:00Z'}
  ${'when clocks go back'}        | ${'22:00-07:00'} | ${'America/New_York'} | ${'2027-11-07T03:00Z'}    | ${'2027-11-07T12:00Z'}
  ${'when clocks skip the end'}   | ${'22:00-02:30'} | ${'America/New_York'} | ${'2027-03-14T04:00Z'}    | ${'2027-03-14T07:00Z'}
  ${'in UTC for an unknown zone'} | ${'22:00-07:00'} | ${'Mars/Olympus'}     | ${'2027-01-05T23:30Z'}    | ${'2027-01-06T07:00Z'}
`(
  'finds the end of quiet hours $name',
  ({ hours, timeZone, now, expectedEnd }) => {
    expect(getQuietUntil(hours, timeZone, now)).toBe(Date.parse(expectedEnd));
  },
);
