import type { Folder } from '@rangebell/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import SheetModal from '../common/SheetModal';
import PositionPicker from './PositionPicker';

type Props = { folder: Folder; onClose: () => void };

/** Adds several positions to a manual folder. */
export default function AddPositionsSheet({ folder, onClose }: Props) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  return (
    <SheetModal
      isFullHeight
      hasUnsavedChanges={selectedIds.length > 0}
      onClose={onClose}
    >
      <PositionPicker
        folder={folder}
        selectedIds={selectedIds}
        onToggle={positionId => setSelectedIds(ids => xor(ids, [positionId]))}
        onClose={onClose}
      />
    </SheetModal>
  );
}
