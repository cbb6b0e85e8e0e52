/** Returns where `offset` in `oldText` is after an edit that produced `newText`. */
export function mapOffsetThroughEdit(
  offset: number,
  oldText: string,
  newText: string,
): number {
  if (newText.startsWith(oldText.slice(0, offset))) {
    return offset;
  }
  // The edit began before the offset, so the distance from the end is the better guide.
  return Math.max(0, newText.length - (oldText.length - offset));
}
