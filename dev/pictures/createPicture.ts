import type {Box, OcrLine} from '../../src/services/types';

export interface SamplePicture {
  label: string;
  width: number;
  height: number;
  svg: string;
  lines: OcrLine[];
}

/** One line of text. `x` and `y` are the top left of its first character cell. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  color: string;
  fontWeight?: number;
  isVertical?: boolean;
  /** Widens the spaces in `text` until the line is this many pixels long. */
  justifiedLength?: number;
  confidence?: number;
}

interface PictureDefinition extends Omit<SamplePicture, 'svg' | 'lines'> {
  /** SVG elements drawn under the text. */
  background: string;
  fontFamily?: string;
  textLines: TextLine[];
}

const SANS_SERIF_FONTS = "'Noto Sans CJK SC', 'PingFang SC', sans-serif";
const DEFAULT_CONFIDENCE = 0.96;
const ASCII_ADVANCE_EM = 0.56;
const ASCII_SEPARATOR_ADVANCE_EM = 0.3;
const BOX_PADDING_EM = 0.14;

function getAdvanceInEm(character: string): number {
  if (/[ :]/.test(character)) {
    return ASCII_SEPARATOR_ADVANCE_EM;
  }
  return /[!-~]/.test(character) ? ASCII_ADVANCE_EM : 1;
}

export function measureText(text: string, fontSize: number): number {
  return [...text].reduce(
    (length, character) => length + getAdvanceInEm(character) * fontSize,
    0,
  );
}

function getLineLength(line: TextLine): number {
  return line.justifiedLength ?? measureText(line.text, line.fontSize);
}

/** Returns the centre of each character cell, measured from the line's start. */
function computeCellCenters(line: TextLine): number[] {
  const characters = [...line.text];
  const spaceCount = characters.filter(character => character === ' ').length;
  const slack = getLineLength(line) - measureText(line.text, line.fontSize);
  let offset = 0;
  return characters.map(character => {
    const advance =
      measureText(character, line.fontSize) +
      (character === ' ' ? slack / spaceCount : 0);
    offset += advance;
    return Math.round(offset - advance / 2);
  });
}

/** Positions every character, so that the line fills its box in any font. */
function drawLine(line: TextLine): string {
  const {text, x, y, fontSize, color, fontWeight = 400} = line;
  const origin = line.isVertical ? y : x;
  const centers = computeCellCenters(line)
    .map(center => origin + center)
    .join(' ');
  const position = line.isVertical
    ? `x="${x + fontSize / 2}" y="${centers}" writing-mode="vertical-rl"`
    : `x="${centers}" y="${y + fontSize / 2}"`;
  return `<text ${position} font-size="${fontSize}" font-weight="${fontWeight}" fill="${color}" text-anchor="middle" dominant-baseline="central">${text}</text>`;
}

function computeBox(line: TextLine): Box {
  const padding = Math.round(line.fontSize * BOX_PADDING_EM);
  const length = Math.round(getLineLength(line)) + 2 * padding;
  const thickness = line.fontSize + 2 * padding;
  return {
    x: line.x - padding,
    y: line.y - padding,
    w: line.isVertical ? thickness : length,
    h: line.isVertical ? length : thickness,
  };
}

/** Derives both the drawing and its recognition result from `textLines`. */
export function createPicture({
  label,
  width,
  height,
  background,
  fontFamily = SANS_SERIF_FONTS,
  textLines,
}: PictureDefinition): SamplePicture {
  const content = background + textLines.map(drawLine).join('');
  return {
    label,
    width,
    height,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="${fontFamily}">${content}</svg>`,
    lines: textLines.map(line => ({
      text: line.text,
      box: computeBox(line),
      confidence: line.confidence ?? DEFAULT_CONFIDENCE,
    })),
  };
}
