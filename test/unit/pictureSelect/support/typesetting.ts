import type {PositionedLine} from '../../../../src/screens/PictureSelect/domain/layoutLine';

export const FONT_SIZE = 30;

/** Sets one horizontal line. `x` and `y` are in em of the body font. */
export function createLine(
  text: string,
  x: number,
  y: number,
  fontScale = 1,
): PositionedLine {
  const asciiCount = text.match(/[ -~]/g)?.length ?? 0;
  const length = [...text].length - asciiCount / 2;
  const fontSize = FONT_SIZE * fontScale;
  return {
    text,
    box: {
      x: x * FONT_SIZE,
      y: y * FONT_SIZE,
      w: length * fontSize,
      h: fontSize,
    },
  };
}

/** Stacks `texts`. Each leading space in a text indents it by 1 em. */
export function createBlock(
  texts: string[],
  {x = 0, y = 0, pitch = 1.5} = {},
): PositionedLine[] {
  return texts.map((text, index) =>
    createLine(text.trimStart(), x + text.search(/\S/), y + index * pitch),
  );
}

/** Turns rows into right-to-left vertical columns, and columns into tiers. */
export function convertToVertical(lines: PositionedLine[]): PositionedLine[] {
  const pageWidth = Math.max(...lines.map(({box}) => box.y + box.h));
  return lines.map(({text, box}) => ({
    text,
    box: {x: pageWidth - box.y - box.h, y: box.x, w: box.h, h: box.w},
  }));
}

/** Returns the line with its bounding box after a clockwise turn of the page. */
export function rotateLine(
  {text, box}: PositionedLine,
  angle: number,
): PositionedLine {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const centerX = box.x + box.w / 2;
  const centerY = box.y + box.h / 2;
  const w = box.w * cos + box.h * Math.abs(sin);
  const h = box.h * cos + box.w * Math.abs(sin);
  const x = centerX * cos - centerY * sin - w / 2;
  const y = centerX * sin + centerY * cos - h / 2;
  return {text, box: {x, y, w, h}};
}

export function getTexts(lines: readonly PositionedLine[]): string[] {
  return lines.map(line => line.text);
}
