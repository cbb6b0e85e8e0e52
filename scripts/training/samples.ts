import {countHanCharacters} from '../../src/text/engine/characterRanges';
import {detectScript} from '../../src/text/engine/detectScript';
import {createWordFinder} from '../../src/text/engine/lexicon';
import {normalizeText} from '../../src/text/engine/normalizeText';
import type {
  CharacterMap,
  LexiconWord,
  NormalizedText,
  Sentence,
  Span,
  TransitionTable,
  Variety,
  WordLattice,
} from '../../src/text/engine/types';
import type {Script} from '../../src/text/types';
import {formatRecords} from '../engine/writeEngineTables';
import type {Label, LabelledText} from './corpus';
import {listGoldWords, type SyllableComparison} from './scoring';

/** A labelled text as the engine sees it. */
export interface Sample {
  text: NormalizedText;
  sentence: Sentence;
  script: Script | null;
  /** Holds the trainer's own word objects, so a changed cost takes effect. */
  lattice: WordLattice;
  labels: readonly Label[];
  goldWords: readonly Span[];
}

export type SampleFactory = (
  rows: readonly LabelledText[],
  variety: Variety,
) => Promise<Sample[]>;

export function createSampleFactory(
  words: readonly LexiconWord[],
  characterMap: CharacterMap,
  transitions: TransitionTable,
): SampleFactory {
  const wordsByKey = new Map(words.map(word => [word.key, word]));
  const records = new Map(formatRecords(words, transitions));
  const findWords = createWordFinder(transitions, async ids =>
    ids.map(id => records.get(id) ?? ''),
  );
  return async (rows, variety) => {
    const samples: Sample[] = [];
    for (const row of rows) {
      const text = normalizeText(row.text, characterMap);
      // Labels use original offsets, so the rare text that shrinks is skipped.
      if (text.key.length !== row.text.length) {
        continue;
      }
      const sentence = {start: 0, end: text.key.length, variety};
      const lattice = await findWords(text.key, sentence);
      samples.push({
        text,
        sentence,
        script: detectScript(row.text, characterMap),
        lattice: lattice.map(matches =>
          matches.map(word => wordsByKey.get(word.key) ?? word),
        ),
        labels: row.readings ?? [],
        goldWords: listGoldWords(row),
      });
    }
    return samples;
  };
}

export function listLabels({labels}: Sample, {start, end}: Span): Label[] {
  return labels.filter(({offset}) => start <= offset && offset < end);
}

/** True if `reading`, as the reading of `span`, agrees with each label in it. */
export function agreesWithLabels(
  sample: Sample,
  span: Span,
  reading: string | null,
  isEqual: SyllableComparison,
): boolean {
  return listLabels(sample, span).every(({offset, expected}) => {
    const index = countHanCharacters(sample.text.key.slice(span.start, offset));
    return isEqual(reading?.split(' ')[index] ?? '', expected);
  });
}
