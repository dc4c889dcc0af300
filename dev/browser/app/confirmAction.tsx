import { createRoot } from 'react-dom/client';
import type { Confirmation } from '../../../mobile/src/device';
import SystemDialog from './SystemDialog';

export function confirmAction({
  title,
  message,
  confirmLabel,
}: Confirmation): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise<boolean>(resolve => {
    root.render(
      <SystemDialog
        title={title}
        confirmLabel={confirmLabel}
        onConfirm={() => resolve(true)}
        onCancel={() => resolve(false)}
      >
        <p>{message}</p>
      </SystemDialog>,
    );
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}
