import {clampValue} from './clampValue';

export interface ScrollState {
  scrollOffset: number;
  viewportHeight: number;
  contentHeight: number;
}

/**
 * Limits `distance` to what the list can scroll, and so that the content at
 * `visibleY` is not above the viewport, even if that means scrolling back.
 */
export function limitScrollDistance(
  distance: number,
  visibleY: number,
  {scrollOffset, viewportHeight, contentHeight}: ScrollState,
): number {
  const maxOffset = clampValue(contentHeight - viewportHeight, 0, visibleY);
  return clampValue(scrollOffset + distance, 0, maxOffset) - scrollOffset;
}

/** The share of the hidden text that is above the viewport: 0 at the start and 1 at the end. */
export function computeProgress(
  visibleStart: number,
  visibleEnd: number,
  textLength: number,
): number {
  const hiddenLength = visibleStart + textLength - visibleEnd;
  return hiddenLength > 0 ? visibleStart / hiddenLength : 0;
}
