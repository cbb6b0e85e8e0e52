/** Describes what a built dictionary contains, and checks it for release. */
import {listSources} from '../../../src/dictionary/entryQueries';
import type {SqlDatabase} from '../../../src/services/types';
import {DOWNLOADED_SOURCE_NAMES} from '../sources/sourceNames';

/** The phone stores the file twice: in the package and as an opened copy. */
export const MAX_BYTE_COUNT = 40_000_000;

export interface Inventory {
  byteCount: number;
  sourceNames: string[];
  /** Numbers of entries, by label. */
  entryCounts: Record<string, number>;
}

const ENTRY_COUNTS_QUERY = `
  SELECT count(*) AS [in all], count(jyutping) AS [with jyutping],
    count(entry.senses) AS [with English],
    count(definition) AS [with a Headnote definition],
    total(source.name = ?) AS [with an MOE concise definition],
    total(source.name = ?) AS [with an MOE revised definition],
    total(is_cantonese) AS [for written Cantonese]
  FROM entry
  LEFT JOIN moe_definition ON moe_definition.id = entry.moe_definition_id
  LEFT JOIN source ON source.id = moe_definition.source_id`;

export async function readInventory(
  database: SqlDatabase,
  byteCount: number,
): Promise<Inventory> {
  const sources = await listSources(database);
  const [entryCounts] = await database.queryRows<Inventory['entryCounts']>(
    ENTRY_COUNTS_QUERY,
    [DOWNLOADED_SOURCE_NAMES.moeConcise, DOWNLOADED_SOURCE_NAMES.moeRevised],
  );
  return {byteCount, sourceNames: sources.map(({name}) => name), entryCounts};
}

export function formatInventory(inventory: Inventory): string {
  return [
    `Size: ${(inventory.byteCount / 1e6).toFixed(1)} MB`,
    `Sources: ${inventory.sourceNames.join(', ')}`,
    'Entries:',
    ...Object.entries(inventory.entryCounts).map(
      ([label, count]) => `${count.toLocaleString('en').padStart(9)} ${label}`,
    ),
  ].join('\n');
}

/** Returns the reasons why the dictionary cannot ship. */
export function findReleaseProblems(inventory: Inventory): string[] {
  const {byteCount, sourceNames, entryCounts} = inventory;
  return [
    ...(byteCount > MAX_BYTE_COUNT
      ? [`byteCount=${byteCount} exceeds MAX_BYTE_COUNT=${MAX_BYTE_COUNT}`]
      : []),
    ...Object.values(DOWNLOADED_SOURCE_NAMES)
      .filter(name => !sourceNames.includes(name))
      .map(name => `Source is missing: name=${name}`),
    ...Object.keys(entryCounts)
      .filter(label => entryCounts[label] === 0)
      .map(label => `There are no entries ${label}`),
  ];
}
