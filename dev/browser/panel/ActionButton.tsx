import { useState, useTransition } from 'react';

type Props = { title: string; action: () => Promise<unknown> };

export default function ActionButton({ title, action }: Props) {
  const [isPending, startTransition] = useTransition();
  const [error, setError] = useState<Error | null>(null);

  function runAction() {
    setError(null);
    startTransition(async () => {
      await action().catch(setError);
    });
  }

  return (
    <>
      <button disabled={isPending} onClick={runAction}>
        {title}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
