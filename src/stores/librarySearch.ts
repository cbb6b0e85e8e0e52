import type {
  PassageRepository,
  PassageSummary,
  SearchKeyEncoder,
} from '../storage/types';
import {convertToSingleLine} from '../text/passageText';

/** Without the dictionary, search still matches text in the script of the query. */
const LITERAL_ENCODER: SearchKeyEncoder = {
  version: 'literal',
  createSearchKey: async text => text.replace(/\s+/g, '').toLowerCase(),
};

export interface SearchDependencies {
  passages: PassageRepository;
  loadDictionary(): Promise<SearchKeyEncoder>;
}

/** Lists the passages whose title or text contains `query`, or all if it is blank. */
export async function searchPassages(
  {passages, loadDictionary}: SearchDependencies,
  query: string,
  rowLimit: number,
): Promise<PassageSummary[]> {
  const cleanQuery = convertToSingleLine(query);
  if (cleanQuery === '') {
    return passages.listSummaries('', rowLimit);
  }
  const encoder = await loadDictionary().catch(() => LITERAL_ENCODER);
  await passages.updateSearchKeys(encoder);
  return passages.listSummaries(
    await encoder.createSearchKey(cleanQuery),
    rowLimit,
  );
}
