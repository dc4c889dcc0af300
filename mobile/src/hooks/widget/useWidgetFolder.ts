import { usePreference } from '../../store/preferences';
import { useFolders } from '../folders/useFolders';

/** The folder chosen in Settings. Null is All, which also replaces a deleted folder. */
export function useWidgetFolder() {
  const [folderId, selectFolder] = usePreference('widgetFolderId');
  const { data: folders = [] } = useFolders();
  const widgetFolder = folders.find(folder => folder.id === folderId) ?? null;
  return { widgetFolder, selectFolder };
}
