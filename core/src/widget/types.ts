import type { PositionStatus } from '../documents';

// mobile/ios/WidgetCore decodes these shapes. test/ios/widgetFixtures.test.ts keeps both sides equal.

export type WidgetRow = {
  positionId: string;
  pairName: string;
  networkName: string;
  status: PositionStatus;
  statusLabel: string;
};

/** What a widget shows for one folder. Times are epoch milliseconds. */
export type WidgetSnapshot = {
  folderId: string;
  folderName: string;
  link: string;
  positionCount: number;
  outOfRangeCount: number;
  /** In display order. Each widget size shows a prefix. */
  rows: WidgetRow[];
  /** When the oldest status was last confirmed. Null before the first check. */
  checkedAt: number | null;
  staleAt: number | null;
};

/** Everything that the app shares with its widgets. */
export type WidgetState = {
  /** The bearer token for getWidgetSnapshot. Null until the server has issued one. */
  token: string | null;
  /** The folder of a widget that has no choice of its own. */
  defaultFolderId: string;
  /** One per folder, in the order of the widget's folder picker. */
  snapshots: WidgetSnapshot[];
};
