import {GLOSS_SEPARATOR, splitPhrases} from './storedText';
import type {DictEntry, WordMeaning} from './types';

/** How many senses of the entry in use stay when other entries add theirs. */
const LEADING_SENSE_COUNT = 2;

/**
 * Returns the other common entries that simplification merged with
 * `entryInUse`: the same spelling and reading, another traditional character.
 */
function findMergedEntries(
  surface: string,
  [entryInUse, ...otherEntries]: readonly DictEntry[],
): DictEntry[] {
  return otherEntries.filter(
    entry =>
      entry.freq > 0 &&
      entryInUse.freq > 0 &&
      entry.simplified === surface &&
      entry.pinyin === entryInUse.pinyin &&
      entry.traditional !== entryInUse.traditional,
  );
}

/** Returns the leading senses of `texts[0]` and the first sense of each other text. */
function mergeSenses(
  texts: readonly (string | null)[],
  splitSenses: (text: string) => string[],
): string[] {
  const senses = texts.flatMap((text, index) =>
    splitSenses(text ?? '').slice(0, index === 0 ? LEADING_SENSE_COUNT : 1),
  );
  return [...new Set(senses)].filter(sense => sense !== '');
}

/** Returns what layers 2 and 3 display. `entries[0]` is the entry in use. */
export function getWordMeaning(
  surface: string,
  entries: readonly DictEntry[],
): WordMeaning {
  if (entries.length === 0) {
    return {zhDef: null, gloss: null};
  }
  const mergedEntries = findMergedEntries(surface, entries);
  if (mergedEntries.length === 0) {
    return {zhDef: entries[0].zhDef, gloss: entries[0].gloss};
  }

  const shownEntries = [entries[0], ...mergedEntries];
  const chineseSenses = mergeSenses(
    shownEntries.map(entry => entry.zhDef),
    text => text.split(/[；。]/),
  );
  const englishSenses = mergeSenses(
    shownEntries.map(entry => entry.gloss),
    splitPhrases,
  );
  return {
    zhDef: chineseSenses.length > 0 ? `${chineseSenses.join('；')}。` : null,
    gloss:
      englishSenses.length > 0 ? englishSenses.join(GLOSS_SEPARATOR) : null,
  };
}
