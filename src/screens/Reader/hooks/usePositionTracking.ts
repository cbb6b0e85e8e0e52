import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback} from 'react';
import type {Line} from '../domain/lineBreaks';
import {findSpanIndex} from '../domain/offsets';
import {computeProgress} from '../domain/scrollGeometry';
import {useReaderSession} from '../store/readerContext';

/** A line with less than this many points in view no longer counts as the top line. */
const MIN_VISIBLE_HEIGHT = 16;

/** Returns the scroll handler that records the reading position. */
export function usePositionTracking(
  listRef: RefObject<FlashListRef<Line> | null>,
  lines: Line[],
): () => void {
  const {store, setPosition} = useReaderSession();

  return useCallback(() => {
    const list = listRef.current;
    const {startIndex = -1, endIndex = -1} =
      list?.computeVisibleIndices() ?? {};
    const layout = list?.getLayout(startIndex);
    if (!list || !layout) {
      return;
    }
    const visibleHeight =
      layout.y + layout.height - list.getAbsoluteLastScrollOffset();
    const topIndex =
      visibleHeight < MIN_VISIBLE_HEIGHT
        ? Math.min(startIndex + 1, endIndex)
        : startIndex;
    const {passage, readingOffset} = store.getState();
    const textLength = passage?.text.length ?? 0;
    const visibleStart = topIndex === 0 ? 0 : lines[topIndex].start;
    // Keeping an offset that is on the top line stops repeated size changes from drifting.
    const isOffsetOnTopLine = findSpanIndex(lines, readingOffset) === topIndex;
    setPosition({
      readingOffset: isOffsetOnTopLine ? readingOffset : visibleStart,
      progress: computeProgress(
        visibleStart,
        lines[endIndex + 1]?.start ?? textLength,
        textLength,
      ),
    });
  }, [lines, listRef, setPosition, store]);
}
