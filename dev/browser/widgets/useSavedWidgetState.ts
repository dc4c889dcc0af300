import type { WidgetState } from '@rangebell/core';
import { useSyncExternalStore } from 'react';
import { subscribeToWindowEvent } from '../app/windowEvents';
import { WIDGET_STATE_KEY } from './browserWidgetBridge';

function subscribeToStorage(listener: () => void) {
  return subscribeToWindowEvent('storage', listener);
}

/** The state that the app, in another frame, last passed to the bridge. */
export function useSavedWidgetState(): WidgetState | null {
  const json = useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(WIDGET_STATE_KEY),
  );
  return json === null ? null : JSON.parse(json);
}
