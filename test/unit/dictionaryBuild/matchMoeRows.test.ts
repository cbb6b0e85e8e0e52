import {buildEntries} from '../../../scripts/dictionary/entries/buildEntries';
import {matchMoeRows} from '../../../scripts/dictionary/moe/matchMoeRows';
import type {MoeRow} from '../../../scripts/dictionary/sources/moe';
import {createMoeRow, createSourceEntry} from './fixtures';

/** Returns the leading MOE sense for the first of the CC-CEDICT `lines`. */
function findLeadingSense(
  lines: string[],
  ...rows: MoeRow[]
): string | undefined {
  const entries = buildEntries(lines.map(line => createSourceEntry(line)));
  const match = matchMoeRows(entries, rows).get(1);
  return match?.row.senses[match.senseIndex];
}

const EAT = '吃 吃 [chi1] /to eat/';
const LIKE = '喜歡 喜欢 [xi3 huan5] /to like/';

test('joins on the reading as well as the spelling', () => {
  const rows = [
    createMoeRow('吃', 'ji2', '結巴。'),
    createMoeRow('吃', 'chi1', '進食。'),
  ];

  expect(findLeadingSense([EAT], ...rows)).toBe('進食。');
});

test('prefers the earlier of two dictionaries', () => {
  const rows = [
    createMoeRow('吃', 'chi1', '簡編。'),
    createMoeRow('吃', 'chi1', '重編。'),
  ];

  expect(findLeadingSense([EAT], ...rows)).toBe('簡編。');
});

test('accepts a Taiwan reading that differs in tone', () => {
  expect(
    findLeadingSense([LIKE], createMoeRow('喜歡', 'xi3 huan1', '喜愛。')),
  ).toBe('喜愛。');
});

test('rejects a tone that belongs to another entry', () => {
  const lines = ['好 好 [hao4] /to be fond of/', '好 好 [hao3] /good/'];

  expect(
    findLeadingSense(lines, createMoeRow('好', 'hao3', '美。')),
  ).toBeUndefined();
});

test('leads with the sense that agrees with the English', () => {
  const lines = [
    LIKE,
    '喜愛 喜爱 [xi3 ai4] /to like/',
    '快樂 快乐 [kuai4 le4] /happy/',
  ];
  const row = createMoeRow('喜歡', 'xi3 huan5', '1.快樂。', '2.喜愛。');

  expect(findLeadingSense(lines, row)).toBe('2.喜愛。');
});

test('leads with the surname sense for a surname', () => {
  const row = createMoeRow('高', 'gao1', '1.不低。', '2.姓。');

  expect(findLeadingSense(['高 高 [Gao1] /surname Gao/'], row)).toBe('2.姓。');
});

test('gives a name no definition of the common word with its spelling', () => {
  const row = createMoeRow('寶馬', 'bao3 ma3', '好馬。');

  expect(findLeadingSense(['寶馬 宝马 [Bao3 ma3] /BMW/'], row)).toBeUndefined();
});

test('follows a cross-reference', () => {
  const rows = [
    createMoeRow('菜頭', 'cai4 tou2', '→蘿蔔'),
    createMoeRow('蘿蔔', 'luo2 bo5', '一種蔬菜。'),
  ];

  expect(findLeadingSense(['菜頭 菜头 [cai4 tou2] /radish/'], ...rows)).toBe(
    '一種蔬菜。',
  );
});

test('gives a variant the definition of its target', () => {
  const lines = ['喫 吃 [chi1] /variant of 吃[chi1]/', EAT];

  expect(findLeadingSense(lines, createMoeRow('吃', 'chi1', '進食。'))).toBe(
    '進食。',
  );
});
