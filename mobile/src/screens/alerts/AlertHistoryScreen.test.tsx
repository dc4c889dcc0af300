import type { AlertEvent } from '@rangebell/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlertEvent } from '../../../../test/fixtures/alertEvent';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { LATEST_ALERT_EVENTS_QUERY_KEY } from '../../hooks/alerts/useAlertHistory';
import AlertHistoryScreen from './AlertHistoryScreen';

jest.useFakeTimers();

function renderHistory(events: AlertEvent[], isOnline = true) {
  return renderWithApp(AlertHistoryScreen, {
    queries: [[LATEST_ALERT_EVENTS_QUERY_KEY, events]],
    isOnline,
  });
}

test('explains an empty history', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test.each([
  ['suppressed', 'repeat_window', 'Within 30 minutes of the last alert'],
  ['suppressed', 'position_muted', 'Alerts were off for this position'],
  ['failed', 'no_device', 'Notifications were not enabled'],
] as const)(
  'explains a %s alert with reason %s',
  async (delivery, reason, expectedText) => {
    await renderHistory([buildAlertEvent({ delivery, reason })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an entry opens its position', async () => {
  const event = buildAlertEvent();
  const { navigationRef } = await renderHistory([event]);

  fireEvent.press(await screen.findByText(event.title));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PositionDetail',
    params: { positionId: event.positionId },
  });
});

test('saved entries stay visible offline', async () => {
  const event = buildAlertEvent();

  await renderHistory([event], false);

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
