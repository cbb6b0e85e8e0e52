import {createTaskQueue} from '../../../services/taskQueue';
import type {Passage, ReadingPosition} from '../../../storage/types';
import type {Runtime} from '../../../stores/runtime';
import {getOtherPronunciation} from '../../../text/readingFormat';
import {findSpanIndex} from '../domain/offsets';
import {loadReaderContent} from '../domain/readerContent';
import {createLayerActions} from './layerActions';
import {createReaderStore, type ReaderStore} from './readerStore';
import {createWordActions, type WordActions} from './wordActions';

const POSITION_SAVE_DELAY_MS = 300;

/** The state and actions of one open passage. No action rejects. */
export interface ReaderSession extends WordActions {
  store: ReaderStore;
  /** Loads the passage, or reloads it if it has been edited. */
  openPassage(): Promise<void>;
  closePassage(): Promise<void>;
  togglePronunciation(): Promise<void>;
  revealAll(): Promise<void>;
  clearAll(): Promise<void>;
  setPosition(position: ReadingPosition): void;
}

export function createReaderSession(
  runtime: Runtime,
  passageId: string,
): ReaderSession {
  const {passages, libraryStore, snackbarStore} = runtime;
  const {showWriteFailure} = snackbarStore.getState();
  const store = createReaderStore();
  const wordActions = createWordActions(runtime, passageId, store);
  const layerActions = createLayerActions(runtime, passageId, store);
  const enqueueTask = createTaskQueue();
  let positionTimer: ReturnType<typeof setTimeout> | undefined;

  /** Actions run one at a time, so rapid taps are applied and stored in order. */
  function enqueueAction<Result>(
    action: () => Promise<Result> | Result,
  ): Promise<Result | void> {
    return enqueueTask(action).catch(() => store.setState({status: 'failed'}));
  }

  /** Drops the action if the tokens that it refers to are replaced before it runs. */
  function enqueueWordAction<Result>(
    action: () => Promise<Result>,
  ): Promise<Result | void> {
    const {annotatedText} = store.getState();
    return enqueueAction(() =>
      annotatedText === store.getState().annotatedText ? action() : undefined,
    );
  }

  async function showPassage(passage: Passage): Promise<void> {
    const content = await loadReaderContent(runtime, passage);
    layerActions.dismissUndo();
    store.setState({
      ...content,
      pronunciation: passage.pronunciation,
      status: 'ready',
      expandedTokenIndex: null,
    });
  }

  async function openPassage(): Promise<void> {
    const passage = await passages.getPassage(passageId);
    if (!passage) {
      throw new Error(`No passage has passageId=${passageId}`);
    }
    const {status, hasDictionaryError, passage: previous} = store.getState();
    if (
      status === 'ready' &&
      !hasDictionaryError &&
      previous?.text === passage.text
    ) {
      store.setState({passage});
      return;
    }
    const {pronunciation, readingOffset, progress} = passage;
    store.setState({
      status: 'loading',
      passage,
      pronunciation,
      readingOffset,
      progress,
    });
    await showPassage(passage);
    passages.markOpened(passageId).catch(showWriteFailure);
  }

  async function togglePronunciation(): Promise<void> {
    const state = store.getState();
    const pronunciation = getOtherPronunciation(state.pronunciation);
    passages.setPronunciation(passageId, pronunciation).catch(showWriteFailure);
    if (!state.passage || !state.annotatedText.assumedPronunciation) {
      store.setState({pronunciation});
      return;
    }
    await showPassage({...state.passage, pronunciation});
    if (state.expandedTokenIndex !== null) {
      const {start} = state.annotatedText.tokens[state.expandedTokenIndex];
      await wordActions.toggleEntry(
        findSpanIndex(store.getState().annotatedText.tokens, start),
      );
    }
  }

  async function savePosition(): Promise<void> {
    clearTimeout(positionTimer);
    positionTimer = undefined;
    const {readingOffset, progress} = store.getState();
    await passages
      .setReadingPosition(passageId, {readingOffset, progress})
      .catch(showWriteFailure);
  }

  return {
    store,
    openPassage: () => enqueueAction(openPassage),
    togglePronunciation: () => enqueueAction(togglePronunciation),
    revealAll: () => enqueueAction(layerActions.revealAll),
    clearAll: () => enqueueAction(layerActions.clearAll),
    advanceLayer: async tokenIndex =>
      (await enqueueWordAction(() => wordActions.advanceLayer(tokenIndex))) ??
      null,
    toggleEntry: tokenIndex =>
      enqueueWordAction(() => wordActions.toggleEntry(tokenIndex)),
    chooseEntry: (tokenIndex, entry) =>
      enqueueWordAction(() => wordActions.chooseEntry(tokenIndex, entry)),

    setPosition(position) {
      store.setState(position);
      positionTimer ??= setTimeout(savePosition, POSITION_SAVE_DELAY_MS);
    },

    async closePassage() {
      layerActions.dismissUndo();
      if (positionTimer !== undefined) {
        await savePosition();
      }
      await libraryStore.getState().refreshSummaries();
    },
  };
}
