import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { assertOnline } from '../../api/errors';
import type { Session } from '../../api/firebase';
import { useAccount } from '../../store/useAccount';

const DEFAULT_TIMEOUT_MS = 15_000;

type Options<Data, Variables> = Omit<
  UseMutationOptions<Data, Error, Variables>,
  'mutationFn'
> & {
  mutationFn: (session: Session, variables: Variables) => Promise<Data>;
  timeoutMs?: number;
};

/**
 * A mutation that is refused offline and fails after timeoutMs, because a Firestore
 * write never settles without a connection. Listeners show a pending write at once
 * and roll it back if the server rejects it.
 */
export function useAccountMutation<Data, Variables = void>({
  mutationFn,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...options
}: Options<Data, Variables>) {
  const { getSession } = useAccount();
  return useMutation({
    ...options,
    networkMode: 'always',
    mutationFn: async (variables: Variables) => {
      assertOnline();
      return withTimeout(
        async () => mutationFn(await getSession(), variables),
        timeoutMs,
      );
    },
  });
}
