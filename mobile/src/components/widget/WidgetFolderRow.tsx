import { ALL_FOLDER_ID } from '@rangebell/core';
import { useState } from 'react';
import { useFolders } from '../../hooks/folders/useFolders';
import { useWidgetFolder } from '../../hooks/widget/useWidgetFolder';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';

const ALL_FOLDER = { id: ALL_FOLDER_ID, name: 'All' };

export default function WidgetFolderRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: folders = [] } = useFolders();
  const { widgetFolder, selectFolder } = useWidgetFolder();
  const selectedFolder = widgetFolder ?? ALL_FOLDER;

  return (
    <>
      <ListRow
        title="Folder"
        value={selectedFolder.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Widget folder"
          description="To give one widget a different folder, touch and hold it, then tap Edit Widget."
          options={[...folders, ALL_FOLDER].map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={selectedFolder.id}
          onChange={selectFolder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
