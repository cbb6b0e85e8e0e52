/** Checks the TSV files in data/. A failure lists the offending rows. */
import {countBy} from 'lodash';
import {alignReading} from '../../../scripts/dictionary/readings/syllables';
import {pairSimplifiedDefinition} from '../../../scripts/dictionary/scriptConversion';
import {
  formatCedictKey,
  loadCedictRows,
  type CedictKey,
} from '../../../scripts/dictionary/sources/cedict';
import {
  listDefinitionPaths,
  loadDefinitionRows,
  loadGlossaryRows,
  loadSenseOrderRows,
  readTable,
} from '../../../scripts/dictionary/sources/projectData';
import {isCleanGloss} from '../../../scripts/dictionary/textCoverage';
import {selectScript} from '../../../src/dictionary/storedText';

const CEDICT_KEYS = new Set(loadCedictRows().map(formatCedictKey));

describe.each([
  ...listDefinitionPaths(),
  'sense-order.tsv',
  'merged-entries.tsv',
  'pinyin-corrections.tsv',
])('%s', path => {
  const keys = readTable<CedictKey>(path).map(formatCedictKey);

  test('has only keys that exist in CC-CEDICT', () => {
    expect(keys.filter(key => !CEDICT_KEYS.has(key))).toEqual([]);
  });

  test('is sorted and has no key twice', () => {
    expect(
      keys.filter((key, index) => index > 0 && key <= keys[index - 1]),
    ).toEqual([]);
  });
});

test.each(listDefinitionPaths())(
  '%s has only entries with its pinyin initial',
  path => {
    const misplacedRows = readTable<CedictKey>(path).filter(
      row => path !== `definitions/${row.pinyin[0].toLowerCase()}.tsv`,
    );

    expect(misplacedRows).toEqual([]);
  },
);

test('there are at least 8,000 definitions', () => {
  expect(loadDefinitionRows().length).toBeGreaterThanOrEqual(8000);
});

test('every definition is a short sentence that says more than its headword', () => {
  const invalidRows = loadDefinitionRows().filter(
    row =>
      !/^.{1,39}。$/.test(row.definition) ||
      row.definition === `${row.simplified}。`,
  );

  expect(invalidRows).toEqual([]);
});

test('no gloss has source markup', () => {
  const rows = [...loadSenseOrderRows(), ...loadGlossaryRows()];

  expect(rows.filter(row => !isCleanGloss(row.gloss))).toEqual([]);
});

test('every glossary row has one syllable for each Han character', () => {
  const invalidRows = loadGlossaryRows().filter(
    row => alignReading(row.traditional, row.jyutping) !== row.jyutping,
  );

  expect(invalidRows).toEqual([]);
});

test('the glossary has no spelling and reading twice', () => {
  const rowCounts = countBy(
    loadGlossaryRows(),
    row => row.traditional + row.jyutping,
  );

  expect(Object.keys(rowCounts).filter(key => rowCounts[key] > 1)).toEqual([]);
});

test.each([
  ['在锅里加油', '在鍋裡加油'],
  ['一公里', '一公里'],
  ['声母后面', '聲母後面'],
  ['两片面包', '兩片麵包'],
  ['只有两只手', '只有兩隻手'],
  ['变干', '變乾'],
  ['头发', '頭髮'],
  ['跟“外”相反', '跟「外」相反'],
])('converts the definition text %s to %s', (simplified, expected) => {
  expect(
    selectScript(pairSimplifiedDefinition(simplified), 'traditional'),
  ).toBe(expected);
});
