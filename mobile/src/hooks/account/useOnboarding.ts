import { TimeoutError, withTimeout } from 'es-toolkit';
import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../device';
import { shareConcurrentCalls } from '../../utils/shareConcurrentCalls';

const SIGN_IN_TIMEOUT_MS = 10_000;

type OnboardingState =
  | { status: 'idle' | 'pending' }
  | { status: 'failed'; title: string; message: string };

export function useOnboarding(createAccount: () => Promise<void>) {
  const { pushChannel } = useDevice();
  const [state, setState] = useState<OnboardingState>({ status: 'idle' });
  // An attempt that timed out keeps running, and a retry must not register a second device.
  const [createAccountOnce] = useState(() =>
    shareConcurrentCalls(createAccount),
  );

  async function startOnboarding() {
    setState({ status: 'pending' });
    // Tracking works without notifications, and Settings offers the permission again.
    await Promise.allSettled([pushChannel.requestPermission()]);
    try {
      await withTimeout(createAccountOnce, SIGN_IN_TIMEOUT_MS);
    } catch (error) {
      const title =
        error instanceof TimeoutError
          ? 'This is taking too long'
          : "Couldn't set up your account";
      setState({ status: 'failed', title, message: getErrorMessage(error) });
    }
  }

  return { state, startOnboarding };
}
