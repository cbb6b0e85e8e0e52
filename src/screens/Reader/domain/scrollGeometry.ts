import {clampValue} from './clampValue';

export interface ScrollState {
  scrollOffset: number;
  viewportHeight: number;
  contentHeight: number;
}

/**
 * Limits `distance` to what the list can scroll, and so that the line whose
 * top edge is at `lineTop` does not move above the viewport.
 */
export function limitScrollDistance(
  distance: number,
  lineTop: number,
  {scrollOffset, viewportHeight, contentHeight}: ScrollState,
): number {
  const maxOffset = Math.min(lineTop, contentHeight - viewportHeight);
  return (
    clampValue(scrollOffset + distance, 0, Math.max(scrollOffset, maxOffset)) -
    scrollOffset
  );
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
