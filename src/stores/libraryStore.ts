import {createStore, type StoreApi} from 'zustand';
import {immer} from 'zustand/middleware/immer';
import type {ImageFiles} from '../storage/imageFiles';
import type {PassageFields, PassageSummary} from '../storage/types';
import {createDefaultTitle} from '../text/passageText';
import {type SearchDependencies, searchPassages} from './librarySearch';
import type {SettingsStore} from './settingsStore';
import type {SnackbarStore} from './snackbarStore';

const PAGE_SIZE = 40;

export type NewPassage = Pick<PassageFields, 'text' | 'source'> &
  Partial<Pick<PassageFields, 'title' | 'imageFileName'>>;

export interface LibraryState {
  summaries: PassageSummary[];
  /** The query that `summaries` answers. It lags behind `query` during a search. */
  appliedQuery: string;
  query: string;
  rowLimit: number;
  refreshSummaries(): Promise<void>;
  loadNextPage(): Promise<void>;
  setQuery(query: string): Promise<void>;
  /** Returns the new id. Rejects if the write fails, so that the caller keeps its input. */
  createPassage(passage: NewPassage): Promise<string>;
  /** Rejects if the write fails. */
  editPassage(passageId: string, title: string, text: string): Promise<void>;
  /** Rejects if the write fails. */
  renamePassage(passageId: string, title: string): Promise<void>;
  deletePassage(summary: PassageSummary): Promise<void>;
  deleteAllPassages(): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

interface LibraryDependencies extends SearchDependencies {
  imageFiles: ImageFiles;
  settingsStore: SettingsStore;
  snackbarStore: SnackbarStore;
}

export async function createLibraryStore(
  dependencies: LibraryDependencies,
): Promise<LibraryStore> {
  const {passages, imageFiles, settingsStore, snackbarStore} = dependencies;
  const {showMessage, showUndo, showWriteFailure} = snackbarStore.getState();
  const initialSummaries = await passages.listSummaries('', PAGE_SIZE);
  let latestRequestId = 0;

  async function purgePassage({
    id,
    imageFileName,
  }: PassageSummary): Promise<void> {
    // The row stays marked as deleted, so the next start repeats a failed purge.
    await passages.purgePassage(id).catch(() => {});
    if (imageFileName) {
      await imageFiles.deleteIfOrphan(imageFileName);
    }
  }

  function dismissAllSnackbars(): void {
    const {snackbars, dismissSnackbar} = snackbarStore.getState();
    snackbars.forEach(snackbar => dismissSnackbar(snackbar.id));
  }

  return createStore<LibraryState>()(
    immer((set, get) => {
      function offerUndo(summary: PassageSummary, message: string): void {
        showUndo(message, {
          onUndo: () =>
            passages
              .setDeleted(summary.id, false)
              .then(get().refreshSummaries, () =>
                offerUndo(
                  summary,
                  `Couldn’t restore “${summary.title}”. Try again.`,
                ),
              ),
          onExpire: () => purgePassage(summary),
        });
      }

      return {
        summaries: initialSummaries,
        appliedQuery: '',
        query: '',
        rowLimit: PAGE_SIZE,

        async refreshSummaries() {
          const requestId = ++latestRequestId;
          const {query, rowLimit} = get();
          try {
            const summaries = await searchPassages(
              dependencies,
              query,
              rowLimit,
            );
            if (requestId === latestRequestId) {
              set({summaries, appliedQuery: query});
            }
          } catch {
            showMessage(
              'Couldn’t update the list. Your phone may be out of space.',
            );
          }
        },

        async loadNextPage() {
          if (get().summaries.length === get().rowLimit) {
            set(state => {
              state.rowLimit += PAGE_SIZE;
            });
            await get().refreshSummaries();
          }
        },

        setQuery(query) {
          set({query, rowLimit: PAGE_SIZE});
          return get().refreshSummaries();
        },

        async createPassage({title, text, source, imageFileName = null}) {
          const passageId = await passages.createPassage({
            title: title || createDefaultTitle(text),
            text,
            source,
            imageFileName,
            pronunciation:
              settingsStore.getState().settings.defaultPronunciation,
          });
          await get().setQuery('');
          return passageId;
        },

        async editPassage(passageId, title, text) {
          await passages.editPassage(
            passageId,
            title || createDefaultTitle(text),
            text,
          );
          await get().refreshSummaries();
        },

        async renamePassage(passageId, title) {
          await passages.renamePassage(passageId, title);
          await get().refreshSummaries();
        },

        async deletePassage(summary) {
          set(state => {
            state.summaries = state.summaries.filter(
              ({id}) => id !== summary.id,
            );
          });
          await passages
            .setDeleted(summary.id, true)
            .then(
              () => offerUndo(summary, `Deleted “${summary.title}”`),
              showWriteFailure,
            );
          await get().refreshSummaries();
        },

        async deleteAllPassages() {
          try {
            await passages.purgeAllPassages();
            dismissAllSnackbars();
            await imageFiles.deleteOrphans();
            showMessage('All passages deleted');
          } catch {
            showMessage('Couldn’t delete everything. Please try again.');
          }
          await get().setQuery('');
        },
      };
    }),
  );
}
