/** Joins entries to the MOE dictionaries by spelling and reading. */
import {groupBy} from 'lodash';
import {getDefiningText} from '../../../src/dictionary/moeExcerpt';
import {removeTones} from '../../../src/text/pinyin';
import {convertToTraditional} from '../scriptConversion';
import type {MoeRow} from '../sources/moe';
import type {BuiltEntry} from '../types';
import {createSenseSelector} from './senseSelection';

export interface MoeMatch {
  row: MoeRow;
  /** The index of the sense to show first. */
  senseIndex: number;
}

const CROSS_REFERENCE = /^(?:→|參?見「)(\p{Script=Han}+)/u;
const SURNAME_SENSE = /^複?姓。/;
const NAME_SENSE =
  /名[。，]|位[於在居]|[簡別舊通俗尊合總]稱|西元|朝代|民族|首都|人[。，]|[》〉]/;

/** Many counties and districts share a name, so the MOE may describe another one. */
const SMALL_PLACE = /\b(?:county|district|township)\b(?!.*Taiwan)/i;

function hasDefinition(row: MoeRow): boolean {
  return row.senses.some(sense => getDefiningText(sense) !== '');
}

function findSenseIndex(row: MoeRow, pattern: RegExp): number | null {
  const index = row.senses.findIndex(sense =>
    pattern.test(getDefiningText(sense)),
  );
  return index >= 0 ? index : null;
}

/** Returns the match for each entry id. Earlier `moeRows` take precedence. */
export function matchMoeRows(
  entries: readonly BuiltEntry[],
  moeRows: readonly MoeRow[],
): Map<number, MoeMatch> {
  const rowsBySpelling = groupBy(moeRows, row => row.traditional);
  const entriesBySpelling = groupBy(entries, entry => entry.traditional);
  const selectSense = createSenseSelector(entries);

  /** Returns the rows with the reading of `entry`, allowing for Taiwan's differences. */
  function listRows(entry: BuiltEntry): MoeRow[] {
    const isCharacter = !entry.pinyin?.includes(' ');
    const rows =
      rowsBySpelling[entry.traditional] ??
      (isCharacter
        ? []
        : rowsBySpelling[convertToTraditional(entry.simplified)]) ??
      [];
    const homographs = entriesBySpelling[entry.traditional];
    const exactRows = rows.filter(
      row => row.pinyin === entry.pinyin || row.pinyin === entry.taiwanPinyin,
    );
    const similarRows = rows.filter(
      row =>
        homographs.every(homograph => homograph.pinyin !== row.pinyin) &&
        (removeTones(row.pinyin) === removeTones(entry.pinyin) ||
          (!isCharacter && rows.every(other => other.pinyin === row.pinyin))),
    );
    return [...exactRows, ...similarRows];
  }

  function followCrossReference(row: MoeRow): MoeRow[] {
    const target = CROSS_REFERENCE.exec(row.senses[0] ?? '')?.[1];
    return (target && rowsBySpelling[target]) || [];
  }

  /** A name or a CC-Canto word may share its spelling with an unrelated MOE word. */
  function findLeadingSense(entry: BuiltEntry, row: MoeRow): number | null {
    if (entry.gloss?.startsWith('surname ')) {
      return findSenseIndex(row, SURNAME_SENSE);
    }
    if (entry.isProperNoun && SMALL_PLACE.test(entry.gloss ?? '')) {
      return null;
    }
    if (entry.isProperNoun) {
      return selectSense(entry, row.senses) ?? findSenseIndex(row, NAME_SENSE);
    }
    if (entry.origin === 'cc-canto') {
      return selectSense(entry, row.senses);
    }
    return row.senses.length > 1 ? (selectSense(entry, row.senses) ?? 0) : 0;
  }

  function findMatch(entry: BuiltEntry): MoeMatch | undefined {
    const equivalents = entry.equivalentIds.map(id => entries[id - 1]);
    const rows = [entry, ...equivalents].flatMap(listRows);
    for (const row of [...rows, ...rows.flatMap(followCrossReference)]) {
      const senseIndex = hasDefinition(row)
        ? findLeadingSense(entry, row)
        : null;
      if (senseIndex !== null) {
        return {row, senseIndex};
      }
    }
    return undefined;
  }

  return new Map(
    entries.flatMap(entry => {
      const match = entry.origin === 'glossary' ? undefined : findMatch(entry);
      return match ? [[entry.id, match]] : [];
    }),
  );
}
