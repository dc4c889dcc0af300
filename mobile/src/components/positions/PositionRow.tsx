import { hasStaleFigures, type Position } from '@rangebell/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { spacing } from '../../theme';
import Touchable from '../common/Touchable';
import PositionRowClosedNote from './PositionRowClosedNote';
import PositionRowDetails from './PositionRowDetails';
import PositionRowRange from './PositionRowRange';
import PositionSummary from './PositionSummary';

type Props = {
  position: Position;
  /** Omit it when the user has only one wallet. */
  walletName?: string;
  /** Shows the uncollected fees instead of the value. */
  showsFees?: boolean;
  onPress: (positionId: string) => void;
};

function PositionRow({ position, walletName, showsFees, onPress }: Props) {
  const now = useNow();

  return (
    <Touchable
      testID="position-row"
      onPress={() => onPress(position.id)}
      style={styles.row}
    >
      <PositionSummary
        position={position}
        details={
          <PositionRowDetails
            position={position}
            walletName={walletName}
            now={now}
          />
        }
        showsFees={showsFees}
        isStale={hasStaleFigures(position, now)}
      />
      {position.status === 'closed' ? (
        <PositionRowClosedNote position={position} />
      ) : (
        <PositionRowRange position={position} now={now} />
      )}
    </Touchable>
  );
}

export default memo(PositionRow);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
