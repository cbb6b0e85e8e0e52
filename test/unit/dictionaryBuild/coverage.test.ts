import {
  findReleaseProblems,
  type Inventory,
} from '../../../scripts/dictionary/output/inventory';
import {
  computeTextCoverage,
  isCleanGloss,
} from '../../../scripts/dictionary/textCoverage';

const INVENTORY: Inventory = {
  byteCount: 40_000_000,
  sourceNames: [
    'Unihan',
    'CC-Canto',
    'MOE Concised Dictionary',
    'MOE Revised Dictionary',
  ],
  entryCounts: {'with English': 5},
};

test('accepts a complete dictionary at the size limit', () => {
  expect(findReleaseProblems(INVENTORY)).toEqual([]);
});

test.each([
  [
    'byteCount=40000001 exceeds MAX_BYTE_COUNT=40000000',
    {byteCount: 40_000_001},
  ],
  [
    'Source is missing: name=Unihan',
    {sourceNames: INVENTORY.sourceNames.slice(1)},
  ],
  ['There are no entries with English', {entryCounts: {'with English': 0}}],
])('reports "%s"', (expected, difference) => {
  expect(findReleaseProblems({...INVENTORY, ...difference})).toEqual([
    expected,
  ]);
});

test.each([null, 'CL:個', 'variant of 裡', 'see 葡萄', 'and [han4]'])(
  'counts the gloss %p as unclean',
  gloss => {
    expect(isCleanGloss(gloss)).toBe(false);
  },
);

test('measures coverage as a percentage of running words', () => {
  const meanings = [
    {zhDef: '再会。', gloss: 'see you'},
    {zhDef: null, gloss: 'bank'},
    {zhDef: null, gloss: null},
  ];

  expect(computeTextCoverage(meanings)).toEqual({
    wordCount: 3,
    chineseDefinitionPercent: 33.33,
    cleanGlossPercent: 66.67,
  });
});
