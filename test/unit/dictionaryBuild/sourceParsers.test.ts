import {parseCcCanto} from '../../../scripts/dictionary/sources/ccCanto';
import {
  parseMoeConcise,
  parseMoeRevised,
} from '../../../scripts/dictionary/sources/moe';
import {
  loadUnihan,
  type Unihan,
} from '../../../scripts/dictionary/sources/unihan';
import {createTemporaryDirectory} from './fixtures';

describe('MOE', () => {
  const CONCISE_JSON = JSON.stringify([
    {
      title: '花兒',
      pinyin: 'huār ',
      definition: '1.花朵。[例]花兒開\n\n2.花紋。\n',
    },
    {title: '女兒', pinyin: 'nǚ ér', definition: '女孩子。'},
  ]);
  const REVISED_JSON = JSON.stringify({
    a: {
      t: '`長~',
      h: [
        {p: 'cháng', d: [{f: '`距離~`大~。'}, {f: '`久~。'}]},
        {p: 'zhǎng', d: [{f: '`變大~。'}]},
      ],
    },
    b: {t: '短', h: [{p: 'duǎn', d: [{f: '不長。'}]}]},
  });

  test('keeps each concise sense verbatim', () => {
    expect(parseMoeConcise(CONCISE_JSON)[0].senses).toEqual([
      '1.花朵。[例]花兒開',
      '2.花紋。',
    ]);
  });

  test('gives the erhua suffix, but not the syllable er, its own r5', () => {
    expect(parseMoeConcise(CONCISE_JSON).map(row => row.pinyin)).toEqual([
      'hua1 r5',
      'nv3 er2',
    ]);
  });

  test('gives a revised row without link markup for each requested reading', () => {
    expect(parseMoeRevised(REVISED_JSON, new Set(['長']))).toMatchObject([
      {traditional: '長', pinyin: 'chang2', senses: ['距離大。', '久。']},
      {traditional: '長', pinyin: 'zhang3', senses: ['變大。']},
    ]);
  });
});

describe('CC-Canto', () => {
  test.each([
    ['(noun) 1. ball; 2. wave', ['ball', 'wave']],
    [
      'a new / strange face [colloquial]/a stranger.',
      ['a new / strange face', 'a stranger'],
    ],
    ['person M: 个gè [个]/also pr. [rén]', ['person']],
  ])('splits and cleans the senses "%s"', (senses, expected) => {
    expect(
      parseCcCanto(`波 波 [bo1] {bo1} /${senses}/ # a comment`)[0].senses,
    ).toEqual(expected);
  });

  test.each([
    'haan4 si4*2',
    'Haan4si2',
    'haan4 si2 / haan4 si4',
    'haan4 (haan2) si2',
  ])('reads the jyutping {%s} as haan4 si2', jyutping => {
    const [row] = parseCcCanto(
      `閒時 闲时 [xian2 shi2] {${jyutping}} /usually/`,
    );

    expect(row.jyutping).toBe('haan4 si2');
  });

  test.each([
    ['a comment', '# 波 波 [bo1] {bo1} /ball/'],
    ['a pattern', '又...又 又...又 [you4 you4] {jau6 jau6} /both/'],
    ['too few syllables', '閒時 闲时 [xian2 shi2] {haan4} /usually/'],
  ])('skips a line with %s', (_, line) => {
    expect(parseCcCanto(line)).toEqual([]);
  });
});

describe('Unihan', () => {
  function loadFixture(): Unihan {
    return loadUnihan(
      createTemporaryDirectory({
        'unihan/kMandarin.txt': '# comment\n20000\tlǘ lǚ\n',
        'unihan/kCantonese.txt': '3400..3401\tjau1\n',
        'unihan/kDefinition.txt': '3400\t(same as U+4E18 丘) hill\n',
      }),
    );
  }

  test('numbers the first Mandarin reading', () => {
    expect([...loadFixture().pinyin]).toEqual([['𠀀', 'lv2']]);
  });

  test('expands a range of code points', () => {
    expect([...loadFixture().jyutping.keys()]).toEqual(['㐀', '㐁']);
  });

  test('removes code points from a definition', () => {
    expect(loadFixture().definitions.get('㐀')).toBe('(same as 丘) hill');
  });
});
