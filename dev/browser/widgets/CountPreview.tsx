import type { WidgetSnapshot } from '@rangebell/core';
import CaptionPreview from './CaptionPreview';

type Props = { snapshot: WidgetSnapshot; isStale: boolean };

export default function CountPreview({ snapshot, isStale }: Props) {
  const { folderName, outOfRangeCount, positionCount, checkedAt } = snapshot;
  return (
    <>
      <span className="widget-title widget-folder">{folderName}</span>
      <span
        className="widget-count"
        data-status={outOfRangeCount > 0 ? 'out_of_range' : 'in_range'}
      >
        {outOfRangeCount}
      </span>
      <span className="widget-title">out of range</span>
      <CaptionPreview
        summary={positionCount === 0 ? 'No positions' : `of ${positionCount}`}
        checkedAt={checkedAt}
        isStale={isStale}
      />
    </>
  );
}
