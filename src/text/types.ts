export type Pronunciation = 'mandarin' | 'cantonese';

export type Script = 'simplified' | 'traditional' | 'mixed';

/**
 * How rare a word is: 0 for the 500 most frequent words, 1 up to rank 2,000,
 * 2 up to rank 5,000 and 3 for the rest.
 */
export type FrequencyBand = 0 | 1 | 2 | 3;

/**
 * Each string is lower case and has one space-separated syllable, with its
 * tone number, for each Han character: "xi3 huan5". In pinyin ü is "v", the
 * neutral tone is 5 and the erhua suffix is "r5". Null means unknown.
 */
export interface Reading {
  pinyin: string | null;
  /** Null unless the Taiwan reading differs from `pinyin`. */
  taiwanPinyin: string | null;
  jyutping: string | null;
}

/** A span of a text. The surfaces of all tokens concatenate to that text. */
export interface Token extends Reading {
  /** UTF-16 offset, inclusive. */
  start: number;
  /** UTF-16 offset, exclusive. */
  end: number;
  /**
   * The original characters. A word may contain Latin letters, invisible
   * characters, and whitespace that normalisation ignored.
   */
  surface: string;
  isWord: boolean;
  /**
   * True for a non-word that normalisation ignored, such as a hard wrap or
   * letter spacing. The Reader gives it no width and does not break the line.
   */
  isCollapsed: boolean;
  /** Every entry for the word, the one in use first. */
  entryIds: readonly string[];
  frequencyBand: FrequencyBand;
}

export interface AnnotatedText {
  tokens: Token[];
  script: Script;
  /**
   * Null when the text itself shows whether it is Mandarin or written
   * Cantonese, so that the tokens hold for both pronunciations. Otherwise the
   * pronunciation that decided it.
   */
  assumedPronunciation: Pronunciation | null;
}
