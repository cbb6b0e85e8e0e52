import type {DictEntry, WordMeaning} from '../../../dictionary/types';
import {getWordMeaning} from '../../../dictionary/wordMeaning';
import type {Settings} from '../../../storage/settings';
import type {ReadingChoice} from '../../../storage/types';
import {getLayerDefinition, type Layer} from '../../../text/layers';
import {
  formatReading,
  type FormattedReading,
} from '../../../text/readingFormat';
import type {Pronunciation, Reading, Token} from '../../../text/types';

export interface WordLookup {
  /** The entry in use comes first. */
  entries: DictEntry[];
  reading: Reading;
  meaning: WordMeaning;
}

export interface WordState {
  /** Absent while the word is at its default layer. */
  layer?: Layer;
  /** Higher for a more recent tap. Not stored. */
  tapSequence?: number;
  /** Loaded when the word is first used. */
  lookup?: WordLookup;
}

export interface ReaderOptions extends Omit<
  Settings,
  'fontSize' | 'pageColour' | 'defaultPronunciation'
> {
  pronunciation: Pronunciation;
  isAllRevealed: boolean;
}

/** What is displayed above one word. */
export interface Annotation {
  reading: FormattedReading;
  definition: string | null;
  tapSequence: number;
}

const MIN_REVEALED_BAND: Record<Settings['hardWordLevel'], number> = {
  off: Infinity,
  rare: 3,
  uncommon: 2,
  most: 1,
};

export function getDefaultLayer(token: Token, options: ReaderOptions): Layer {
  const isHardWord =
    token.frequencyBand >= MIN_REVEALED_BAND[options.hardWordLevel];
  return options.isAllRevealed || isHardWord ? 1 : 0;
}

export function getAnnotation(
  token: Token,
  word: WordState | undefined,
  options: ReaderOptions,
): Annotation | null {
  const layer = word?.layer ?? getDefaultLayer(token, options);
  if (!token.isWord || layer === 0) {
    return null;
  }
  const lookup = word?.lookup;
  return {
    reading: formatReading(lookup?.reading ?? token, options),
    definition: lookup
      ? getLayerDefinition(layer, lookup.meaning, options)
      : null,
    tapSequence: word?.tapSequence ?? 0,
  };
}

export function createLookup(
  token: Token,
  entries: DictEntry[],
  chosenEntry?: DictEntry,
): WordLookup {
  if (!chosenEntry) {
    return {
      entries,
      reading: token,
      meaning: getWordMeaning(token.surface, entries),
    };
  }
  return {
    entries: [
      chosenEntry,
      ...entries.filter(entry => entry.id !== chosenEntry.id),
    ],
    reading: chosenEntry,
    meaning: getWordMeaning(token.surface, [chosenEntry]),
  };
}

/** Still finds the entry after a dictionary update has corrected its gloss or jyutping. */
export function findChosenEntry(
  entries: DictEntry[],
  choice: ReadingChoice,
): DictEntry | undefined {
  const pinyinMatches = entries.filter(
    entry =>
      entry.traditional === choice.traditional &&
      entry.pinyin === choice.pinyin,
  );
  const jyutpingMatches = pinyinMatches.filter(
    entry => entry.jyutping === choice.jyutping,
  );
  return (
    jyutpingMatches.find(entry => entry.gloss === choice.gloss) ??
    jyutpingMatches[0] ??
    pinyinMatches[0]
  );
}
