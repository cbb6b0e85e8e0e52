import {buildEntries} from '../../../scripts/dictionary/entries/buildEntries';
import {createCcCantoEntries} from '../../../scripts/dictionary/entries/cantoneseEntries';
import type {BuiltEntry} from '../../../scripts/dictionary/types';
import {createSourceEntry} from './fixtures';

function buildFromLines(...lines: string[]): BuiltEntry[] {
  return buildEntries(lines.map(line => createSourceEntry(line)));
}

describe('references', () => {
  test('a variant inherits the meanings and jyutping of its target', () => {
    const [variant] = buildEntries([
      createSourceEntry('裏 里 [li3] /variant of 裡|里[li3]/'),
      createSourceEntry('裡 里 [li3] /lining/inside/', {
        definition: '内部。',
        ownGloss: 'in; inside',
        jyutping: 'leoi5',
      }),
    ]);

    expect(variant).toMatchObject({
      definition: '内部。',
      gloss: 'in; inside',
      jyutping: 'leoi5',
      senses: ['lining', 'inside', 'variant of {裡|里} lǐ'],
      isMinor: true,
    });
  });

  test('an erhua form takes the meaning of its base word and is not minor', () => {
    const [erhuaForm] = buildFromLines(
      '一點兒 一点儿 [yi1 dian3 r5] /erhua variant of 一點|一点[yi1 dian3]/',
      '一點 一点 [yi1 dian3] /a bit/',
    );

    expect(erhuaForm).toMatchObject({gloss: 'a bit', isMinor: false});
  });

  test('a reference leads to the cited reading', () => {
    const [variant] = buildFromLines(
      '爲 为 [wei4] /variant of 為|为[wei4]/',
      '為 为 [wei2] /to act as/',
      '為 为 [wei4] /for/',
    );

    expect(variant.gloss).toBe('for');
  });

  test('a character that occurs in one word is glossed by that word', () => {
    const [character] = buildFromLines(
      '萄 萄 [tao2] /used in 葡萄[pu2 tao5]/',
      '葡萄 葡萄 [pu2 tao5] /grape/',
    );

    expect(character.gloss).toBe('grape (in 葡萄)');
  });

  test('the meaning after a reference serves when its target is missing', () => {
    const [entry] = buildFromLines('㐀 㐀 [qiu1] /(same as 丘) hillock/');

    expect(entry.gloss).toBe('hillock');
  });

  test('entries that cite each other share their meanings', () => {
    const entries = buildFromLines(
      '周 周 [zhou1] /circle/variant of 週|周[zhou1]/',
      '週 周 [zhou1] /week/variant of 周[zhou1]/',
    );

    expect(entries.map(entry => entry.gloss)).toEqual([
      'circle; week',
      'week; circle',
    ]);
  });
});

describe('ranks', () => {
  test('a common word ranks before a name, and a name before a surname', () => {
    const entries = buildFromLines(
      '東方 东方 [Dong1 fang1] /two-character surname Dongfang/',
      '東方 东方 [Dong1 Fang1] /the Orient/',
      '東方 东方 [dong1 fang1] /east/',
    );

    expect(entries.map(entry => entry.rank)).toEqual([2, 1, 0]);
  });

  test('a rank from sense-order.tsv overrides the default order', () => {
    const entries = buildEntries([
      createSourceEntry('火星 火星 [huo3 xing1] /spark/'),
      createSourceEntry('火星 火星 [Huo3 xing1] /Mars/', {ownRank: 1}),
    ]);

    expect(entries.map(entry => entry.rank)).toEqual([1, 0]);
  });
});

describe('Cantonese entries', () => {
  test('pinyin is composed from the character readings with the same jyutping', () => {
    const [entry] = buildEntries([
      createSourceEntry('大行 大行 [] /big firm/', {
        origin: 'glossary',
        jyutping: 'daai6 hong4',
      }),
      createSourceEntry('大 大 [da4] /big/', {jyutping: 'daai6'}),
      createSourceEntry('行 行 [xing2] /to walk/', {jyutping: 'hang4'}),
      createSourceEntry('行 行 [hang2] /firm/', {jyutping: 'hong4'}),
    ]);

    expect(entry).toMatchObject({variety: 'cantonese', pinyin: 'da4 hang2'});
  });

  test('CC-Canto adds only the words that no other source defines', () => {
    const rows = [
      {traditional: '公司', jyutping: 'gung1 si1', senses: ['shops']},
      {traditional: '靚歌', jyutping: 'leng3 go1', senses: ['nice song']},
    ];
    const knownEntries = [createSourceEntry('公司 公司 [gong1 si1] /company/')];

    expect(createCcCantoEntries(rows, knownEntries)).toMatchObject([
      {traditional: '靚歌', simplified: '靓歌', origin: 'cc-canto'},
    ]);
  });
});
