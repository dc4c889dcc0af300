/** A call made while an earlier one is pending returns that call's promise. */
export function shareConcurrentCalls<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let pendingCall: Promise<Result> | null = null;
  return () => {
    pendingCall ??= operation().finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}
