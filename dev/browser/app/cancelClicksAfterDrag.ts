const MAX_TAP_DISTANCE_PX = 10;

/** On iOS a swipe or a pull cancels the press under it. A browser still clicks. */
export function cancelClicksAfterDrag(element: HTMLElement): void {
  let pressPoint = { x: 0, y: 0 };

  function handlePointerDown({ x, y }: PointerEvent) {
    pressPoint = { x, y };
  }

  function handleClick(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    const distancePx = Math.hypot(
      event.x - pressPoint.x,
      event.y - pressPoint.y,
    );
    if (isPointerClick && distancePx > MAX_TAP_DISTANCE_PX) {
      event.stopPropagation();
    }
  }

  element.addEventListener('pointerdown', handlePointerDown, { capture: true });
  element.addEventListener('click', handleClick, { capture: true });
}
