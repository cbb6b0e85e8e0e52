import {createStore, type StoreApi} from 'zustand';

export const SNACKBAR_TIMEOUT_MS = 5000;
export const WRITE_FAILED_MESSAGE =
  'Couldn’t save. Your phone may be out of space.';

export interface Snackbar {
  id: number;
  message: string;
  onUndo?: () => void;
}

interface UndoHandlers {
  onUndo(): void;
  /** Called when the timeout passes without an undo. */
  onExpire?(): void;
}

export interface SnackbarState {
  snackbars: Snackbar[];
  /** Replaces the previous message, but no snackbar that offers Undo. */
  showMessage(message: string): void;
  showWriteFailure(): void;
  /** Each call has its own timeout. Returns the id of the snackbar. */
  showUndo(message: string, handlers: UndoHandlers): number;
  /** Returns false if the snackbar was already gone. */
  dismissSnackbar(snackbarId: number): boolean;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let nextId = 0;

  return createStore<SnackbarState>((set, get) => ({
    snackbars: [],

    showMessage(message) {
      const id = nextId++;
      const undoSnackbars = get().snackbars.filter(snackbar => snackbar.onUndo);
      set({snackbars: [...undoSnackbars, {id, message}]});
      setTimeout(() => get().dismissSnackbar(id), SNACKBAR_TIMEOUT_MS);
    },

    showWriteFailure: () => get().showMessage(WRITE_FAILED_MESSAGE),

    showUndo(message, {onUndo, onExpire}) {
      const id = nextId++;
      // Only the first of the undo and the timeout takes effect.
      const resolveWith = (handler?: () => void) => () => {
        if (get().dismissSnackbar(id)) {
          handler?.();
        }
      };
      set({
        snackbars: [
          ...get().snackbars,
          {id, message, onUndo: resolveWith(onUndo)},
        ],
      });
      setTimeout(resolveWith(onExpire), SNACKBAR_TIMEOUT_MS);
      return id;
    },

    dismissSnackbar(snackbarId) {
      const snackbars = get().snackbars.filter(({id}) => id !== snackbarId);
      const wasVisible = snackbars.length < get().snackbars.length;
      if (wasVisible) {
        set({snackbars});
      }
      return wasVisible;
    },
  }));
}
