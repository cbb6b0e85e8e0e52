import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useMemo} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Line} from '../domain/lineBreaks';
import {limitScrollDistance} from '../domain/scrollGeometry';

export const LIST_BOTTOM_PADDING = 40;

export interface LineScrolling {
  /**
   * Keeps the text of a line still after a tap has changed its height, unless
   * that would hide the annotation, which starts `annotationTop` into the line.
   */
  compensateResize(
    lineIndex: number,
    heightChange: number,
    annotationTop: number,
  ): void;
  /** Brings the top of a line into view, and as much of its full entry as fits. */
  showWholeLine(lineIndex: number): void;
  /** Both requests wait for this call, which the list makes when its new layout is ready. */
  applyPendingScroll(): void;
}

type LineList = FlashListRef<Line>;

/** Returns the distance that the list could scroll. */
function scrollBy(
  list: LineList,
  distance: number,
  visibleY: number,
  animated: boolean,
): number {
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const limitedDistance = limitScrollDistance(distance, visibleY, {
    scrollOffset,
    viewportHeight: list.getWindowSize().height,
    contentHeight:
      list.getChildContainerDimensions().height + LIST_BOTTOM_PADDING,
  });
  if (limitedDistance !== 0) {
    const target = {offset: scrollOffset + limitedDistance, animated};
    list.scrollToOffset(target);
    if (Platform.OS === 'android') {
      // Android runs the command before the new layout, so it can stop at the old end.
      requestAnimationFrame(() => list.scrollToOffset(target));
    }
  }
  return limitedDistance;
}

export function useLineScrolling(
  listRef: RefObject<LineList | null>,
): LineScrolling {
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    let pendingScroll: ((list: LineList) => void) | null = null;
    // Growth that could not be scrolled away moved the text down. Shrinking undoes that first.
    let uncompensated = {lineIndex: -1, distance: 0};

    return {
      compensateResize(lineIndex, heightChange, annotationTop) {
        pendingScroll = list => {
          const annotationY =
            (list.getLayout(lineIndex)?.y ?? 0) + annotationTop;
          const distance =
            heightChange +
            (uncompensated.lineIndex === lineIndex
              ? uncompensated.distance
              : 0);
          uncompensated = {
            lineIndex,
            distance: Math.max(
              0,
              distance - scrollBy(list, distance, annotationY, false),
            ),
          };
        };
      },

      showWholeLine(lineIndex) {
        pendingScroll = list => {
          const {y = 0, height = 0} = list.getLayout(lineIndex) ?? {};
          const scrollOffset = list.getAbsoluteLastScrollOffset();
          const overflow =
            y + height - scrollOffset - list.getWindowSize().height;
          const isTopVisible = y >= scrollOffset;
          scrollBy(
            list,
            Math.max(0, overflow),
            y,
            isTopVisible && !isMotionReduced,
          );
        };
      },

      applyPendingScroll() {
        if (listRef.current) {
          pendingScroll?.(listRef.current);
        }
        pendingScroll = null;
      },
    };
  }, [isMotionReduced, listRef]);
}
