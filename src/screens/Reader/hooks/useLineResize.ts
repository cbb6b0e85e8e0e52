import {useLayoutState} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';
import {
  type AnnotationLayout,
  getAnnotationTop,
} from '../domain/annotationLayout';
import type {Line} from '../domain/lineBreaks';
import type {WordLookup} from '../domain/wordState';
import {useReaderSession} from '../store/readerContext';
import type {LineScrolling} from './useLineScrolling';

interface LineSnapshot {
  line: Line;
  lineIndex: number;
  layout: AnnotationLayout;
  /** The sequence number of the latest tap on the line. */
  tapSequence: number;
  /** What the full entry under the line shows, if it has one. */
  expandedLookup: WordLookup | undefined;
}

/** Moves the following lines and the scroll offset in the same frame as a line changes. */
export function useLineResize(
  snapshot: LineSnapshot,
  scrolling: LineScrolling,
): void {
  const {store} = useReaderSession();
  const [, setLayoutCount] = useLayoutState(0);
  const previousSnapshot = useRef(snapshot);

  useLayoutEffect(() => {
    const {line, lineIndex, layout, tapSequence, expandedLookup} = snapshot;
    const previous = previousSnapshot.current;
    previousSnapshot.current = snapshot;
    const isRecycled = line !== previous.line;
    if (isRecycled) {
      return;
    }
    const heightChange = layout.height - previous.layout.height;
    const hasEntryChanged = expandedLookup !== previous.expandedLookup;
    const isEntryOnOtherLine =
      !expandedLookup && store.getState().expandedTokenIndex !== null;
    const wasTapped = tapSequence > previous.tapSequence;

    if (wasTapped) {
      scrolling.compensateResize(
        lineIndex,
        heightChange,
        getAnnotationTop(layout, tapSequence),
      );
    } else if (hasEntryChanged && !isEntryOnOtherLine) {
      scrolling.showWholeLine(lineIndex);
    }

    if (heightChange !== 0 || hasEntryChanged) {
      setLayoutCount(layoutCount => layoutCount + 1);
    } else if (wasTapped) {
      scrolling.applyPendingScroll();
    }
  });
}
