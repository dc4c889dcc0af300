import {
  ALL_FOLDER_ID,
  buildWidgetSnapshot,
  MINUTE_MS,
  type WidgetState,
} from '@rangebell/core';
import { isEqualWith } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../device';
import { useFolders } from '../folders/useFolders';
import { useWidgetFolder } from './useWidgetFolder';
import { useWidgetSource } from './useWidgetSource';
import { useWidgetToken } from './useWidgetToken';

const DEBOUNCE_MS = 500;

/** Every refresh advances the check time, and every save costs one fetch per widget. */
const CHECK_TIME_TOLERANCE_MS = 5 * MINUTE_MS;

function isEquivalentState(
  state: WidgetState,
  savedState: WidgetState | null,
): boolean {
  return isEqualWith(state, savedState, (value, savedValue, key) =>
    key === 'checkedAt' || key === 'staleAt'
      ? Math.abs((value ?? 0) - (savedValue ?? 0)) < CHECK_TIME_TOLERANCE_MS
      : undefined,
  );
}

/** Saves every folder's snapshot for the widgets. Each save reloads them. */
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
      if (!isEquivalentState(state, savedState.current)) {
        widgetBridge.saveState(state);
        savedState.current = state;
      }
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [widgetBridge, source, token, folders, defaultFolderId]);
}
