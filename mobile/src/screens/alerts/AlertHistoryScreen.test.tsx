import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlertEvent } from '../../../../test/fixtures/alertEvent';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { fetchAlertEvents } from '../../api/alerts';
import AlertHistoryScreen from './AlertHistoryScreen';

jest.mock('../../api/alerts');
jest.useFakeTimers();

test('explains an empty history', async () => {
  jest.mocked(fetchAlertEvents).mockResolvedValue([]);

  await renderWithApp(AlertHistoryScreen);

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test.each([
  ['suppressed', 'repeat_window', 'Within 30 minutes of the last alert'],
  ['suppressed', 'position_muted', 'Alerts were off for this position'],
  ['failed', 'no_device', 'Notifications were not enabled'],
] as const)(
  'explains a %s alert with reason %s',
  async (delivery, reason, expectedText) => {
    jest
      .mocked(fetchAlertEvents)
      .mockResolvedValue([buildAlertEvent({ delivery, reason })]);

    await renderWithApp(AlertHistoryScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a failed load can be retried', async () => {
  const event = buildAlertEvent();
  jest
    .mocked(fetchAlertEvents)
    .mockRejectedValueOnce(new Error('internal'))
    .mockResolvedValue([event]);
  await renderWithApp(AlertHistoryScreen);

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
