/** The text encodings that the dictionary build writes and `getEntries` reads. */
import type {Script} from '../text/types';

const SCRIPT_PAIR = /\{([^{}|]+)\|([^{}|]+)\}/g;
const LIST_SEPARATOR = '\n';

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
