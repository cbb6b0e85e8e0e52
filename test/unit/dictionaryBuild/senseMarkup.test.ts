import {
  findTaiwanReading,
  formatSense,
  listMeasureWords,
} from '../../../scripts/dictionary/english/senseMarkup';

test.each([
  ['variant of 裡|里[li3]', 'variant of {裡|里} lǐ'],
  ['see 旅行[lu:3 xing2]', 'see 旅行 lǚ xíng'],
  ['also pr. [zhao1ji2]', 'also pr. zhāo jí'],
  ['Tai-lo pr. [tuh-ku]', 'Tai-lo pr. tuh-ku'],
  ['cat (CL:隻|只[zhi1])', 'cat'],
])('formats "%s" as "%s"', (sense, expected) => {
  expect(formatSense(sense)).toBe(expected);
});

test('lists each measure word once', () => {
  const senses = ['book (CL:本[ben3])', 'CL:本[ben3],冊|册[ce4]'];

  expect(listMeasureWords(senses)).toEqual(['本 běn', '{冊|册} cè']);
});

test('finds a Taiwan reading for the whole entry', () => {
  expect(findTaiwanReading(['hair', 'Taiwan pr. [fa3]'])).toBe('fa3');
});

test('ignores a Taiwan reading for one sense', () => {
  expect(findTaiwanReading(['and (Taiwan pr. [han4])', 'sum'])).toBeNull();
});
