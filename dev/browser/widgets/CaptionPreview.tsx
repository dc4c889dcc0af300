import { formatTime } from '@rangebell/core';

type Props = { summary: string; checkedAt: number | null; isStale: boolean };

export default function CaptionPreview({ summary, checkedAt, isStale }: Props) {
  if (checkedAt === null) {
    return <span className="widget-caption">{summary}</span>;
  }
  const time = formatTime(checkedAt, Date.now());
  return (
    <span className="widget-caption">
      {isStale ? `Last updated ${time}` : `${summary} · ${time}`}
    </span>
  );
}
