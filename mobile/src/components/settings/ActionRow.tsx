import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';
import ListRow from '../common/ListRow';

type Props = ComponentProps<typeof ListRow> & { isPending: boolean };

/** A row that is disabled and shows a spinner while its action runs. */
export default function ActionRow({ isPending, trailing, ...rowProps }: Props) {
  const spinner = (
    <ActivityIndicator accessibilityLabel="In progress" color={colors.accent} />
  );
  return (
    <ListRow
      {...rowProps}
      disabled={isPending}
      trailing={isPending ? spinner : trailing}
    />
  );
}
