import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { buildUser } from '../../../../test/fixtures';
import { createTestDevice } from '../../../../test/mobile/createTestDevice';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { callFunction } from '../../api/callFunction';
import { updateUser } from '../../api/user';
import SettingsScreen from './SettingsScreen';

jest.mock('../../api/callFunction');
jest.mock('../../api/user', () => ({
  ...jest.requireActual('../../api/user'),
  updateUser: jest.fn(),
}));

async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

describe('with notifications denied', () => {
  const BANNER_TEXT = 'Alerts off — enable notifications in system settings';

  async function renderDenied() {
    const device = createTestDevice();
    device.pushChannel.getPermission.mockResolvedValue('denied');
    await renderWithApp(SettingsScreen, { device });
    await screen.findByText(BANNER_TEXT);
    return device;
  }

  test('the banner opens system settings', async () => {
    const device = await renderDenied();

    await pressText(BANNER_TEXT);

    await waitFor(() => expect(device.openSystemSettings).toHaveBeenCalled());
  });

  test('the banner clears when the user returns with permission', async () => {
    const device = await renderDenied();

    focusManager.setFocused(false);
    device.pushChannel.getPermission.mockResolvedValue('granted');
    focusManager.setFocused(true);

    await waitFor(() =>
      expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen(),
    );
  });
});

test('a change made offline is refused inline', async () => {
  await renderWithApp(SettingsScreen, { isOnline: false });

  await fireEventAsync(
    screen.getByLabelText('Range alerts'),
    'valueChange',
    false,
  );

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(updateUser).not.toHaveBeenCalled();
});

test('an offline refusal stops saying offline once the network returns', async () => {
  await renderWithApp(SettingsScreen, { isOnline: false });
  await pressText('Send a test alert');

  await act(async () => onlineManager.setOnline(true));

  expect(
    screen.getByText("That didn't go through while you were offline."),
  ).toBeOnTheScreen();
});

test('a switch shows the requested value while it is being saved', async () => {
  await renderWithApp(SettingsScreen);

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  expect(
    screen.getByRole('switch', { name: 'Range alerts' }),
  ).not.toBeChecked();
  await waitFor(() => expect(updateUser).toHaveBeenCalled());
});

describe('quiet hours', () => {
  async function pickEndTime(hour: number) {
    const user = buildUser({ quietStart: '22:00', quietEnd: '07:00' });
    const { device } = await renderWithApp(SettingsScreen, { user });
    await pressText('22:00 to 07:00');
    await pressText('Until');
    await act(async () =>
      device.TimePicker.mock.lastCall?.[0].onConfirm(
        new Date(2027, 0, 1, hour),
      ),
    );
  }

  test('a picked time is saved', async () => {
    await pickEndTime(6);

    await waitFor(() =>
      expect(updateUser).toHaveBeenCalledWith(expect.anything(), {
        quietStart: '22:00',
        quietEnd: '06:00',
      }),
    );
  });

  test('an end equal to the start is refused', async () => {
    await pickEndTime(22);

    expect(
      screen.getByText('Choose different start and end times.'),
    ).toBeOnTheScreen();
    expect(updateUser).not.toHaveBeenCalled();
  });
});

test('a test alert that reaches no device is shown as a failure', async () => {
  jest.mocked(callFunction).mockResolvedValue({ acceptedDeviceCount: 0 });
  await renderWithApp(SettingsScreen);

  await pressText('Send a test alert');

  expect(await screen.findByText(/couldn't be delivered/)).toBeOnTheScreen();
});

describe('Delete my data', () => {
  test('does nothing when the confirmation is canceled', async () => {
    const { device } = await renderWithApp(SettingsScreen);
    device.confirmAction.mockResolvedValue(false);

    await pressText('Delete my data');

    expect(device.confirmAction).toHaveBeenCalled();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('keeps the account after a failure, so that Retry can finish', async () => {
    jest
      .mocked(callFunction)
      .mockRejectedValueOnce(new Error('internal'))
      .mockResolvedValue(null);
    const { account } = await renderWithApp(SettingsScreen);
    await pressText('Delete my data');
    await screen.findByText('Retry');
    expect(account.resetAccount).not.toHaveBeenCalled();

    await pressText('Retry');

    await waitFor(() => expect(account.resetAccount).toHaveBeenCalled());
  });
});
