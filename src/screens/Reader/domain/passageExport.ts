import {formatReading, type ReadingOptions} from '../../../text/readingFormat';
import type {Token} from '../../../text/types';
import type {WordState} from './wordState';

/** Writes each word's pronunciation after it: 我(wǒ)喜欢(xǐ huan). */
export function formatPassageWithReadings(
  tokens: readonly Token[],
  words: Record<number, WordState>,
  options: ReadingOptions,
): string {
  return tokens
    .map((token, tokenIndex) => {
      if (!token.isWord) {
        return token.surface;
      }
      const reading = words[tokenIndex]?.lookup?.reading ?? token;
      return `${token.surface}(${formatReading(reading, options).text})`;
    })
    .join('');
}
