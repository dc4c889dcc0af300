import type { ReactNode } from 'react';

type Props = {
  title: string;
  confirmLabel: string;
  onConfirm: (formData: FormData) => void;
  onCancel: () => void;
  children: ReactNode;
};

/** A modal dialog in the style of an iOS alert. */
export default function SystemDialog({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      role="alertdialog"
      aria-label={title}
      className="system-dialog"
      onCancel={onCancel}
    >
      <form action={onConfirm}>
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">{confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
