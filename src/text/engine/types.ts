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

/** Indexed by code point. A missing character is its own spelling and key. */
export type CharacterMap = readonly (CharacterForm | undefined)[];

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

/** A linear classifier over hashed features. */
export interface ContextModel {
  labels: readonly string[];
  /** A packed hash table; see weightTable.ts. */
  weightTable: string;
}

/** Everything that a token needs to know about one lookup key. */
export interface LexiconWord {
  key: string;
  /** The key and the part of speech, as features of neighbouring words. */
  keyHash: number;
  tagHash: number;
  frequencyBand: FrequencyBand;
  /** Standard entries and then Cantonese ones, each with the best first. */
  entries: readonly LexiconEntry[];
  entryIds: readonly string[];
  models: Record<ModelKind, ContextModel | null>;
  /** The last result of `listCandidates`, which a text mostly repeats. */
  cachedCandidates: {
    variety: Variety;
    script: Script | null;
    spelling: string;
    entries: readonly LexiconEntry[];
  } | null;
}

/** What segmentation needs to know about a word that starts at some offset. */
export interface WordMatch {
  end: number;
  /** Identifies the word among those that start with the same code unit. */
  wordId: number;
  /** One of `WORD_KINDS`. */
  kind: number;
  /** Row and column in `TransitionCosts`. */
  classIndex: number;
  /** Negative log probability, in tenths. */
  cost: number;
  /** Another word with the same start. */
  nextMatch: WordMatch | null;
}

/** Looks words up in a normalised text. It knows no storage. */
export interface WordIndex {
  /** Returns the words of the sentence's variety at `start`, linked from the longest. */
  matchWords(key: string, start: number, sentence: Sentence): WordMatch | null;
  getWord(key: string, start: number, match: WordMatch): LexiconWord;
}

/**
 * The cost of one word class following another, by the previous class and then
 * the next. A class is a frequent word or a part of speech.
 */
export type TransitionCosts = readonly (readonly number[])[];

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
