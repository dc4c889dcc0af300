import type { WidgetSnapshot } from '@rangebell/core';
import CaptionPreview from './CaptionPreview';
import MessagePreview from './MessagePreview';

type Props = { snapshot: WidgetSnapshot; isStale: boolean; rowLimit: number };

export default function ListPreview({ snapshot, isStale, rowLimit }: Props) {
  const rows = snapshot.rows.slice(0, rowLimit);
  const omittedRowCount = snapshot.positionCount - rows.length;
  return (
    <>
      <span className="widget-header">
        <span className="widget-title widget-folder">
          {snapshot.folderName}
        </span>
        {omittedRowCount > 0 && <span>+{omittedRowCount} more</span>}
        <CaptionPreview
          summary={`${snapshot.outOfRangeCount} out of range`}
          checkedAt={snapshot.checkedAt}
          isStale={isStale}
        />
      </span>
      {rows.length === 0 && (
        <MessagePreview
          title="No positions"
          detail="Nothing in this folder right now."
        />
      )}
      {rows.map(row => (
        <span key={row.positionId} className="widget-row">
          <span className="widget-title">{row.pairName}</span>
          {row.networkName}
          <span className="widget-badge" data-status={row.status}>
            {row.statusLabel}
          </span>
        </span>
      ))}
    </>
  );
}
