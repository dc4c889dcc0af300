import { MAX_WIDGET_ROWS } from '@rangebell/core';
import { countArchivedPositions, fetchArchivePage } from './archivedPositions';
import { callFunction } from './callFunction';
import type { Session } from './firebase';

export async function createWidgetToken(
  session: Session,
  deviceId: string,
): Promise<string> {
  const { token } = await callFunction(session, 'createWidgetToken', {
    deviceId,
  });
  return token;
}

/** Returns as many archived positions as a widget can show, and the count of the rest. */
export async function fetchWidgetArchive(session: Session) {
  const filter = { fieldValues: {} };
  const [firstPage, archivedCount] = await Promise.all([
    fetchArchivePage(session, filter, {}),
    countArchivedPositions(session, filter),
  ]);
  const positions = firstPage.positions.slice(0, MAX_WIDGET_ROWS);
  return { positions, unloadedCount: archivedCount - positions.length };
}
