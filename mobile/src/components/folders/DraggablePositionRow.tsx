import { getPairName, type Position } from '@rangebell/core';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import SwipeableRow from '../common/SwipeableRow';
import Touchable from '../common/Touchable';
import PositionSummary from '../positions/PositionSummary';

type Props = {
  position: Position;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  /** Each action is omitted where it does not apply. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove?: () => void;
};

export const DRAG_HANDLE_WIDTH = sizes.touchTarget;

export default function DraggablePositionRow({
  position,
  isDragging,
  onPress,
  onDragStart,
  onMoveUp,
  onMoveDown,
  onRemove,
}: Props) {
  const actions = [
    { name: 'moveUp', label: 'Move up', run: onMoveUp },
    { name: 'moveDown', label: 'Move down', run: onMoveDown },
    { name: 'remove', label: 'Remove from folder', run: onRemove },
  ].filter(action => action.run);
  const actionProps = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run?.(),
  };

  const row = (
    <View
      testID="folder-position-row"
      style={[styles.row, isDragging && styles.dragging]}
    >
      <Touchable {...actionProps} onPress={onPress} style={styles.summary}>
        <PositionSummary position={position} />
      </Touchable>
      <Touchable
        {...actionProps}
        aria-label={`Reorder ${getPairName(position)}`}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon
          icon={GripVertical}
          color={isDragging ? 'accent' : 'textSecondary'}
          size="lg"
        />
      </Touchable>
    </View>
  );
  return onRemove ? (
    <SwipeableRow
      actionTitle="Remove"
      actionIcon={FolderMinus}
      onAction={onRemove}
    >
      {row}
    </SwipeableRow>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  dragging: { backgroundColor: colors.card },
  summary: { flex: 1, paddingVertical: spacing.md },
  handle: {
    width: DRAG_HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
