import type {Span} from './types';

const SPACE = '[ \\u00a0\\u2002-\\u200a\\u202f\\u3000]';
const HAN = '\\p{Script=Han}';

const LINE_WITH_SPACE = new RegExp(`^.*${SPACE}.*$`, 'gm');
const INNER_SPACES = new RegExp(`(?<=\\S)${SPACE}+(?=\\S)`, 'g');
const ADJACENT_HAN = new RegExp(`${HAN}{2}`, 'u');
const SPACES_BETWEEN_HAN = new RegExp(`${HAN}(${SPACE}{1,3})(?=${HAN})`, 'gu');
/** Fewer than five single characters in a row also occur in word-spaced text. */
const SPACED_RUN = new RegExp(
  `(?<!${HAN})${HAN}(?:${SPACE}${HAN}){4,}(?!${HAN})|` +
    `(?<!${HAN}${SPACE}?)${HAN}(?:${SPACE}${HAN}){2,}(?!${SPACE}?${HAN})`,
  'gu',
);
const ASCII_PAIR = /^[!-~]{2}$/;

/** Returns the spaces of `run`, which is spaced throughout and starts at `offset`. */
function findSpacesInRun(run: string, offset: number): Span[] {
  const spacingLength = [...run.matchAll(SPACES_BETWEEN_HAN)].reduce(
    (minimum, [, spaces]) => Math.min(minimum, spaces.length),
    Infinity,
  );
  if (spacingLength === Infinity) {
    return [];
  }
  return [...run.matchAll(INNER_SPACES)]
    .map(match => ({start: match.index, end: match.index + match[0].length}))
    .filter(
      ({start, end}) =>
        end - start <= spacingLength &&
        !ASCII_PAIR.test(run[start - 1] + run[end]),
    )
    .map(({start, end}) => ({start: offset + start, end: offset + end}));
}

/**
 * Finds the spaces of text that has one between every character. Spaces between
 * words or phrases, and those inside Latin text, are not letter spacing.
 */
export function findLetterSpacing(text: string): Span[] {
  return [...text.matchAll(LINE_WITH_SPACE)].flatMap(line =>
    ADJACENT_HAN.test(line[0])
      ? [...line[0].matchAll(SPACED_RUN)].flatMap(run =>
          findSpacesInRun(run[0], line.index + run.index),
        )
      : findSpacesInRun(line[0], line.index),
  );
}
