import {
  ALL_FOLDER_ID,
  buildWidgetSnapshot,
  type WidgetState,
} from '@rangebell/core';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../device';
import { useFolders } from '../folders/useFolders';
import { useWidgetFolder } from './useWidgetFolder';
import { useWidgetSource } from './useWidgetSource';
import { useWidgetToken } from './useWidgetToken';

const DEBOUNCE_MS = 500;

/** Saves every folder's snapshot for the widgets. Each save reloads them, so equal states are skipped. */
export function useWidgetSync(): void {
  const { widgetBridge } = useDevice();
  const source = useWidgetSource();
  const token = useWidgetToken();
  const { data: folders } = useFolders();
  const defaultFolderId = useWidgetFolder().widgetFolder?.id ?? ALL_FOLDER_ID;
  const savedState = useRef<WidgetState>(null);

  useEffect(() => {
    if (!source || !folders) {
      return;
    }
    const timer = setTimeout(() => {
      const snapshots = [...folders, null].map(folder =>
        buildWidgetSnapshot(folder, source),
      );
      const state = { token, defaultFolderId, snapshots };
      if (!isEqual(state, savedState.current)) {
        widgetBridge.saveState(state);
        savedState.current = state;
      }
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [widgetBridge, source, token, folders, defaultFolderId]);
}
