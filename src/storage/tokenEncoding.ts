import type {AnnotatedText, FrequencyBand, Token} from '../text/types';

/** Increment when the encoding changes, so that cached rows are recomputed. */
export const TOKEN_ENCODING_VERSION = 1;

type TokenFields = [
  length: number,
  isWord: boolean,
  isCollapsed: boolean,
  frequencyBand: FrequencyBand,
  pinyin: string | null,
  taiwanPinyin: string | null,
  jyutping: string | null,
  entryIds: readonly string[],
];

/** Words repeat, so each distinct set of fields is stored once and referenced by index. */
interface EncodedText extends Omit<AnnotatedText, 'tokens'> {
  distinctFields: TokenFields[];
  fieldIndexes: number[];
}

export function encodeTokens({tokens, ...metadata}: AnnotatedText): string {
  const encodedText: EncodedText = {
    ...metadata,
    distinctFields: [],
    fieldIndexes: [],
  };
  const indexByKey = new Map<string, number>();
  for (const token of tokens) {
    const fields: TokenFields = [
      token.surface.length,
      token.isWord,
      token.isCollapsed,
      token.frequencyBand,
      token.pinyin,
      token.taiwanPinyin,
      token.jyutping,
      token.entryIds,
    ];
    const key = fields.join('|');
    let fieldIndex = indexByKey.get(key);
    if (fieldIndex === undefined) {
      fieldIndex = indexByKey.size;
      indexByKey.set(key, fieldIndex);
      encodedText.distinctFields.push(fields);
    }
    encodedText.fieldIndexes.push(fieldIndex);
  }
  return JSON.stringify(encodedText);
}

export function decodeTokens(
  encodedTokens: string,
  text: string,
): AnnotatedText {
  const {distinctFields, fieldIndexes, ...metadata}: EncodedText =
    JSON.parse(encodedTokens);
  let end = 0;
  const tokens = fieldIndexes.map((fieldIndex): Token => {
    const [
      length,
      isWord,
      isCollapsed,
      frequencyBand,
      pinyin,
      taiwanPinyin,
      jyutping,
      entryIds,
    ] = distinctFields[fieldIndex];
    const start = end;
    end += length;
    return {
      start,
      end,
      surface: text.slice(start, end),
      isWord,
      isCollapsed,
      frequencyBand,
      pinyin,
      taiwanPinyin,
      jyutping,
      entryIds,
    };
  });
  return {...metadata, tokens};
}
