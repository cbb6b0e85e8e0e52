import {memoize} from 'lodash';

const HAN_CHARACTER = /\p{Script=Han}/gu;
const NUMBERED_SYLLABLE = /[a-z]+[1-6]/g;
/** The combining marks of tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTER) ?? [];
}

/** Returns the numbered syllables of a source reading: "Lu:3 xing2" gives lv3 and xing2. */
export function listSyllables(sourceReading: string): string[] {
  const normalised = sourceReading.toLowerCase().replaceAll('u:', 'v');
  return normalised.match(NUMBERED_SYLLABLE) ?? [];
}

/**
 * Returns `sourceReading` with one syllable for each Han character of
 * `headword`, or null if they cannot be aligned. Syllables that spell out a run
 * of digits or Latin letters (3D打印, 装B) are dropped.
 */
export function alignReading(
  headword: string,
  sourceReading: string,
): string | null {
  const syllables = listSyllables(sourceReading);
  const hanCount = listHanCharacters(headword).length;
  const latinOffset = headword.search(/[a-z\d]/i);
  if (latinOffset >= 0) {
    const startIndex = listHanCharacters(headword.slice(0, latinOffset)).length;
    syllables.splice(startIndex, syllables.length - hanCount);
  }
  // CC-CEDICT writes xx5 for an unknown reading.
  const isAligned = syllables.length === hanCount && !syllables.includes('xx5');
  return isAligned && hanCount > 0 ? syllables.join(' ') : null;
}

/** Converts one tone-marked syllable: "lǚ" gives "lv3" and "de" gives "de5". */
export const convertToNumberedSyllable = memoize(
  (markedSyllable: string): string => {
    const decomposed = markedSyllable.normalize('NFD').replace('u\u0308', 'v');
    const toneIndex = TONE_MARKS.findIndex(mark => decomposed.includes(mark));
    const tone = toneIndex >= 0 ? toneIndex + 1 : 5;
    return `${decomposed.replace(/\p{Mark}/gu, '')}${tone}`;
  },
);

/** Joins `syllables` into a reading, or returns null if any is unknown. */
export function joinSyllables(
  syllables: readonly (string | null)[],
): string | null {
  return syllables.includes(null) ? null : syllables.join(' ');
}
