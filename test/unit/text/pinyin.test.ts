import {addToneMark} from '../../../src/text/pinyin';

test.each([
  ['marks a before any other vowel', 'xiao3', 'xiǎo'],
  ['marks e when there is no a', 'xue2', 'xué'],
  ['marks the o of ou', 'dou1', 'dōu'],
  ['marks the last vowel of iu', 'liu2', 'liú'],
  ['marks the last vowel of ui', 'gui4', 'guì'],
  ['marks the last vowel of uo', 'guo2', 'guó'],
  ['writes v as ü', 'lv3', 'lǚ'],
  ['writes u: as ü', 'nu:e4', 'nüè'],
  ['leaves the neutral tone unmarked', 'de5', 'de'],
  ['leaves the erhua suffix unmarked', 'r5', 'r'],
  ['marks a syllabic nasal', 'ng2', 'ńg'],
])('%s', (_rule, syllable, expected) => {
  expect(addToneMark(syllable)).toBe(expected);
});
