import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import AppText from './AppText';

type Props = { message: string | undefined };

/** An inline error that VoiceOver announces. Renders nothing without a message. */
export default function ErrorText({ message }: Props) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
