import type {OcrLine} from '../../../services/types';

export function sortInReadingOrder<
  Line extends Pick<OcrLine, 'text' | 'box' | 'angle'>,
>(lines: readonly Line[]): Line[] {
  const isVertical = lines.some(({box}) => box.h > 2 * box.w);
  return [...lines].sort((first, second) =>
    isVertical ? second.box.x - first.box.x : first.box.y - second.box.y,
  );
}
