import {Converter, ConverterFactory, Locale} from 'opencc-js';
import {encodeScriptPair} from '../../src/dictionary/storedText';
import {loadTraditionalPhraseRows} from './sources/projectData';

export const convertToSimplified = ConverterFactory(
  Locale.from.hk,
  Locale.from.tw,
  Locale.to.cn,
);

export const convertToTraditional = Converter({from: 'cn', to: 'tw'});

const traditionalPhrases = new Map(
  loadTraditionalPhraseRows().map(row => [row.simplified, row.traditional]),
);
/** Captures, so that `split` keeps the phrases. The longest phrase wins. */
const phrasePattern = new RegExp(
  `(${[...traditionalPhrases.keys()].sort((a, b) => b.length - a.length).join('|')})`,
);

/** Returns a script pair for a definition written in simplified characters. */
export function pairSimplifiedDefinition(simplified: string): string {
  const traditional = simplified
    .split(phrasePattern)
    .map(part => traditionalPhrases.get(part) ?? convertToTraditional(part))
    .join('')
    .replace(/“(.*?)”/g, '「$1」');
  return encodeScriptPair(traditional, simplified);
}

/** Returns a script pair for a definition written in traditional characters. */
export function pairTraditionalDefinition(traditional: string): string {
  const simplified = convertToSimplified(traditional).replace(
    /「(.*?)」/g,
    '“$1”',
  );
  return encodeScriptPair(traditional, simplified);
}
