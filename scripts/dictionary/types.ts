import type {Reading} from '../../src/text/types';

/** A dictionary entry as the build holds it. */
export interface BuiltEntry extends Reading {
  /** The row id: the 1-based index in the result of `loadEntries`. */
  id: number;
  simplified: string;
  traditional: string;
  /** A Cantonese entry has pinyin composed from its characters. */
  variety: 'standard' | 'cantonese';
  /** 'character' is a single character that CC-CEDICT lacks. */
  origin: 'cedict' | 'glossary' | 'cc-canto' | 'character';
  isProperNoun: boolean;
  /** True for a surname, variant, archaic or "used in" row. */
  isMinor: boolean;
  /** 0 for the best entry with this simplified spelling and variety. */
  rank: number;
  /** English senses in CC-CEDICT markup, the most common first. */
  senses: string[];
}
