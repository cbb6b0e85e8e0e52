import {formatReading} from '../../../src/text/readingFormat';

const DEFAULT_OPTIONS = {
  pronunciation: 'mandarin',
  mandarinNotation: 'pinyin',
  toneStyle: 'marks',
  taiwanReadings: false,
};
const XIHUAN = {pinyin: 'xi3 huan5', taiwanPinyin: null, jyutping: 'hei2 fun1'};
const LAJI = {pinyin: 'la1 ji1', taiwanPinyin: 'le4 se4', jyutping: null};

function formatWithOptions(reading, options = {}) {
  return formatReading(reading, {...DEFAULT_OPTIONS, ...options});
}

test.each([
  ['tone marks', XIHUAN, {}, 'xǐ huan'],
  ['tone numbers', XIHUAN, {toneStyle: 'numbers'}, 'xi3 huan5'],
  ['ü with tone numbers', {pinyin: 'lv4'}, {toneStyle: 'numbers'}, 'lü4'],
  ['erhua as part of its syllable', {pinyin: 'na3 r5'}, {}, 'nǎr'],
  ['zhuyin', XIHUAN, {mandarinNotation: 'zhuyin'}, 'ㄒㄧˇ ˙ㄏㄨㄢ'],
  ['jyutping with numbers', XIHUAN, {pronunciation: 'cantonese'}, 'hei2 fun1'],
  ['a dash for missing jyutping', LAJI, {pronunciation: 'cantonese'}, '—'],
  ['the mainland reading by default', LAJI, {}, 'lā jī'],
  ['the Taiwan reading when selected', LAJI, {taiwanReadings: true}, 'lè sè'],
  [
    'the only reading when Taiwan has no other',
    XIHUAN,
    {taiwanReadings: true},
    'xǐ huan',
  ],
])('formats %s', (_description, reading, options, expected) => {
  expect(formatWithOptions(reading, options).text).toBe(expected);
});

test('reports the Mandarin neutral tone as tone 0', () => {
  expect(formatWithOptions(XIHUAN).syllables.map(({tone}) => tone)).toEqual([
    3, 0,
  ]);
});

test('keeps Cantonese tone 5 as a full tone', () => {
  const {syllables} = formatWithOptions(
    {jyutping: 'ngo5'},
    {pronunciation: 'cantonese'},
  );

  expect(syllables).toEqual([{text: 'ngo5', tone: 5}]);
});
