import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import type { RecordedPush } from '../../stack/devApiTypes';

type Props = { onTap: (push: RecordedPush) => void };

export default function PushList({ onTap }: Props) {
  const [pushes, setPushes] = useState<RecordedPush[]>([]);

  useEffect(() => {
    const stream = new EventSource('/dev/pushes/stream');
    stream.onmessage = event =>
      setPushes(previous => [JSON.parse(event.data), ...previous]);
    return () => stream.close();
  }, []);

  if (pushes.length === 0) {
    return (
      <p>
        None yet. Add a wallet, swap its pool out of range, then run
        checkPositions.
      </p>
    );
  }
  return (
    <ul>
      {pushes.map((push, index) => (
        <li key={pushes.length - index}>
          <div>
            <strong>{push.title}</strong>{' '}
            <code>{dayjs(push.sentAt).format('HH:mm:ss')}</code>
            <p>{push.body}</p>
          </div>
          <button onClick={() => onTap(push)}>Tap</button>
        </li>
      ))}
    </ul>
  );
}
