import {countBy, groupBy, sortBy} from 'lodash';
import type {EngineTables} from '../../src/text/engine/engineTables';
import type {PageRow} from '../../src/text/engine/lexicon';
import {WORD_KINDS} from '../../src/text/engine/lexiconPage';
import {
  escapeCodeUnit,
  PACKED_NUMBER_LIMIT,
  packNumber,
} from '../../src/text/engine/packedText';
import type {ContextModel, LexiconEntry} from '../../src/text/engine/types';
import {createClassFinder, type BuiltWord} from './builtWord';

const SLOTS_PER_CHILD = 1.6;
const EMPTY_SLOT = packNumber(0).repeat(2);

function packNumbers(...values: (number | boolean)[]): string {
  return values.map(value => packNumber(Number(value))).join('');
}

function packText(text: string): string {
  return packNumber(text.length) + text;
}

function packOptionalModel(model: ContextModel | null): string {
  return (
    packText(model?.labels.join(',') ?? '') + packText(model?.weightTable ?? '')
  );
}

function splitReading(reading: string | null): string[] {
  return reading?.split(' ') ?? [];
}

/** The most used come first, because a small index takes fewer UTF-8 bytes. */
export function listSyllablesByCount(words: readonly BuiltWord[]): string[] {
  const counts = countBy(
    words
      .flatMap(word => word.entries)
      .flatMap(entry =>
        [entry.pinyin, entry.jyutping, entry.taiwanPinyin].flatMap(
          splitReading,
        ),
      ),
  );
  return sortBy(Object.keys(counts), syllable => -counts[syllable]);
}

/** Writes the pages in the format that src/text/engine/lexiconPage.ts describes. */
export function packPages(
  allWords: readonly BuiltWord[],
  {classNames, syllables}: Pick<EngineTables, 'classNames' | 'syllables'>,
): PageRow[] {
  const findClassIndex = createClassFinder(classNames);
  const packedSyllables = new Map(
    syllables.map((syllable, index) => [syllable, packNumber(index)]),
  );

  function packReading(reading: string | null): string {
    return packText(
      splitReading(reading)
        .map(syllable => packedSyllables.get(syllable))
        .join(''),
    );
  }

  function packEntry(entry: LexiconEntry, needsSpellings: boolean): string {
    const id = Number(entry.id);
    const hasDetails =
      needsSpellings || entry.isCantonese || entry.taiwanPinyin !== null;
    const summary =
      packNumbers(
        Math.floor(id / PACKED_NUMBER_LIMIT),
        id % PACKED_NUMBER_LIMIT,
      ) +
      packReading(entry.pinyin) +
      packReading(entry.jyutping) +
      packNumbers(hasDetails);
    return hasDetails
      ? summary +
          packNumbers(entry.isCantonese) +
          packReading(entry.taiwanPinyin) +
          packText(entry.simplified) +
          packText(entry.traditional)
      : summary;
  }

  function packWord(word: BuiltWord): string {
    const {kind, costs, entries, models} = word;
    const head = packNumbers(
      kind,
      findClassIndex(word),
      costs.mandarin === Infinity ? 0 : costs.mandarin,
      costs.cantonese,
    );
    if (kind === WORD_KINDS.compound) {
      return head;
    }
    const needsSpellings = entries.length > 1 || kind !== WORD_KINDS.plain;
    const modelList = [models.pinyin, models.jyutping, models.traditional];
    const hasModels = modelList.some(Boolean);
    return [
      head,
      packNumbers(
        findClassIndex({key: word.tag}),
        word.frequencyBand,
        entries.length,
      ),
      ...entries.map(entry => packEntry(entry, needsSpellings)),
      packNumbers(hasModels),
      ...(hasModels ? modelList.map(packOptionalModel) : []),
    ].join('');
  }

  /** Packs the node at `offset` for `words`, which share `depth` code units. */
  function packNode(
    words: readonly BuiltWord[],
    depth: number,
    offset: number,
  ): string {
    const ownWord = words.find(({key}) => key.length === depth);
    const packedWord = ownWord
      ? packWord(ownWord)
      : packNumber(WORD_KINDS.prefix);
    const children = Object.entries(
      groupBy(
        words.filter(word => word !== ownWord),
        ({key}) => escapeCodeUnit(key.charCodeAt(depth)),
      ),
    );
    const slots = new Array<string>(
      Math.floor(children.length * SLOTS_PER_CHILD),
    ).fill(EMPTY_SLOT);
    const firstChildOffset = offset + 1 + 2 * slots.length + packedWord.length;
    let childNodes = '';
    for (const [codeUnit, childWords] of children) {
      let slotIndex = Number(codeUnit) % slots.length;
      while (slots[slotIndex] !== EMPTY_SLOT) {
        slotIndex = (slotIndex + 1) % slots.length;
      }
      const childOffset = firstChildOffset + childNodes.length;
      slots[slotIndex] =
        String.fromCharCode(Number(codeUnit)) + packNumber(childOffset);
      childNodes += packNode(childWords, depth + 1, childOffset);
    }
    return packNumber(slots.length) + slots.join('') + packedWord + childNodes;
  }

  return Object.entries(groupBy(allWords, ({key}) => key.charCodeAt(0))).map(
    ([codeUnit, words]) => ({
      codeUnit: Number(codeUnit),
      page: packNode(words, 1, 0),
    }),
  );
}
