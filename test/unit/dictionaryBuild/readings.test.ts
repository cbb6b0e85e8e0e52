import {createJyutpingComposer} from '../../../scripts/dictionary/readings/jyutping';
import {
  alignReading,
  convertToNumberedSyllable,
} from '../../../scripts/dictionary/readings/syllables';
import {loadUnihan} from '../../../scripts/dictionary/sources/unihan';

test.each([
  ['旅行', 'Lu:3 xing2', 'lv3 xing2'],
  ['T恤', 'T xu4', 'xu4'],
  ['3D打印', 'san1 D da3 yin4', 'da3 yin4'],
  ['装B', 'zhuang1 bi1', 'zhuang1'],
  ['你来，我往', 'ni3 lai2 , wo3 wang3', 'ni3 lai2 wo3 wang3'],
  ['瓩', 'qian1wa3', null],
  ['々', 'xx5', null],
])('aligns %s [%s] as %s', (headword, sourceReading, expected) => {
  expect(alignReading(headword, sourceReading)).toBe(expected);
});

test.each([
  ['hǎo', 'hao3'],
  ['lǜ', 'lv4'],
  ['de', 'de5'],
])('numbers %s as %s', (markedSyllable, expected) => {
  expect(convertToNumberedSyllable(markedSyllable)).toBe(expected);
});

describe('composeJyutping', () => {
  const composeJyutping = createJyutpingComposer({
    ...loadUnihan(null),
    jyutping: new Map([['\u{30000}', 'zaa1']]),
  });

  test('keeps the changed tone of a known word', () => {
    expect(composeJyutping('電話', 'dian4 hua4')).toBe('din6 waa2');
  });

  test('composes an unknown word by its Mandarin reading', () => {
    expect(composeJyutping('長膘', 'zhang3 biao1')).toBe('zoeng2 biu1');
  });

  test('falls back to Unihan for a rare character', () => {
    expect(composeJyutping('\u{30000}', null)).toBe('zaa1');
  });

  test('gives null when one character has no reading', () => {
    expect(composeJyutping('大\u{30001}', 'da4 zha1')).toBeNull();
  });
});
