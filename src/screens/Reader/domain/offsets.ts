/** Returns the index of the last span that starts at or before `offset`, or 0. */
export function findSpanIndex(
  spans: readonly {start: number}[],
  offset: number,
): number {
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (spans[middleIndex].start <= offset) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
