import { useLayoutEffect, useRef } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

function getCellIndex(cell: Element): number {
  return Number(cell.firstElementChild?.getAttribute('data-index'));
}

/** Moving an element blurs it, so the other cells move around the focused one. */
function sortCells(container: Element): void {
  const cells = [...container.children].sort((a, b) => getCellIndex(a) - getCellIndex(b));
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  cells.slice(anchorIndex).reduce((previous, cell) => {
    if (previous.nextElementSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, anchorIndex + 1).reduceRight((next, cell) => {
    if (next.previousElementSibling !== cell) next.before(cell);
    return cell;
  });
}

/** Keyboards and screen readers follow DOM order, which FlashList's recycling scrambles. */
export function ListCell({ index, children, onLayout, ...props }: ViewProps & { index: number }) {
  const contentRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const container = contentRef.current?.parentElement?.parentElement;
    if (container) sortCells(container);
  }, [index]);

  // React Native Web reports layout from a timer, and FlashList throws if the item has gone by then.
  function reportLayout(event: LayoutChangeEvent) {
    if (contentRef.current?.dataset.index === String(index)) onLayout?.(event);
  }

  return (
    <View {...props} onLayout={reportLayout}>
      <div ref={contentRef} data-index={index}>
        {children}
      </div>
    </View>
  );
}
