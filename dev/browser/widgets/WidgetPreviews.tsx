import { useNow } from '../../../mobile/src/hooks/common/useNow';
import CountPreview from './CountPreview';
import ListPreview from './ListPreview';
import MessagePreview from './MessagePreview';
import { useSavedWidgetState } from './useSavedWidgetState';
import './widgets.css';

type Props = { onOpenLink: (link: string) => void };

const SIZES = ['small', 'medium', 'large'] as const;
const ROW_LIMITS = { medium: 4, large: 10 };

/** An HTML likeness of the SwiftUI views in mobile/ios/RangebellWidgets. */
export default function WidgetPreviews({ onOpenLink }: Props) {
  const state = useSavedWidgetState();
  const now = useNow();
  const snapshot = state?.snapshots.find(
    ({ folderId }) => folderId === state.defaultFolderId,
  );
  const isStale = now >= (snapshot?.staleAt ?? Infinity);

  function renderContent(size: (typeof SIZES)[number]) {
    if (!snapshot) {
      return (
        <MessagePreview
          title="No data yet"
          detail="Open Rangebell to set up this widget."
        />
      );
    }
    return size === 'small' ? (
      <CountPreview snapshot={snapshot} isStale={isStale} />
    ) : (
      <ListPreview
        snapshot={snapshot}
        isStale={isStale}
        rowLimit={ROW_LIMITS[size]}
      />
    );
  }

  return (
    <div className="widgets" data-stale={isStale}>
      {SIZES.map(size => (
        <button
          key={size}
          type="button"
          className={`widget widget-${size}`}
          data-testid={`${size}-widget`}
          onClick={() => snapshot && onOpenLink(snapshot.link)}
        >
          {renderContent(size)}
        </button>
      ))}
    </div>
  );
}
