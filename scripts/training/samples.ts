import {countHanCharacters} from '../../src/text/engine/characterRanges';
import {detectScript} from '../../src/text/engine/detectScript';
import {normalizeText} from '../../src/text/engine/normalizeText';
import {segmentSentence} from '../../src/text/engine/segmentSentence';
import type {
  CharacterMap,
  NormalizedText,
  Segment,
  Sentence,
  Span,
  TransitionCosts,
  Variety,
  WordIndex,
  WordMatch,
} from '../../src/text/engine/types';
import type {Script} from '../../src/text/types';
import type {BuiltWord} from '../engine/builtWord';
import type {Label, LabelledText} from './corpus';
import {listGoldWords, type SyllableComparison} from './scoring';

export interface TrainingWord extends BuiltWord {
  classIndex: number;
}

/** For each offset of a text, the words that start there, shortest first. */
export type WordLattice = readonly (readonly TrainingWord[])[];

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
) => Sample[];

export function createSampleFactory(
  words: readonly TrainingWord[],
  characterMap: CharacterMap,
): SampleFactory {
  const wordsByKey = new Map(words.map(word => [word.key, word]));
  const prefixes = new Set(
    words.flatMap(({key}) =>
      key.split('').map((_, length) => key.slice(0, length)),
    ),
  );

  function matchWords(key: string, start: number): TrainingWord[] {
    const matches: TrainingWord[] = [];
    for (
      let end = start;
      end < key.length && prefixes.has(key.slice(start, end));
      end++
    ) {
      const word = wordsByKey.get(key.slice(start, end + 1));
      if (word) {
        matches.push(word);
      }
    }
    // The copy has no spare capacity, which matters for millions of arrays.
    return matches.slice();
  }

  return (rows, variety) =>
    rows.flatMap(row => {
      const text = normalizeText(row.text, characterMap);
      const {key} = text;
      // Labels use original offsets, so the rare text that shrinks is skipped.
      if (key.length !== row.text.length) {
        return [];
      }
      return {
        text,
        sentence: {start: 0, end: key.length, variety},
        script: detectScript(row.text, characterMap),
        lattice: key.split('').map((_, start) => matchWords(key, start)),
        labels: row.readings ?? [],
        goldWords: listGoldWords(row),
      };
    });
}

/** Runs the app's segmentation on the words in `lattice`. */
export function segmentSample(
  {text, sentence}: Sample,
  lattice: WordLattice,
  transitionCosts: TransitionCosts,
): Segment[] {
  const wordIndex: WordIndex = {
    matchWords: (_, start) =>
      lattice[start].reduce<WordMatch | null>(
        (nextMatch, {key, kind, classIndex, costs}, wordId) => {
          const cost = costs[sentence.variety];
          return cost === Infinity
            ? nextMatch
            : {
                end: start + key.length,
                wordId,
                kind,
                classIndex,
                cost,
                nextMatch,
              };
        },
        null,
      ),
    getWord: (_, start, {wordId}) => lattice[start][wordId],
  };
  return segmentSentence({text, wordIndex, transitionCosts}, sentence);
}

/** False for the words that stand for punctuation, Latin and unknown text. */
export function isTrainingWord(word: Segment['word']): word is TrainingWord {
  return word.entries.length > 0;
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
