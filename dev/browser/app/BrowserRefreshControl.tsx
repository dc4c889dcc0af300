import { useRef, useState, type PointerEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const DRAG_THRESHOLD_PX = 10;
const TRIGGER_DISTANCE_PX = 80;

function isScrolledToTop(element: Element | null): boolean {
  return (
    element === null ||
    (element.scrollTop <= 0 && isScrolledToTop(element.parentElement))
  );
}

/** Pull to refresh with the mouse. react-native-web passes the scroll view as children. */
export default function BrowserRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps) {
  const startYRef = useRef<number | null>(null);
  const [pullDistance, setPullDistance] = useState(0);

  function getPullDistance(event: PointerEvent): number {
    return event.clientY - (startYRef.current ?? event.clientY);
  }

  function handlePointerDown({ target, clientY }: PointerEvent) {
    startYRef.current =
      target instanceof Element && isScrolledToTop(target) ? clientY : null;
  }

  function handlePointerMove(event: PointerEvent) {
    const distance = getPullDistance(event);
    if (event.buttons !== 0 && distance > DRAG_THRESHOLD_PX) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setPullDistance(distance);
    }
  }

  function handlePointerUp(event: PointerEvent) {
    if (getPullDistance(event) >= TRIGGER_DISTANCE_PX) {
      onRefresh?.();
    }
    resetPull();
  }

  function resetPull() {
    startYRef.current = null;
    setPullDistance(0);
  }

  const indicatorHeight =
    Math.max(pullDistance, refreshing ? TRIGGER_DISTANCE_PX : 0) / 2;
  return (
    <div
      className="refresh-control"
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={resetPull}
    >
      {indicatorHeight > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={{ height: indicatorHeight }}
        />
      )}
      {children}
    </div>
  );
}
