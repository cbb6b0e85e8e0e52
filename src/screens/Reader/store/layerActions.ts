import type {Runtime} from '../../../stores/runtime';
import {
  hasLoadedWords,
  type ReaderState,
  type ReaderStore,
} from './readerStore';

export interface LayerActions {
  /** Raises hidden words to layer 1 and leaves layers 2 and 3. */
  revealAll(): void;
  clearAll(): void;
  /** Withdraws the offer to undo `clearAll`, which refers to the current tokens. */
  dismissUndo(): void;
}

export function createLayerActions(
  runtime: Runtime,
  passageId: string,
  store: ReaderStore,
): LayerActions {
  const {showUndo, showWriteFailure, dismissSnackbar} =
    runtime.snackbarStore.getState();
  let undoSnackbarId: number | null = null;

  function updateLayers(
    applyChanges: (state: Pick<ReaderState, 'words' | 'isAllRevealed'>) => void,
  ): void {
    if (!hasLoadedWords(store.getState())) {
      return;
    }
    store.setState(applyChanges);
    const {words, annotatedText, isAllRevealed} = store.getState();
    const tapStates = Object.entries(words).flatMap(([tokenIndex, {layer}]) =>
      layer === undefined
        ? []
        : {start: annotatedText.tokens[Number(tokenIndex)].start, layer},
    );
    runtime.annotations
      .replaceLayers(passageId, {isAllRevealed, tapStates})
      .catch(showWriteFailure);
  }

  /** A word that was tapped after `snapshot` was taken keeps its new layer. */
  function restoreLayers(snapshot: ReaderState): void {
    updateLayers(state => {
      state.isAllRevealed ||= snapshot.isAllRevealed;
      for (const [tokenIndex, {layer}] of Object.entries(snapshot.words)) {
        state.words[Number(tokenIndex)].layer ??= layer;
      }
    });
  }

  function dismissUndo(): void {
    if (undoSnackbarId !== null) {
      dismissSnackbar(undoSnackbarId);
    }
  }

  return {
    dismissUndo,

    revealAll: () =>
      updateLayers(state => {
        state.isAllRevealed = true;
        for (const word of Object.values(state.words)) {
          if (word.layer === 0) {
            word.layer = undefined;
          }
        }
      }),

    clearAll() {
      store.setState({expandedTokenIndex: null});
      const snapshot = store.getState();
      if (
        !snapshot.isAllRevealed &&
        !Object.values(snapshot.words).some(word => word.layer)
      ) {
        return;
      }
      updateLayers(state => {
        state.isAllRevealed = false;
        for (const word of Object.values(state.words)) {
          word.layer = undefined;
        }
      });
      dismissUndo();
      undoSnackbarId = showUndo('Cleared all notes', {
        onUndo: () => restoreLayers(snapshot),
      });
    },
  };
}
