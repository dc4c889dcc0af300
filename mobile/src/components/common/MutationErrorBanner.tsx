import type { UseMutationResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import Banner from './Banner';

type Props<Data, Variables> = {
  mutation: UseMutationResult<Data, Error, Variables>;
  style?: StyleProp<ViewStyle>;
};

/** Shows why a write failed and repeats it on Retry. Renders nothing otherwise. */
export default function MutationErrorBanner<Data, Variables>({
  mutation,
  style,
}: Props<Data, Variables>) {
  useAnnouncement(
    mutation.isError ? getErrorMessage(mutation.error) : undefined,
  );
  if (!mutation.isError) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={getErrorMessage(mutation.error)}
      action={{
        title: 'Retry',
        onPress: () => mutation.mutate(mutation.variables),
      }}
      style={style}
    />
  );
}
