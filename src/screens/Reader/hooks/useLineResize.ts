import {useLayoutState} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';
import type {Line} from '../domain/lineBreaks';
import type {LineScrolling} from './useLineScrolling';

interface LineSnapshot {
  line: Line;
  lineIndex: number;
  height: number;
  /** The sequence number of the latest tap on the line. */
  tapSequence: number;
  expandedTokenIndex: number | null;
}

/** Moves the following lines and the scroll offset in the same frame as a line resizes. */
export function useLineResize(
  snapshot: LineSnapshot,
  scrolling: LineScrolling,
): void {
  const [, setLayoutCount] = useLayoutState(0);
  const previousSnapshot = useRef(snapshot);

  useLayoutEffect(() => {
    const previous = previousSnapshot.current;
    previousSnapshot.current = snapshot;
    const heightChange = snapshot.height - previous.height;
    const hasEntryChanged =
      snapshot.expandedTokenIndex !== previous.expandedTokenIndex;
    const isRecycled = snapshot.line !== previous.line;
    if (isRecycled || (heightChange === 0 && !hasEntryChanged)) {
      return;
    }
    if (snapshot.tapSequence > previous.tapSequence) {
      scrolling.compensateResize(snapshot.lineIndex, heightChange);
    } else if (hasEntryChanged && snapshot.expandedTokenIndex !== null) {
      scrolling.showWholeLine(snapshot.lineIndex);
    }
    setLayoutCount(layoutCount => layoutCount + 1);
  });
}
