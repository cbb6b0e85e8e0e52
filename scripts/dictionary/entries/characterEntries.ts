import {groupBy, range} from 'lodash';
import {splitPhrases} from '../../../src/dictionary/storedText';
import type {JyutpingComposer} from '../readings/jyutping';
import {getDefaultPinyin} from '../readings/pinyin';
import {listHanCharacters} from '../readings/syllables';
import {convertToSimplified} from '../scriptConversion';
import type {Unihan} from '../sources/unihan';
import type {SourceEntry} from '../types';

/** Planes 0 to 3 hold every CJK ideograph. */
const CODE_POINT_LIMIT = 0x40000;
/** Excludes radicals and compatibility ideographs, which the engine normalises. */
const UNIFIED_IDEOGRAPH = /\p{Unified_Ideograph}/u;

/** Returns the reading of each character in the first word that contains it. */
function indexReadingsInWords(
  entries: readonly SourceEntry[],
): Map<string, string> {
  const readings = new Map<string, string>();
  for (const {simplified, traditional, pinyin} of entries) {
    const syllables = pinyin?.split(' ') ?? [];
    for (const spelling of [simplified, traditional]) {
      listHanCharacters(spelling).forEach((character, index) => {
        if (!readings.has(character) && /[1-4]$/.test(syllables[index])) {
          readings.set(character, syllables[index]);
        }
      });
    }
  }
  return readings;
}

/** Returns an entry for each character that a source knows and CC-CEDICT does not define. */
export function createCharacterEntries(
  cedictEntries: readonly SourceEntry[],
  unihan: Unihan,
  composeJyutping: JyutpingComposer,
): SourceEntry[] {
  const bySimplified = groupBy(cedictEntries, entry => entry.simplified);
  const traditionalHeadwords = new Set(
    cedictEntries.map(entry => entry.traditional),
  );
  const readingsInWords = indexReadingsInWords(cedictEntries);

  function createEntry(character: string): SourceEntry {
    const simplified = convertToSimplified(character);
    const meaning =
      simplified in bySimplified
        ? `variant of ${simplified}`
        : unihan.definitions.get(character);
    const pinyin =
      unihan.pinyin.get(character) ??
      readingsInWords.get(character) ??
      getDefaultPinyin(character) ??
      getDefaultPinyin(simplified);
    return {
      simplified,
      traditional: character,
      pinyin,
      taiwanPinyin: null,
      jyutping: composeJyutping(character, pinyin),
      origin: 'character',
      isProperNoun: false,
      definition: null,
      sourceSenses: meaning ? splitPhrases(meaning) : [],
    };
  }

  return range(CODE_POINT_LIMIT)
    .map(codePoint => String.fromCodePoint(codePoint))
    .filter(
      character =>
        UNIFIED_IDEOGRAPH.test(character) &&
        !(character in bySimplified || traditionalHeadwords.has(character)),
    )
    .map(createEntry)
    .filter(
      entry => entry.pinyin || entry.jyutping || entry.sourceSenses.length > 0,
    );
}
