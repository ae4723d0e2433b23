import { useRef, type PointerEvent } from 'react';

const MIN_DRAG_DISTANCE = 12;
const MIN_TURN_DISTANCE = 60;

/**
 * Returns the handlers that let a mouse drag a paged scroll container, which browsers allow only
 * for touch. A drag turns snapping off, and passes the page that it ends on to `onRelease`.
 */
export function useMouseDrag(onRelease: (pageIndex: number) => void) {
  const origin = useRef<{ clientX: number; scrollLeft: number }>(null);

  function onPointerDown({ currentTarget: scroller, target, pointerType, clientX }: PointerEvent) {
    // React also delivers the events of a modal, which is outside the container in the DOM.
    const canDrag = pointerType === 'mouse' && scroller.contains(target as Node);
    origin.current = canDrag ? { clientX, scrollLeft: scroller.scrollLeft } : null;
  }

  function onPointerMove(event: PointerEvent<HTMLElement>) {
    const { currentTarget: scroller, pointerId } = event;
    if (event.buttons !== 1) origin.current = null;
    if (!origin.current) return;
    const distance = origin.current.clientX - event.clientX;
    if (!scroller.hasPointerCapture(pointerId) && Math.abs(distance) < MIN_DRAG_DISTANCE) return;
    // The capture also redirects the final click, so the row under the pointer is not pressed.
    scroller.setPointerCapture(pointerId);
    scroller.style.scrollSnapType = 'none';
    scroller.scrollLeft = origin.current.scrollLeft + distance;
  }

  function onLostPointerCapture({ currentTarget: scroller }: PointerEvent) {
    if (!origin.current) return;
    const distance = scroller.scrollLeft - origin.current.scrollLeft;
    const step = Math.abs(distance) < MIN_TURN_DISTANCE ? 0 : Math.sign(distance);
    onRelease(Math.round(origin.current.scrollLeft / scroller.clientWidth) + step);
  }

  return { onPointerDown, onPointerMove, onLostPointerCapture };
}
