import type { UseMutationResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errors';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import Banner from './Banner';

type Props<Data, Variables> = {
  mutation: UseMutationResult<Data, Error, Variables>;
  style?: StyleProp<ViewStyle>;
};

function describeError(error: Error, isOnline: boolean): string {
  const message = getErrorMessage(error);
  return isOnline && message === OFFLINE_MESSAGE
    ? "That didn't go through while you were offline."
    : message;
}

/** Shows why a write failed and repeats it on Retry. Renders nothing otherwise. */
export default function MutationErrorBanner<Data, Variables>({
  mutation,
  style,
}: Props<Data, Variables>) {
  const isOnline = useIsOnline();
  useAnnouncement(
    mutation.isError ? describeError(mutation.error, isOnline) : undefined,
  );
  if (!mutation.isError) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={describeError(mutation.error, isOnline)}
      action={{
        title: 'Retry',
        onPress: () => mutation.mutate(mutation.variables),
      }}
      style={style}
    />
  );
}
