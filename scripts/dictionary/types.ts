import type {Reading} from '../../src/text/types';

interface EntryHead extends Reading {
  simplified: string;
  traditional: string;
  /** 'character' is a single character that CC-CEDICT lacks. */
  origin: 'cedict' | 'glossary' | 'cc-canto' | 'character';
  isProperNoun: boolean;
  /** The project's own Chinese definition, as a script pair. */
  definition: string | null;
}

/** An entry as its source gives it, with the corrections from data/ applied. */
export interface SourceEntry extends EntryHead {
  /** English senses in CC-CEDICT markup. */
  sourceSenses: string[];
  /** The gloss from data/, which replaces the generated one. */
  ownGloss?: string;
  /** The rank from data/sense-order.tsv. */
  ownRank?: number;
}

/** A finished entry. Its texts may contain script pairs; see storedText.ts. */
export interface BuiltEntry extends EntryHead {
  /** The row id: the 1-based index in the result of `loadEntries`. */
  id: number;
  /** A Cantonese entry has pinyin composed from its characters. */
  variety: 'standard' | 'cantonese';
  /** True for a surname, variant, archaic or "used in" row. */
  isMinor: boolean;
  /** 0 for the best entry with this simplified spelling and variety. */
  rank: number;
  /** English senses formatted for display, the most common first. */
  senses: string[];
  gloss: string | null;
  measureWords: string[];
  /** Entries for the same word in another spelling, whose definitions apply. */
  equivalentIds: number[];
}
