import type {SqlDatabase} from '../services/types';
import {
  decodeTokens,
  encodeTokens,
  TOKEN_ENCODING_VERSION,
} from './tokenEncoding';
import type {TokenCache} from './types';

function getCacheVersion(dictionaryVersion: string): string {
  return `${TOKEN_ENCODING_VERSION}:${dictionaryVersion}`;
}

export function createTokenCache(database: SqlDatabase): TokenCache {
  return {
    async getTokens(passage, dictionaryVersion) {
      const [row] = await database.queryRows<{encodedTokens: string}>(
        'SELECT encoded_tokens AS encodedTokens FROM token_cache WHERE passage_id = ? AND version = ?',
        [passage.id, getCacheVersion(dictionaryVersion)],
      );
      return row ? decodeTokens(row.encodedTokens, passage.text) : null;
    },

    setTokens: (passage, dictionaryVersion, annotatedText) =>
      database.executeTransaction([
        {
          sql: `INSERT OR REPLACE INTO token_cache (passage_id, version, encoded_tokens)
                SELECT passage_id, ?, ? FROM passage_text WHERE passage_id = ? AND text = ?`,
          params: [
            getCacheVersion(dictionaryVersion),
            encodeTokens(annotatedText),
            passage.id,
            passage.text,
          ],
        },
      ]),
  };
}
