import {createCharacterMap, type EngineTables} from './engineTables';
import {matchWordsInPage, WordReader} from './lexiconPage';
import type {
  CharacterMap,
  ContextModel,
  LexiconWord,
  Sentence,
  Span,
  TransitionCosts,
  WordIndex,
  WordMatch,
} from './types';

/** A long passage has about 2,500 different characters. */
const MAX_CACHED_PAGE_COUNT = 4000;

/** The engine's view of the dictionary. */
export interface Lexicon {
  characterMap: CharacterMap;
  transitionCosts: TransitionCosts;
  tagModel: ContextModel;
  /** Returns an index of at least the words that start within `span` of `key`. */
  loadWordIndex(key: string, span: Span): Promise<WordIndex>;
}

export interface PageRow {
  codeUnit: number;
  page: string;
}

/** Returns the pages of those of `codeUnits` with which a word starts. */
export type PageLoader = (codeUnits: number[]) => Promise<PageRow[]>;

const CODE_UNIT_COUNT = 0x10000;

/** A page and the words read from it so far, by id. */
interface CachedPage {
  page: string;
  words: Map<number, LexiconWord>;
}

class PageCache implements WordIndex {
  pageCount = 0;
  private readonly pagesByCodeUnit = new Array<CachedPage | null>(
    CODE_UNIT_COUNT,
  ).fill(null);
  private readonly reader: WordReader;

  constructor(reader: WordReader) {
    this.reader = reader;
  }

  listMissingCodeUnits(key: string, {start, end}: Span): number[] {
    const codeUnits = new Set<number>();
    for (let offset = start; offset < end; offset++) {
      const codeUnit = key.charCodeAt(offset);
      if (this.pagesByCodeUnit[codeUnit] === null) {
        codeUnits.add(codeUnit);
      }
    }
    return [...codeUnits];
  }

  /** `page` is empty if no word starts with `codeUnit`. */
  addPage(codeUnit: number, page: string): void {
    this.pagesByCodeUnit[codeUnit] = {page, words: new Map()};
    this.pageCount++;
  }

  matchWords(key: string, start: number, sentence: Sentence): WordMatch | null {
    const {page} = this.getPage(key, start);
    return page.length > 0
      ? matchWordsInPage(page, key, start, sentence)
      : null;
  }

  getWord(key: string, start: number, {end, wordId}: WordMatch): LexiconWord {
    const {page, words} = this.getPage(key, start);
    let word = words.get(wordId);
    if (!word) {
      word = this.reader.readWord(page, wordId, key.slice(start, end));
      words.set(wordId, word);
    }
    return word;
  }

  private getPage(key: string, start: number): CachedPage {
    const page = this.pagesByCodeUnit[key.charCodeAt(start)];
    if (page === null) {
      throw new RangeError(`start=${start} is outside the loaded span`);
    }
    return page;
  }
}

export function createLexicon(
  tables: EngineTables,
  loadPages: PageLoader,
): Lexicon {
  const reader = new WordReader(tables);
  let currentCache = new PageCache(reader);

  async function loadWordIndex(key: string, span: Span): Promise<WordIndex> {
    // A full cache is replaced, not cleared: another call may be using it.
    if (currentCache.pageCount > MAX_CACHED_PAGE_COUNT) {
      currentCache = new PageCache(reader);
    }
    const cache = currentCache;
    const codeUnits = cache.listMissingCodeUnits(key, span);
    if (codeUnits.length > 0) {
      const rows = await loadPages(codeUnits);
      const pages = new Map(rows.map(({codeUnit, page}) => [codeUnit, page]));
      codeUnits.forEach(codeUnit =>
        cache.addPage(codeUnit, pages.get(codeUnit) ?? ''),
      );
    }
    return cache;
  }

  return {
    characterMap: createCharacterMap(tables.characterRows),
    transitionCosts: tables.transitionCosts,
    tagModel: tables.tagModel,
    loadWordIndex,
  };
}
