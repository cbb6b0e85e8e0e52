import {memoize} from 'lodash';
import {customize, getJyutpingCandidates} from 'to-jyutping';
import {loadCharacterJyutpingRows} from '../sources/projectData';
import type {Unihan} from '../sources/unihan';
import {getDefaultPinyin} from './pinyin';
import {joinSyllables, listHanCharacters} from './syllables';

/**
 * Returns the jyutping that corresponds to the Mandarin reading `pinyin` of a
 * word. `homographReadings` are all the Mandarin readings of that spelling.
 */
export type JyutpingComposer = (
  traditional: string,
  pinyin: string | null,
  homographReadings?: readonly string[],
) => string | null;

/** The regular Cantonese tones for each Mandarin tone. Checked syllables fit any. */
const CORRESPONDING_TONES: Record<string, RegExp> = {
  1: /1$|[ptk]\d$/,
  2: /4$|[ptk]\d$/,
  3: /[25]$|[ptk]\d$/,
  4: /[36]$|[ptk]\d$/,
};

/** Returns the one-syllable readings of `character`, the most common first. */
const listCandidates = memoize((character: string): string[] =>
  getJyutpingCandidates(character)[0][1].filter(
    candidate => !candidate.includes(' '),
  ),
);

/** True if `readings` differ at `index` by more than a neutral tone. */
function isContrastive(readings: readonly string[], index: number): boolean {
  const syllables = readings
    .map(reading => reading.split(' ')[index])
    .filter(syllable => !syllable.endsWith('5'));
  return new Set(syllables).size > 1;
}

export function createJyutpingComposer(unihan: Unihan): JyutpingComposer {
  const rows = loadCharacterJyutpingRows();
  const listedSyllables = new Map(
    rows.map(row => [row.traditional + row.pinyin, row.jyutping.split(' ')]),
  );
  // Reads a listed character only inside a word that it knows, else gives null.
  const wordConverter = customize(
    new Map(rows.map(row => [row.traditional, null])),
  );

  /** Reads a character by its Mandarin syllable alone. */
  function readCharacter(
    character: string,
    syllable: string,
    isPolyphone: boolean,
  ): string | null {
    const candidates = listCandidates(character);
    // The commonest Mandarin reading goes with the commonest Cantonese one.
    const isSecondaryReading =
      isPolyphone && syllable !== getDefaultPinyin(character);
    const tonePattern = isSecondaryReading
      ? CORRESPONDING_TONES[syllable.slice(-1)]
      : undefined;
    return (
      listedSyllables.get(character + syllable)?.[0] ??
      candidates.find(candidate => tonePattern?.test(candidate)) ??
      candidates[0] ??
      unihan.jyutping.get(character) ??
      null
    );
  }

  /** Returns to-jyutping's default for `character` if it suits `syllable`. */
  function findSuitableDefault(
    character: string,
    syllable: string,
  ): string | undefined {
    const [defaultSyllable] = listCandidates(character);
    const allowedSyllables = listedSyllables.get(character + syllable);
    return !allowedSyllables || allowedSyllables.includes(defaultSyllable)
      ? defaultSyllable
      : undefined;
  }

  return (traditional, pinyin, homographReadings = []) => {
    const syllables = pinyin?.split(' ') ?? [];
    const wordReadings = wordConverter
      .getJyutpingList(traditional)
      .filter(([character]) => listHanCharacters(character).length > 0);
    return joinSyllables(
      wordReadings.map(([character, wordSyllable], index) => {
        const syllable = syllables[index] ?? '';
        const isPolyphone = isContrastive(homographReadings, index);
        const needsCharacterReading =
          isPolyphone ||
          character === traditional ||
          wordSyllable?.includes(' ');
        const syllableInWord = needsCharacterReading
          ? undefined
          : (wordSyllable ?? findSuitableDefault(character, syllable));
        return (
          syllableInWord ?? readCharacter(character, syllable, isPolyphone)
        );
      }),
    );
  };
}
