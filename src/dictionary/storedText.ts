/** The text encodings that the dictionary build writes and `getEntries` reads. */
import type {Script} from '../text/types';

const SCRIPT_PAIR = /\{([^{}|]+)\|([^{}|]+)\}/g;
const LIST_SEPARATOR = '\n';
export const GLOSS_SEPARATOR = '; ';

/** Encodes both spellings of a text as "{traditional|simplified}" if they differ. */
export function encodeScriptPair(
  traditional: string,
  simplified: string,
): string {
  return traditional === simplified
    ? simplified
    : `{${traditional}|${simplified}}`;
}

/** Replaces each script pair in `text` with one spelling; 'mixed' gets simplified. */
export function selectScript(text: string, script: Script): string {
  return text.replace(SCRIPT_PAIR, script === 'traditional' ? '$1' : '$2');
}

export function encodeList(items: readonly string[]): string | null {
  return items.length > 0 ? items.join(LIST_SEPARATOR) : null;
}

export function decodeList(text: string | null): string[] {
  return text === null ? [] : text.split(LIST_SEPARATOR);
}

/** Drops the spaces of a reading, since each syllable ends in its tone number. */
export function encodeReading(reading: string | null): string | null {
  return reading && reading.replace(/ /g, '');
}

export function decodeReading(text: string | null): string | null {
  return text && text.replace(/\d(?!$)/g, '$& ');
}

/** Splits English at each semicolon outside brackets. */
export function splitPhrases(text: string): string[] {
  return text.split(/; (?![^(]*\))/);
}

/** Most glosses are the start of the joined senses; such a gloss is stored as its length. */
export type StoredGloss = string | number | null;

export function encodeGloss(
  gloss: string | null,
  senses: readonly string[],
): StoredGloss {
  return gloss && senses.join(GLOSS_SEPARATOR).startsWith(gloss)
    ? gloss.length
    : gloss;
}

export function decodeGloss(
  gloss: StoredGloss,
  senses: readonly string[],
): string | null {
  return typeof gloss === 'number'
    ? senses.join(GLOSS_SEPARATOR).slice(0, gloss)
    : gloss;
}
