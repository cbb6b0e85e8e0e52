import type {OcrLine} from '../../../services/types';

export function joinSelectedLines(
  orderedLines: readonly Pick<OcrLine, 'text' | 'box' | 'angle'>[],
  selectedIndexes: ReadonlySet<number>,
): string {
  return orderedLines
    .filter((_, index) => selectedIndexes.has(index))
    .map(line => line.text)
    .join('\n');
}
