import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';

/** Unlike fireEventAsync, does not wait for the promise that the handler returns. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function runVoiceOverAction(
  buttonName: string | RegExp,
  actionName: string,
): Promise<void> {
  const button = await screen.findByRole('button', { name: buttonName });
  await fireEventAsync(button, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
