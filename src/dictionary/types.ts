import type {
  AnnotatedText,
  Pronunciation,
  Reading,
  Script,
  Token,
} from '../text/types';

/** All the senses that one source gives for an entry. */
export interface ChineseDefinition {
  /** Short name shown beside the senses. */
  sourceLabel: string;
  senses: string[];
}

/** An entry ready for display: no field contains source markup. */
export interface DictEntry extends Reading {
  /** Valid for one dictionary version. */
  id: string;
  simplified: string;
  traditional: string;
  /** The Chinese definition for layer 2. */
  zhDef: string | null;
  /** Every Chinese definition, for the full entry. */
  chineseDefinitions: ChineseDefinition[];
  /** The short English text for layer 3; null when `enDefs` is empty. */
  gloss: string | null;
  /** Every English sense, the most common first. */
  enDefs: string[];
  measureWords: string[];
  freq: number;
}

/** What layers 2 and 3 display for one word. */
export interface WordMeaning {
  zhDef: string | null;
  gloss: string | null;
}

export interface DictionarySource {
  name: string;
  version: string;
  credit: string;
  licenceName: string;
  licenceText: string;
}

export interface Dictionary {
  /** Changes whenever the same text could get different tokens. */
  readonly version: string;
  annotateText(
    text: string,
    pronunciation: Pronunciation,
  ): Promise<AnnotatedText>;
  /**
   * Returns the entries in the order of `entryIds`. `script` selects the
   * characters of the project's own definitions and of measure words.
   */
  getEntries(entryIds: readonly string[], script: Script): Promise<DictEntry[]>;
  /**
   * Returns the shorter words and then the characters inside `word`, in text
   * order. Offsets are relative to `word.surface`. Empty for one character.
   */
  findWordParts(word: Token): Promise<Token[]>;
  /**
   * Folds script, variants, width and case and drops whitespace, so that a
   * substring test matches across simplified and traditional text.
   */
  createSearchKey(text: string): Promise<string>;
  listSources(): Promise<DictionarySource[]>;
}
