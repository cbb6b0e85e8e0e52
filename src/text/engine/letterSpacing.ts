import {getMatchSpan} from './matchSpan';
import type {Span} from './types';

const LINE = /.+/g;
/** The common separators, as a class that is quick to scan for. */
const SPACE = /[ \u00a0\u2002-\u200a\u202f\u3000]/;
const INNER_SPACES = /(?<=\S)\p{Zs}+(?=\S)/gu;
const ADJACENT_HAN = /\p{Script=Han}{2}/u;
const SPACES_BETWEEN_HAN = /\p{Script=Han}(\p{Zs}{1,3})(?=\p{Script=Han})/gu;
/** Text between punctuation marks, such as the spaced title after a label. */
const CLAUSE = /[^，。！？；：“”「」]+/g;
const THREE_SPACED_HAN = /(?:\p{Script=Han}\p{Zs}){2}\p{Script=Han}/u;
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
    .map(getMatchSpan)
    .filter(
      ({start, end}) =>
        end - start <= spacingLength &&
        !ASCII_PAIR.test(run[start - 1] + run[end]),
    )
    .map(({start, end}) => ({start: offset + start, end: offset + end}));
}

function findSpacesInLine(line: string, offset: number): Span[] {
  if (!ADJACENT_HAN.test(line)) {
    return findSpacesInRun(line, offset);
  }
  return [...line.matchAll(CLAUSE)]
    .filter(
      ([clause]) =>
        SPACE.test(clause) &&
        !ADJACENT_HAN.test(clause) &&
        THREE_SPACED_HAN.test(clause),
    )
    .flatMap(clause => findSpacesInRun(clause[0], offset + clause.index));
}

/**
 * Finds the spaces of a line or clause that has one between every character.
 * Spaces between words or phrases, and inside Latin text, are not letter spacing.
 */
export function findLetterSpacing(text: string): Span[] {
  return [...text.matchAll(LINE)]
    .filter(([line]) => SPACE.test(line))
    .flatMap(line => findSpacesInLine(line[0], line.index));
}
