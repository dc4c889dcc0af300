import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { formatCount, type Folder, type Position } from '@rangebell/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useAddablePositions } from '../../hooks/folders/useAddablePositions';
import { useAddToFolder } from '../../hooks/folders/useAddToFolder';
import Button from '../common/Button';
import Divider from '../common/Divider';
import EmptyState from '../common/EmptyState';
import ErrorText from '../common/ErrorText';
import SearchField from '../common/SearchField';
import SectionHeader from '../common/SectionHeader';
import SheetContent from '../common/SheetContent';
import TextButton from '../common/TextButton';
import PositionSummary from '../positions/PositionSummary';
import CheckboxRow from './CheckboxRow';

type Props = {
  folder: Folder;
  selectedIds: string[];
  onToggle: (positionId: string) => void;
  onClose: () => void;
};

export default function PositionPicker({
  folder,
  selectedIds,
  onToggle,
  onClose,
}: Props) {
  const [searchQuery, setSearchQuery] = useState('');
  const positions = useAddablePositions(folder, searchQuery);
  const addition = useAddToFolder();

  function addSelection() {
    addition.mutate(
      { folderId: folder.id, positionIds: selectedIds },
      { onSuccess: onClose },
    );
  }

  return (
    <SheetContent label="Add positions" style={styles.picker}>
      <SectionHeader title={`Add to ${folder.name}`}>
        <TextButton title="Cancel" onPress={onClose} />
      </SectionHeader>
      <SearchField
        label="Search positions"
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      <BottomSheetFlatList
        data={positions}
        extraData={selectedIds}
        keyExtractor={(position: Position) => position.id}
        renderItem={({ item }: { item: Position }) => (
          <CheckboxRow
            isChecked={selectedIds.includes(item.id)}
            onPress={() => onToggle(item.id)}
          >
            <PositionSummary position={item} />
          </CheckboxRow>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={
              searchQuery === ''
                ? 'No other positions to add'
                : 'No positions match your search'
            }
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {addition.isError && (
        <ErrorText message={getErrorMessage(addition.error)} />
      )}
      <Button
        title={
          selectedIds.length === 0
            ? 'Select positions'
            : `Add ${formatCount(selectedIds.length, 'position')}`
        }
        disabled={selectedIds.length === 0}
        isLoading={addition.isPending}
        onPress={addSelection}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
