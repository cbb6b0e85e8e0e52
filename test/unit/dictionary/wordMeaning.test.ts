import type {DictEntry} from '../../../src/dictionary/types';
import {getWordMeaning} from '../../../src/dictionary/wordMeaning';

const FACE: DictEntry = {
  id: '1',
  simplified: '面',
  traditional: '面',
  pinyin: 'mian4',
  taiwanPinyin: null,
  jyutping: 'min6',
  zhDef: '脸；外层；方位。',
  chineseDefinitions: [],
  gloss: 'face; side (left; right); surface',
  enDefs: [],
  measureWords: [],
  freq: 900,
};
const NOODLES: DictEntry = {
  ...FACE,
  id: '2',
  traditional: '麵',
  zhDef: '面条；麦粉。',
  gloss: 'noodles; flour',
};

test('gives nulls for a word without entries', () => {
  expect(getWordMeaning('𠀀', [])).toEqual({zhDef: null, gloss: null});
});

test('gives the whole meaning of the entry in use', () => {
  expect(getWordMeaning('面', [FACE])).toEqual({
    zhDef: '脸；外层；方位。',
    gloss: 'face; side (left; right); surface',
  });
});

test('adds the leading sense of a common entry merged into the spelling', () => {
  expect(getWordMeaning('面', [FACE, NOODLES])).toEqual({
    zhDef: '脸；外层；面条。',
    gloss: 'face; side (left; right); noodles',
  });
});

test('keeps zhDef null when no merged entry has one', () => {
  const entries = [FACE, NOODLES].map(entry => ({...entry, zhDef: null}));

  expect(getWordMeaning('面', entries).zhDef).toBeNull();
});

test('adds nothing when a traditional spelling decides the meaning', () => {
  expect(getWordMeaning('麵', [NOODLES, FACE]).gloss).toBe('noodles; flour');
});

test.each([
  ['is rare', {freq: 0}],
  ['has another reading', {pinyin: 'mian3'}],
  ['is the same traditional character', {traditional: '面'}],
])('adds nothing from an entry that %s', (_, difference) => {
  const entries = [FACE, {...NOODLES, ...difference}];

  expect(getWordMeaning('面', entries).gloss).toBe(FACE.gloss);
});
