import { formatInteger } from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { Archive } from '../../hooks/positions/useArchivedPositions';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorText from '../common/ErrorText';
import QueryFallback from '../common/QueryFallback';

type Props = { archive: Archive };

/** The loading state of the closed group, or the button for its next page. */
export default function ArchiveFooter({ archive }: Props) {
  const { count, positions, pagesQuery } = archive;
  if (!pagesQuery.data) {
    return (
      <View style={styles.footer}>
        <QueryFallback query={pagesQuery} subject="closed positions" />
      </View>
    );
  }
  if (!pagesQuery.hasNextPage || positions.length >= count) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" align="center">
        {pagesQuery.isPaused
          ? 'More will load when your connection is back.'
          : `${formatInteger(positions.length)} of ${formatInteger(count)} loaded`}
      </AppText>
      <ErrorText
        message={
          pagesQuery.isError ? getErrorMessage(pagesQuery.error) : undefined
        }
      />
      <Button
        title="Show more"
        variant="secondary"
        isLoading={pagesQuery.isFetching}
        onPress={pagesQuery.fetchNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
