import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {convertToNumberedSyllable} from '../readings/syllables';

/** Unihan properties by character. */
export interface Unihan {
  pinyin: Map<string, string>;
  jyutping: Map<string, string>;
  definitions: Map<string, string>;
}

/** A code point or an inclusive range of them, then the value. */
const PROPERTY_LINE = /^([\dA-F]+)(?:\.\.([\dA-F]+))?\t(.+)$/gm;

function readProperty(
  path: string,
  parseValue: (value: string) => string,
): Map<string, string> {
  const values = new Map<string, string>();
  const lines = readFileSync(path, 'utf8').matchAll(PROPERTY_LINE);
  for (const [, firstHex, lastHex = firstHex, value] of lines) {
    const last = parseInt(lastHex, 16);
    for (let code = parseInt(firstHex, 16); code <= last; code += 1) {
      values.set(String.fromCodePoint(code), parseValue(value));
    }
  }
  return values;
}

/** Returns empty maps if `downloadsDirectory` is null. */
export function loadUnihan(downloadsDirectory: string | null): Unihan {
  if (downloadsDirectory === null) {
    return {pinyin: new Map(), jyutping: new Map(), definitions: new Map()};
  }
  const directory = join(downloadsDirectory, 'unihan');
  // Of several readings, the first is the customary one.
  const getFirstReading = (value: string): string => value.split(' ')[0];
  return {
    pinyin: readProperty(join(directory, 'kMandarin.txt'), value =>
      convertToNumberedSyllable(getFirstReading(value)),
    ),
    jyutping: readProperty(join(directory, 'kCantonese.txt'), getFirstReading),
    definitions: readProperty(join(directory, 'kDefinition.txt'), value =>
      value.replace(/ ?U\+[\dA-F]{4,5}/g, ''),
    ),
  };
}
