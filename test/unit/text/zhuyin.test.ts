import {convertToZhuyin} from '../../../src/text/zhuyin';

test.each([
  ['ma1', 'ㄇㄚ'],
  ['xi3', 'ㄒㄧˇ'],
  ['de5', '˙ㄉㄜ'],
  ['shi4', 'ㄕˋ'],
  ['ri4', 'ㄖˋ'],
  ['zi5', '˙ㄗ'],
  ['yi1', 'ㄧ'],
  ['you3', 'ㄧㄡˇ'],
  ['ye3', 'ㄧㄝˇ'],
  ['yong4', 'ㄩㄥˋ'],
  ['yuan2', 'ㄩㄢˊ'],
  ['yun2', 'ㄩㄣˊ'],
  ['wu3', 'ㄨˇ'],
  ['wei4', 'ㄨㄟˋ'],
  ['jun1', 'ㄐㄩㄣ'],
  ['chun1', 'ㄔㄨㄣ'],
  ['liu4', 'ㄌㄧㄡˋ'],
  ['hui2', 'ㄏㄨㄟˊ'],
  ['zhong1', 'ㄓㄨㄥ'],
  ['nv3', 'ㄋㄩˇ'],
  ['er2', 'ㄦˊ'],
  ['r5', 'ㄦ'],
])('converts %s to %s', (syllable, expected) => {
  expect(convertToZhuyin(syllable)).toBe(expected);
});

test('returns an unknown syllable unchanged', () => {
  expect(convertToZhuyin('xx5')).toBe('xx5');
});
