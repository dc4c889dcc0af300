import { useEffect, useState } from 'react';
import { useDevice } from '../../device';
import { useAnnouncement } from './useAnnouncement';

const CONFIRMATION_DURATION_MS = 2000;

/** isCopied is true for a moment after copyText, so that the control can confirm it. */
export function useCopyText() {
  const { clipboard, haptics } = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : undefined);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(
        () => setIsCopied(false),
        CONFIRMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  function copyText(text: string) {
    clipboard.setText(text);
    haptics.trigger('success');
    setIsCopied(true);
  }

  return { copyText, isCopied };
}
