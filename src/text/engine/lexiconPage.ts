import type {FrequencyBand} from '../types';
import type {EngineTables} from './engineTables';
import {hashText} from './featureHash';
import {
  escapeCodeUnit,
  PACKED_NUMBER_LIMIT,
  packNumber,
  readNumber,
} from './packedText';
import type {
  ContextModel,
  LexiconEntry,
  LexiconWord,
  Sentence,
  WordMatch,
} from './types';

/*
 * A page is the packed trie of the words that start with one code unit, with
 * its root at offset 0. scripts/engine/packPages.ts writes it.
 *
 * node    slotCount, slots, kind, and for a compound: costs;
 *         for a word: costs, word
 * slot    a child's code unit and offset (two zeros if empty), at index
 *         codeUnit % slotCount or the next free one
 * costs   classIndex, Mandarin cost (0 if absent), Cantonese cost
 * word    tag's classIndex, frequencyBand, entryCount, entries, hasModels,
 *         [pinyin model, jyutping model, traditional model]
 * entry   id (two numbers), pinyin, jyutping, hasDetails,
 *         [isCantonese, Taiwan pinyin, simplified text, traditional text]
 * model   comma-separated labels text (empty if absent), weight table text
 *
 * A reading is a count and that many syllable indexes. A text is a length and
 * that many code units.
 */

export const WORD_KINDS = {
  /** Only the start of longer words. */
  prefix: 0,
  /** Has no entry: it shows where a word ends and is then split further. */
  compound: 1,
  plain: 2,
  /** The key has other spellings that are not this word: 隻是 is not 只是. */
  spellingDependent: 3,
  /** The same, and the key itself is not a spelling: 着名 is not 著名. */
  convertedOnly: 4,
  /** Matched as a plain word in Cantonese and as a compound in Mandarin. */
  cantoneseOrCompound: 5,
} as const;

const COSTS_LENGTH = 3;
const EMPTY_SLOT_UNIT = packNumber(0).charCodeAt(0);
export const NO_MODELS: LexiconWord['models'] = {
  pinyin: null,
  jyutping: null,
  traditional: null,
};

/** Returns the offset of the child of `node` for `codeUnit`, or 0 if none. */
function findChild(
  page: string,
  node: number,
  slotCount: number,
  codeUnit: number,
): number {
  for (let probeCount = 0; probeCount < slotCount; probeCount++) {
    const slot = node + 1 + 2 * ((codeUnit + probeCount) % slotCount);
    const childUnit = page.charCodeAt(slot);
    if (childUnit === codeUnit) {
      return readNumber(page, slot + 1);
    }
    if (childUnit === EMPTY_SLOT_UNIT) {
      break;
    }
  }
  return 0;
}

/** `page` must be that of the code unit at `start`. */
export function matchWordsInPage(
  page: string,
  key: string,
  start: number,
  sentence: Sentence,
): WordMatch | null {
  const isMandarin = sentence.variety === 'mandarin';
  const costIndex = isMandarin ? 1 : 2;
  let match: WordMatch | null = null;
  let node = 0;
  let end = start;
  do {
    end++;
    const slotCount = readNumber(page, node);
    const costsOffset = node + 2 * slotCount + 2;
    let kind = readNumber(page, costsOffset - 1);
    if (kind === WORD_KINDS.cantoneseOrCompound) {
      kind = isMandarin ? WORD_KINDS.compound : WORD_KINDS.plain;
    }
    const cost =
      kind === WORD_KINDS.prefix
        ? 0
        : readNumber(page, costsOffset + costIndex);
    if (cost > 0) {
      const classIndex = readNumber(page, costsOffset);
      match = {
        end,
        wordId: costsOffset + COSTS_LENGTH,
        kind,
        classIndex,
        cost,
        nextMatch: match,
      };
    }
    node =
      slotCount > 0 && end < sentence.end
        ? findChild(page, node, slotCount, escapeCodeUnit(key.charCodeAt(end)))
        : 0;
  } while (node > 0);
  return match;
}

/** Reads the `word` part of a node, field by field. */
export class WordReader {
  private readonly syllables: readonly string[];
  private readonly spacedSyllables: readonly string[];
  private readonly tagHashes: readonly number[];
  private page = '';
  private offset = 0;

  constructor({syllables, classNames}: EngineTables) {
    this.syllables = syllables;
    this.spacedSyllables = syllables.map(syllable => ` ${syllable}`);
    this.tagHashes = classNames.map(hashText);
  }

  readWord(page: string, wordId: number, key: string): LexiconWord {
    this.page = page;
    this.offset = wordId;
    const tagHash = this.tagHashes[this.readNumber()];
    const frequencyBand = this.readNumber() as FrequencyBand;
    const entryCount = this.readNumber();
    const entries = [this.readEntry(key)];
    const entryIds = [entries[0].id];
    while (entries.length < entryCount) {
      const entry = this.readEntry(key);
      entries.push(entry);
      entryIds.push(entry.id);
    }
    const models = this.readFlag()
      ? {
          pinyin: this.readModel(),
          jyutping: this.readModel(),
          traditional: this.readModel(),
        }
      : NO_MODELS;
    return {
      key,
      keyHash: hashText(key),
      tagHash,
      frequencyBand,
      entries,
      entryIds,
      models,
      cachedCandidates: null,
    };
  }

  private readEntry(key: string): LexiconEntry {
    const id = this.readNumber() * PACKED_NUMBER_LIMIT + this.readNumber();
    const pinyin = this.readReading();
    const jyutping = this.readReading();
    const hasDetails = this.readFlag();
    return {
      id: String(id),
      pinyin,
      jyutping,
      isCantonese: hasDetails && this.readFlag(),
      taiwanPinyin: hasDetails ? this.readReading() : null,
      simplified: hasDetails ? this.readText() : key,
      traditional: hasDetails ? this.readText() : '',
    };
  }

  private readModel(): ContextModel | null {
    const labels = this.readText();
    const weightTable = this.readText();
    return labels === '' ? null : {labels: labels.split(','), weightTable};
  }

  private readReading(): string | null {
    const syllableCount = this.readNumber();
    if (syllableCount === 0) {
      return null;
    }
    let reading = this.syllables[this.readNumber()];
    for (let index = 1; index < syllableCount; index++) {
      reading += this.spacedSyllables[this.readNumber()];
    }
    return reading;
  }

  private readText(): string {
    const length = this.readNumber();
    this.offset += length;
    return this.page.slice(this.offset - length, this.offset);
  }

  private readFlag(): boolean {
    return this.readNumber() === 1;
  }

  private readNumber(): number {
    return readNumber(this.page, this.offset++);
  }
}
