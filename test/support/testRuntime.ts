import type {Seed} from '../../dev/scenarios/types';
import {getAnnotation} from '../../src/screens/Reader/domain/wordState';
import {createReaderSession} from '../../src/screens/Reader/store/readerSession';
import {PASSAGE_DATABASE_FILE_NAME} from '../../src/storage/passageDatabase';
import {createRuntime} from '../../src/stores/runtime';
import {createTestDevice} from './testDevice';

beforeEach(() => {
  jest.useFakeTimers({advanceTimers: true});
});

afterEach(() => {
  jest.useRealTimers();
});

export async function startRuntime(seed: Seed = {}) {
  const device = await createTestDevice(seed);
  return {device, runtime: await createRuntime(device.services)};
}

/** Lets writes that have started finish, drops all timers, and starts again. */
export async function restartRuntime(device) {
  await jest.advanceTimersByTimeAsync(0);
  const now = Date.now();
  jest.clearAllTimers();
  // Clearing the timers also rewinds the fake clock.
  jest.setSystemTime(now);
  return createRuntime(device.services);
}

export function getSummaries(runtime) {
  return runtime.libraryStore.getState().summaries;
}

export function getTitles(runtime) {
  return getSummaries(runtime).map(summary => summary.title);
}

export function getSnackbars(runtime) {
  return runtime.snackbarStore.getState().snackbars;
}

export async function openReader(
  runtime,
  passageId = getSummaries(runtime)[0].id,
) {
  const session = createReaderSession(runtime, passageId);
  await session.openPassage();
  return session;
}

/** Lists what is displayed above each annotated word, as "word reading [definition]". */
export function describeAnnotations(runtime, session) {
  const {annotatedText, words, pronunciation, isAllRevealed} =
    session.store.getState();
  const options = {
    ...runtime.settingsStore.getState().settings,
    pronunciation,
    isAllRevealed,
  };
  return annotatedText.tokens.flatMap((token, tokenIndex) => {
    const annotation = getAnnotation(token, words[tokenIndex], options);
    return annotation
      ? `${token.surface} ${annotation.reading.text} ${annotation.definition ?? ''}`.trim()
      : [];
  });
}

export async function queryStoredRows(device, sql) {
  const database = await device.services.openDatabase(
    PASSAGE_DATABASE_FILE_NAME,
  );
  return database.queryRows(sql);
}
