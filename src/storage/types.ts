import type {Layer} from '../text/layers';
import type {AnnotatedText, Pronunciation} from '../text/types';

export type PassageSource = 'paste' | 'typed' | 'camera' | 'photo';

export interface PassageFields {
  title: string;
  text: string;
  source: PassageSource;
  /** Relative to the data directory, whose path can change between updates. */
  imageFileName: string | null;
  pronunciation: Pronunciation;
}

export interface ReadingPosition {
  /** UTF-16 offset of the text at the top of the Reader. */
  readingOffset: number;
  /** From 0 to 1. */
  progress: number;
}

export interface Passage extends PassageFields, ReadingPosition {
  id: string;
  createdAt: number;
  openedAt: number;
  updatedAt: number;
}

/** A Library row. It never holds the whole text. */
export interface PassageSummary extends Pick<
  Passage,
  'id' | 'title' | 'source' | 'imageFileName' | 'openedAt' | 'progress'
> {
  excerpt: string;
}

/** Half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** Keyed by text offset, so that it stays on its word when tokens change. */
export interface TapState {
  start: number;
  layer: Layer;
}

export interface PassageLayers {
  /** True after "Reveal all": a word with no tap state is at layer 1. */
  isAllRevealed: boolean;
  tapStates: TapState[];
}

/** An entry chosen with "Use here". Entry ids change between dictionary versions. */
export interface ReadingChoice {
  start: number;
  traditional: string;
  pinyin: string | null;
  jyutping: string | null;
  gloss: string | null;
}

export interface SearchKeyEncoder {
  readonly version: string;
  createSearchKey(text: string): Promise<string>;
}

export interface PassageRepository {
  /** Returns the id of the new passage. */
  createPassage(draft: PassageFields): Promise<string>;
  getPassage(passageId: string): Promise<Passage | null>;
  /** Newest first. An empty `searchKey` matches every passage. */
  listSummaries(searchKey: string, rowLimit: number): Promise<PassageSummary[]>;
  /** If `text` differs, also clears everything that refers to its offsets. */
  editPassage(passageId: string, title: string, text: string): Promise<void>;
  renamePassage(passageId: string, title: string): Promise<void>;
  markOpened(passageId: string): Promise<void>;
  setPronunciation(
    passageId: string,
    pronunciation: Pronunciation,
  ): Promise<void>;
  setReadingPosition(
    passageId: string,
    position: ReadingPosition,
  ): Promise<void>;
  /** A deleted passage is hidden but intact until it is purged. */
  setDeleted(passageId: string, isDeleted: boolean): Promise<void>;
  /** Does nothing unless the passage is marked as deleted. */
  purgePassage(passageId: string): Promise<void>;
  purgeDeletedPassages(): Promise<void>;
  purgeAllPassages(): Promise<void>;
  /** Includes the images of passages that are deleted but not purged. */
  listImageFileNames(): Promise<string[]>;
  /** Computes the key of each passage that has none for `encoder.version`. */
  updateSearchKeys(encoder: SearchKeyEncoder): Promise<void>;
}

export interface AnnotationRepository {
  getLayers(passageId: string): Promise<PassageLayers>;
  replaceLayers(passageId: string, layers: PassageLayers): Promise<void>;
  /** Replaces every tap state inside `word`. A null `layer` only removes them. */
  setLayer(
    passageId: string,
    word: TextRange,
    layer: Layer | null,
  ): Promise<void>;
  listReadingChoices(passageId: string): Promise<ReadingChoice[]>;
  /** Replaces every choice inside `word`. */
  setReadingChoice(
    passageId: string,
    word: TextRange,
    entry: Omit<ReadingChoice, 'start'>,
  ): Promise<void>;
}

export interface TokenCache {
  getTokens(
    passage: Passage,
    dictionaryVersion: string,
  ): Promise<AnnotatedText | null>;
  /** Does nothing if the stored text no longer equals `passage.text`. */
  setTokens(
    passage: Passage,
    dictionaryVersion: string,
    annotatedText: AnnotatedText,
  ): Promise<void>;
}
