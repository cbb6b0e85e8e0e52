import {installDictionary} from '../dictionary/installDictionary';
import type {Dictionary} from '../dictionary/types';
import type {Services} from '../services/types';
import {createAnnotationRepository} from '../storage/annotationRepository';
import {
  createDraftRepository,
  type DraftRepository,
} from '../storage/draftRepository';
import {createImageFiles, type ImageFiles} from '../storage/imageFiles';
import {openPassageDatabase} from '../storage/passageDatabase';
import {createPassageRepository} from '../storage/passageRepository';
import {createTokenCache} from '../storage/tokenCache';
import type {
  AnnotationRepository,
  PassageRepository,
  TokenCache,
} from '../storage/types';
import {createLibraryStore, type LibraryStore} from './libraryStore';
import {createSettingsStore, type SettingsStore} from './settingsStore';
import {createSnackbarStore, type SnackbarStore} from './snackbarStore';

/** The objects that live for one run of the app. */
export interface Runtime {
  services: Services;
  passages: PassageRepository;
  annotations: AnnotationRepository;
  drafts: DraftRepository;
  tokenCache: TokenCache;
  imageFiles: ImageFiles;
  /** Opens the dictionary once. After a failure, the next call tries again. */
  loadDictionary(): Promise<Dictionary>;
  libraryStore: LibraryStore;
  settingsStore: SettingsStore;
  snackbarStore: SnackbarStore;
}

function createDictionaryLoader(services: Services): () => Promise<Dictionary> {
  let dictionaryPromise: Promise<Dictionary> | null = null;
  return () => {
    dictionaryPromise ??= installDictionary(services).catch(error => {
      dictionaryPromise = null;
      throw error;
    });
    return dictionaryPromise;
  };
}

/** Rejects if the passages cannot be read. Does not wait for the dictionary. */
export async function createRuntime(services: Services): Promise<Runtime> {
  await services.fileStore.createDirectory();
  const snackbarStore = createSnackbarStore();
  const [database, settingsStore] = await Promise.all([
    openPassageDatabase(services),
    createSettingsStore(services.keyValueStore, snackbarStore),
  ]);
  const passages = createPassageRepository(database);
  const imageFiles = createImageFiles(services, database, passages);

  // Completes what a force-quit interrupted. A failure is retried at the next start.
  await Promise.allSettled([
    passages.purgeDeletedPassages().then(imageFiles.deleteOrphans),
    services.imagePicker.deleteTemporaryFiles(),
  ]);

  const dependencies = {
    services,
    passages,
    annotations: createAnnotationRepository(database),
    drafts: createDraftRepository(database),
    tokenCache: createTokenCache(database),
    imageFiles,
    loadDictionary: createDictionaryLoader(services),
    settingsStore,
    snackbarStore,
  };
  return {
    ...dependencies,
    libraryStore: await createLibraryStore(dependencies),
  };
}
