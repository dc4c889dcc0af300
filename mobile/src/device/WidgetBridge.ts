import type { WidgetState } from '@rangebell/core';

/** The storage that the app shares with its home screen widgets. Each call reloads them. */
export interface WidgetBridge {
  saveState(state: WidgetState): void;
  /** Removes the token and every snapshot. */
  clearState(): void;
}
