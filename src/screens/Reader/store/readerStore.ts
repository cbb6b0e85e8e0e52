import {createStore, type Mutate, type StoreApi} from 'zustand';
import {immer} from 'zustand/middleware/immer';
import type {Passage} from '../../../storage/types';
import type {Pronunciation} from '../../../text/types';
import {createPlainContent, type ReaderContent} from '../domain/readerContent';
import type {WordPart} from '../domain/wordParts';

export interface ReaderState extends ReaderContent {
  status: 'loading' | 'ready' | 'failed';
  /** As it was loaded. The current pronunciation and position are the fields below. */
  passage: Passage | null;
  pronunciation: Pronunciation;
  readingOffset: number;
  progress: number;
  /** The word whose full entry is open. */
  expandedTokenIndex: number | null;
  expandedWordParts: WordPart[];
}

export type ReaderStore = Mutate<
  StoreApi<ReaderState>,
  [['zustand/immer', never]]
>;

/** False while the stored annotations are not loaded, and so must not be overwritten. */
export function hasLoadedWords(state: ReaderState): boolean {
  return state.status === 'ready' && !state.hasDictionaryError;
}

export function createReaderStore(): ReaderStore {
  return createStore<ReaderState>()(
    immer((): ReaderState => ({
      ...createPlainContent(''),
      hasDictionaryError: false,
      status: 'loading',
      passage: null,
      pronunciation: 'mandarin',
      readingOffset: 0,
      progress: 0,
      expandedTokenIndex: null,
      expandedWordParts: [],
    })),
  );
}
