import type {FrequencyBand, Pronunciation, Reading, Script} from '../types';

/** The language in which a text is written, whichever way it is read aloud. */
export type Variety = Pronunciation;

/** How one code point is looked up. `spelling` and `key` are equally long. */
export interface CharacterForm {
  /** The standard form in the same script: ⾏ → 行, 裏 → 裡, Ｔ → t. */
  spelling: string;
  /** The simplified form of `spelling`. */
  key: string;
  /** Null for a character that both scripts use. */
  script: Exclude<Script, 'mixed'> | null;
}

/** By code point. A missing character is its own spelling and key. */
export type CharacterMap = ReadonlyMap<number, CharacterForm>;

/** The part of a dictionary entry that a token needs. */
export interface LexiconEntry extends Reading {
  id: string;
  simplified: string;
  /** Empty when the key cannot stand for any other spelling. */
  traditional: string;
  isCantonese: boolean;
}

/** The entry field that a context model predicts. */
export type ModelKind = 'pinyin' | 'jyutping' | 'traditional';

/** A linear classifier for one word. */
export interface ContextModel {
  labels: readonly string[];
  /** Indexed by feature template; maps a feature value to a weight per label. */
  weights: readonly ReadonlyMap<string, readonly number[]>[];
}

/** Everything that the engine knows about one lookup key. */
export interface LexiconWord {
  key: string;
  /** Negative log probability; Infinity where the variety lacks the word. */
  costs: Record<Variety, number>;
  /** Part of speech. */
  tag: string;
  /** Row and column in `TransitionTable.costs`. */
  classIndex: number;
  frequencyBand: FrequencyBand;
  /**
   * Standard entries and then Cantonese ones, each with the best first. Empty
   * for a compound, which guides segmentation but never becomes a token.
   */
  entries: readonly LexiconEntry[];
  entryIds: readonly string[];
  models: Partial<Record<ModelKind, ContextModel>>;
}

/** For each offset of a normalised text, the words that start there. */
export type WordLattice = readonly (readonly LexiconWord[])[];

/** The cost of one word class following another. */
export interface TransitionTable {
  /** A class is a frequent word or a part of speech. Index 0 is any other. */
  classNames: readonly string[];
  classIndexes: ReadonlyMap<string, number>;
  /** Indexed by the previous class and then the next class. */
  costs: readonly (readonly number[])[];
}

/** UTF-16 offsets; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Sentence extends Span {
  variety: Variety;
}

/** A span of a normalised text and the word that it was matched to. */
export interface Segment extends Span {
  word: LexiconWord;
}

/** The lookup forms of a text. All four fields share their indexes. */
export interface NormalizedText {
  spelling: string;
  key: string;
  /** The original offset at which the character at each index starts. */
  originalStarts: Int32Array;
  /** The original offset at which it ends, after any variation selector. */
  originalEnds: Int32Array;
}
