export const LINK_PREFIX = 'rangebell://';
export const ALERT_HISTORY_LINK = `${LINK_PREFIX}alerts`;

export function getPositionLink(positionId: string): string {
  return `${LINK_PREFIX}position/${encodeURIComponent(positionId)}`;
}

export function getFolderLink(folderId: string): string {
  return `${LINK_PREFIX}folder/${encodeURIComponent(folderId)}`;
}
