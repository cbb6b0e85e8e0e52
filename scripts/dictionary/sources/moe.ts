import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {convertToNumberedSyllable} from '../readings/syllables';
import {DOWNLOADED_SOURCE_NAMES} from './sourceNames';

/** One reading of a headword in a Ministry of Education dictionary. */
export interface MoeRow {
  sourceName: string;
  traditional: string;
  /** The Taiwan reading, in the format of `Reading.pinyin`. */
  pinyin: string;
  /** Verbatim, as the licence requires. */
  senses: string[];
}

interface ConciseRecord {
  title: string;
  pinyin: string;
  definition: string;
}

/** Title, then for each reading its pinyin and its senses. */
interface RevisedRecord {
  t: string;
  h: {p?: string; d?: {f: string}[]}[];
}

/** The MOE attaches the erhua suffix to its syllable: "diǎnr". */
const ERHUA_SYLLABLE = /^(?!er\d)(.+)r(\d)$/;

function parsePinyin(markedPinyin: string): string {
  return (markedPinyin.match(/[\p{Script=Latin}\p{Mark}]+/gu) ?? [])
    .map(syllable =>
      convertToNumberedSyllable(syllable).replace(ERHUA_SYLLABLE, '$1$2 r5'),
    )
    .join(' ');
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Removes the backtick and tilde that moedict.tw puts around each linked word. */
function removeLinkMarkup(text: string): string {
  return text.replace(/[`~]/g, '');
}

export function parseMoeConcise(json: string): MoeRow[] {
  const records: ConciseRecord[] = JSON.parse(json);
  return records.map(record => ({
    sourceName: DOWNLOADED_SOURCE_NAMES.moeConcise,
    traditional: record.title,
    pinyin: parsePinyin(record.pinyin),
    senses: splitLines(record.definition),
  }));
}

/** Skips the records whose headword is not in `spellings`. */
export function parseMoeRevised(
  json: string,
  spellings: ReadonlySet<string>,
): MoeRow[] {
  const records: Record<string, RevisedRecord> = JSON.parse(json);
  return Object.values(records)
    .filter(record => spellings.has(removeLinkMarkup(record.t)))
    .flatMap(record =>
      record.h.map(({p: pinyin = '', d: senses = []}) => ({
        sourceName: DOWNLOADED_SOURCE_NAMES.moeRevised,
        traditional: removeLinkMarkup(record.t),
        pinyin: parsePinyin(pinyin),
        senses: senses.flatMap(sense => splitLines(removeLinkMarkup(sense.f))),
      })),
    );
}

/** Returns the rows of the concise dictionary, then the revised one's for `spellings`. */
export function loadMoeRows(
  downloadsDirectory: string,
  spellings: ReadonlySet<string>,
): MoeRow[] {
  const readText = (path: string): string =>
    readFileSync(join(downloadsDirectory, path), 'utf8');
  const revisedRows = readdirSync(join(downloadsDirectory, 'moe-revised'))
    .filter(fileName => /^\d+\.txt$/.test(fileName))
    .sort()
    .flatMap(fileName =>
      parseMoeRevised(readText(`moe-revised/${fileName}`), spellings),
    );
  return [
    ...parseMoeConcise(readText('moe-concised/dict_concised.json')),
    ...revisedRows,
  ];
}
