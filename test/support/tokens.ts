import fc from 'fast-check';
import {containsHan} from '../../src/text/passageText';

/** Creates consecutive tokens. A surface with a Han character is a word. */
export function createTokens(surfaces) {
  let end = 0;
  return surfaces.map(surface => {
    const start = end;
    end += surface.length;
    return {
      start,
      end,
      surface,
      isWord: containsHan(surface),
      isCollapsed: false,
      entryIds: [],
      frequencyBand: 0,
      pinyin: null,
      taiwanPinyin: null,
      jyutping: null,
    };
  });
}

const wordArbitrary = fc.constantFrom(
  '我',
  '喜欢',
  '图书馆',
  '一心一意',
  '中华人民共和国人',
  '𠮷',
  'T恤',
);

/** Words, Latin runs, emoji, spaces and newlines, with punctuation where prose has it. */
export const tokensArbitrary = fc
  .array(
    fc.oneof(
      {weight: 6, arbitrary: fc.tuple(wordArbitrary)},
      {
        weight: 2,
        arbitrary: fc.tuple(
          wordArbitrary,
          fc.constantFrom('，', '。', '、', '！', '？」', '）', '。\n'),
        ),
      },
      fc.tuple(fc.constantFrom('「', '（', '《'), wordArbitrary),
      fc.tuple(
        fc.constantFrom('iPhone', ' ', '2027', '👨‍👩‍👧', 'W'.repeat(60), '\n\n'),
      ),
    ),
    {minLength: 1, maxLength: 60, size: 'max'},
  )
  .map(groups => createTokens(groups.flat()));

/** The arguments of `computeLineMetrics`. */
export const metricsArgumentsArbitrary = fc.tuple(
  fc.integer({min: 320, max: 680}),
  fc.integer({min: 16, max: 40}),
  fc.constantFrom('pinyin', 'jyutping', 'zhuyin'),
);
