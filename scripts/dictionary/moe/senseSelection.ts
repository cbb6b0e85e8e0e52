/** Finds the MOE sense that agrees with an entry's English, since the first is often rare. */
import {getDefiningText} from '../../../src/dictionary/moeExcerpt';
import type {BuiltEntry} from '../types';

/** Returns the index of the best of `senses`, or null if none supports the gloss. */
export type SenseSelector = (
  entry: BuiltEntry,
  senses: readonly string[],
) => number | null;

const STOP_WORDS = new Set(
  'and are classifier esp etc for from has have into not off one out sth surname that the used variant who with'.split(
    ' ',
  ),
);
/** Words that share this many initial letters count as one: "happy", "happiness". */
const STEM_LENGTH = 4;
/** The opening of a sense defines the word; the rest elaborates. */
const COMPARED_LENGTH = 24;
const MAX_WORD_LENGTH = 3;

function listStems(gloss: string | null): string[] {
  return (gloss?.toLowerCase().match(/[a-z]{3,}/g) ?? [])
    .filter(word => !STOP_WORDS.has(word))
    .map(word => word.slice(0, STEM_LENGTH));
}

export function createSenseSelector(
  entries: readonly BuiltEntry[],
): SenseSelector {
  const stemsByWord = new Map(
    entries
      .filter(entry => entry.origin === 'cedict' && entry.rank === 0)
      .map(entry => [entry.traditional, listStems(entry.gloss)]),
  );

  /** Translates `text` word by word, by forward maximum matching. */
  function translateToStems(text: string): Set<string> {
    const stems = new Set<string>();
    let offset = 0;
    while (offset < text.length) {
      let word = text.slice(offset, offset + MAX_WORD_LENGTH);
      while (word.length > 1 && !stemsByWord.has(word)) {
        word = word.slice(0, -1);
      }
      stemsByWord.get(word)?.forEach(stem => stems.add(stem));
      offset += word.length;
    }
    return stems;
  }

  return (entry, senses) => {
    const translations = senses.map(sense =>
      translateToStems(
        getDefiningText(sense)
          .replaceAll(entry.traditional, ' ')
          .slice(0, COMPARED_LENGTH),
      ),
    );
    // The gloss starts with the most common meaning, so its first match decides.
    const matchIndexes = listStems(entry.gloss).map(stem =>
      translations.findIndex(stems => stems.has(stem)),
    );
    return matchIndexes.find(index => index >= 0) ?? null;
  };
}
