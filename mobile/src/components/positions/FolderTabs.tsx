import {
  ALL_FOLDER_ID,
  formatInteger,
  getFolderMembers,
  isClosedFolder,
} from '@rangebell/core';
import Pin from 'lucide-react-native/icons/pin';
import { useMemo } from 'react';
import { useFolderItems } from '../../hooks/folders/useFolderItems';
import { useFolders } from '../../hooks/folders/useFolders';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import TextTabs from '../common/TextTabs';

type Props = { folderId: string; onChange: (folderId: string) => void };

export default function FolderTabs({ folderId, onChange }: Props) {
  const { data: folders = [] } = useFolders();
  const { data: positions = [] } = useActivePositions();
  const { data: items = [] } = useFolderItems();

  const tabs = useMemo(
    () =>
      [...folders, null].map(folder => {
        const name = folder?.name ?? 'All';
        const activeCount = getFolderMembers(folder, positions, items).length;
        return {
          value: folder?.id ?? ALL_FOLDER_ID,
          // activeCount omits archived positions, which are most of a "Closed" folder.
          label: isClosedFolder(folder)
            ? name
            : `${name} ${formatInteger(activeCount)}`,
          icon: folder?.pinned ? Pin : undefined,
        };
      }),
    [folders, positions, items],
  );
  return <TextTabs tabs={tabs} value={folderId} onChange={onChange} />;
}
