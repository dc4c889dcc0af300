import type { Folder, Position } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { useDevice } from '../../device';
import { useContentPadding } from '../../hooks/common/useContentPadding';
import { useFolderOrder } from '../../hooks/folders/useFolderOrder';
import { useRemoveFromFolder } from '../../hooks/folders/useRemoveFromFolder';
import { spacing } from '../../theme';
import MutationErrorBanner from '../common/MutationErrorBanner';
import DraggablePositionRow, {
  DRAG_HANDLE_WIDTH,
} from './DraggablePositionRow';

type Props = { folder: Folder; positions: Position[]; footer: ReactElement };

/** Without it the drag gesture covers the whole row and blocks scrolling and swiping back. */
const DRAG_HIT_SLOP = { right: 0, width: DRAG_HANDLE_WIDTH };

export default function FolderPositionList({
  folder,
  positions: savedPositions,
  footer,
}: Props) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { paddingBottom } = useContentPadding();
  const { positions, movePosition, orderUpdate } = useFolderOrder(
    folder.id,
    savedPositions,
  );
  const removal = useRemoveFromFolder();

  function createMoveAction(fromIndex: number, toIndex: number) {
    if (toIndex < 0 || toIndex >= positions.length) {
      return undefined;
    }
    return () => {
      movePosition(fromIndex, toIndex);
      AccessibilityInfo.announceForAccessibility(
        `Moved to ${toIndex + 1} of ${positions.length}`,
      );
    };
  }

  function renderRow({
    item,
    getIndex,
    drag,
    isActive,
  }: RenderItemParams<Position>) {
    const index = getIndex() ?? 0;
    const removePosition = () =>
      removal.mutate({ folderId: folder.id, positionId: item.id });
    return (
      <DraggablePositionRow
        position={item}
        isDragging={isActive}
        onPress={() =>
          navigation.navigate('PositionDetail', { positionId: item.id })
        }
        onDragStart={drag}
        onMoveUp={createMoveAction(index, index - 1)}
        onMoveDown={createMoveAction(index, index + 1)}
        onRemove={folder.kind === 'manual' ? removePosition : undefined}
      />
    );
  }

  return (
    <>
      <MutationErrorBanner mutation={orderUpdate} style={styles.banner} />
      <MutationErrorBanner mutation={removal} style={styles.banner} />
      <DraggableFlatList
        data={positions}
        keyExtractor={position => position.id}
        renderItem={renderRow}
        ListFooterComponent={footer}
        dragHitSlop={DRAG_HIT_SLOP}
        onDragBegin={() => haptics.trigger('impact')}
        onPlaceholderIndexChange={() => haptics.trigger('selection')}
        onDragEnd={({ from, to }) => movePosition(from, to)}
        containerStyle={styles.list}
        contentContainerStyle={{ paddingBottom }}
        indicatorStyle="white"
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
});
