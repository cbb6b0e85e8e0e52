import type {DictEntry} from '../../../dictionary/types';
import type {Runtime} from '../../../stores/runtime';
import {getNextLayer} from '../../../text/layers';
import {loadWordParts} from '../domain/wordParts';
import {
  type Annotation,
  createLookup,
  getAnnotation,
  getDefaultLayer,
  type WordLookup,
  type WordState,
} from '../domain/wordState';
import type {ReaderStore} from './readerStore';

export interface WordActions {
  /** Returns what the word now displays. */
  advanceLayer(tokenIndex: number): Promise<Annotation | null>;
  toggleEntry(tokenIndex: number): Promise<void>;
  chooseEntry(tokenIndex: number, entry: DictEntry): Promise<void>;
}

export function createWordActions(
  runtime: Runtime,
  passageId: string,
  store: ReaderStore,
): WordActions {
  const {annotations, settingsStore, snackbarStore} = runtime;
  const {showWriteFailure} = snackbarStore.getState();
  let tapCount = 0;

  async function loadLookup(tokenIndex: number): Promise<WordLookup> {
    const {words, annotatedText} = store.getState();
    const loadedLookup = words[tokenIndex]?.lookup;
    if (loadedLookup) {
      return loadedLookup;
    }
    const token = annotatedText.tokens[tokenIndex];
    const dictionary = await runtime.loadDictionary();
    return createLookup(
      token,
      await dictionary.getEntries(token.entryIds, annotatedText.script),
    );
  }

  function updateWord(tokenIndex: number, changes: WordState): void {
    // An immer recipe would traverse and freeze the entries on every tap.
    const {words} = store.getState();
    store.setState({
      words: {...words, [tokenIndex]: {...words[tokenIndex], ...changes}},
    });
  }

  return {
    async advanceLayer(tokenIndex) {
      const lookup = await loadLookup(tokenIndex);
      const {words, annotatedText, pronunciation, isAllRevealed} =
        store.getState();
      const options = {
        ...settingsStore.getState().settings,
        pronunciation,
        isAllRevealed,
      };
      const token = annotatedText.tokens[tokenIndex];
      const defaultLayer = getDefaultLayer(token, options);
      const nextLayer = getNextLayer(
        words[tokenIndex]?.layer ?? defaultLayer,
        lookup.meaning,
        options,
      );
      // Layer 0 is stored only where it hides a word that would otherwise be revealed.
      const layer =
        nextLayer === 0 && defaultLayer === 0 ? undefined : nextLayer;
      const word = {layer, lookup, tapSequence: ++tapCount};
      updateWord(tokenIndex, word);
      annotations
        .setLayer(passageId, token, layer ?? null)
        .catch(showWriteFailure);
      return getAnnotation(token, word, options);
    },

    async toggleEntry(tokenIndex) {
      const {expandedTokenIndex, annotatedText} = store.getState();
      if (expandedTokenIndex === tokenIndex) {
        store.setState({expandedTokenIndex: null});
        return;
      }
      const dictionary = await runtime.loadDictionary();
      const [lookup, expandedWordParts] = await Promise.all([
        loadLookup(tokenIndex),
        loadWordParts(
          dictionary,
          annotatedText.tokens[tokenIndex],
          annotatedText.script,
        ),
      ]);
      updateWord(tokenIndex, {lookup});
      store.setState({expandedTokenIndex: tokenIndex, expandedWordParts});
    },

    async chooseEntry(tokenIndex, entry) {
      const {entries} = await loadLookup(tokenIndex);
      const {words, annotatedText} = store.getState();
      const token = annotatedText.tokens[tokenIndex];
      // A hidden word is revealed, so that the choice is visible.
      const layer = words[tokenIndex]?.layer || 1;
      updateWord(tokenIndex, {
        layer,
        lookup: createLookup(token, entries, entry),
      });
      Promise.all([
        annotations.setReadingChoice(passageId, token, entry),
        annotations.setLayer(passageId, token, layer),
      ]).catch(showWriteFailure);
    },
  };
}
