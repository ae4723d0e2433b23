import { useCallback, useEffect, useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { subscribeToPageRequests } from '@/services/pageRequests';
import { useReducedMotion } from '@/theme';
import { useArrowKeys } from '../hooks/useArrowKeys';
import { useMouseDrag } from '../hooks/useMouseDrag';
import { getPageIndex, pages } from '../model/pages';
import classNames from '../pager.module.css';

/** A page is selected within this fraction of its width, so that it responds before it settles. */
const SELECTION_DISTANCE = 0.1;

interface PageScrollerProps extends PropsWithChildren {
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
}

function findNearestPage({ scrollLeft, clientWidth }: HTMLElement) {
  const index = Math.round(scrollLeft / clientWidth);
  const offset = Math.abs(scrollLeft - index * clientWidth);
  return { index, isInView: offset < SELECTION_DISTANCE * clientWidth, isAligned: offset < 2 };
}

/** The browser's pager: a snapping scroll container, which moves off the main thread. */
export function PageScroller({ selectedIndex, onSelect, children }: PageScrollerProps) {
  const isMotionReduced = useReducedMotion();
  const scrollerRef = useRef<HTMLDivElement>(null);
  /** The destination of a scripted scroll. The pages on the way to it are not selected. */
  const targetIndex = useRef<number | null>(selectedIndex);

  const scrollToPage = useCallback(
    (index: number, behavior: ScrollBehavior = isMotionReduced ? 'instant' : 'smooth') => {
      const scroller = scrollerRef.current;
      if (!scroller || !pages[index]) return;
      targetIndex.current = index;
      scroller.scrollTo({ left: index * scroller.clientWidth, behavior });
    },
    [isMotionReduced],
  );

  function selectPageInView() {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const { index, isInView, isAligned } = findNearestPage(scroller);
    if (!isInView || index !== (targetIndex.current ?? index)) return;
    // Restoring the snapping any sooner after a mouse drag would make the page jump.
    if (isAligned) scroller.style.scrollSnapType = '';
    if (index !== selectedIndex) onSelect(index);
  }

  function clearTarget() {
    targetIndex.current = null;
  }

  const dragHandlers = useMouseDrag((index) => {
    scrollToPage(index);
    selectPageInView();
  });
  useArrowKeys((step) => scrollToPage((targetIndex.current ?? selectedIndex) + step));
  useEffect(
    () => subscribeToPageRequests((name) => scrollToPage(getPageIndex(name))),
    [scrollToPage],
  );

  // Follows the router, for the first page, a link, Back and Forward.
  const hasMounted = useRef(false);
  useLayoutEffect(() => {
    const shownIndex = scrollerRef.current && findNearestPage(scrollerRef.current).index;
    if (!hasMounted.current) scrollToPage(selectedIndex, 'instant');
    else if (selectedIndex !== (targetIndex.current ?? shownIndex)) scrollToPage(selectedIndex);
    hasMounted.current = true;
  }, [scrollToPage, selectedIndex]);

  useEffect(() => {
    const realignPage = () => scrollToPage(targetIndex.current ?? selectedIndex, 'instant');
    window.addEventListener('resize', realignPage);
    return () => window.removeEventListener('resize', realignPage);
  }, [scrollToPage, selectedIndex]);

  return (
    <div
      ref={scrollerRef}
      data-testid="pager"
      className={classNames.scroller}
      onScroll={selectPageInView}
      onPointerDownCapture={clearTarget}
      onWheel={clearTarget}
      {...dragHandlers}
    >
      {children}
    </div>
  );
}
