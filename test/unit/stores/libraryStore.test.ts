import {
  createLargeLibrary,
  MENU,
  POEM,
  STORY,
} from '../../../dev/scenarios/samplePassages';
import {listFileNames} from '../../support/testDevice';
import {
  getSnackbars,
  getSummaries,
  getTitles,
  openReader,
  queryStoredRows,
  restartRuntime,
  startRuntime,
} from '../../support/testRuntime';

const ANNOTATED_MENU = {...MENU, layers: {牛肉: 1}};

async function countStoredRows(device) {
  const tables = await queryStoredRows(
    device,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = await queryStoredRows(
    device,
    tables.map(({name}) => `SELECT 1 FROM ${name}`).join(' UNION ALL '),
  );
  return rows.length;
}

function deleteFirstPassage(runtime) {
  return runtime.libraryStore
    .getState()
    .deletePassage(getSummaries(runtime)[0]);
}

describe('a new passage', () => {
  async function createPassage(settings) {
    const {runtime} = await startRuntime({settings});
    const passageId = await runtime.libraryStore
      .getState()
      .createPassage({text: "你好'); DROP TABLE passage; --", source: 'typed'});
    return runtime.passages.getPassage(passageId);
  }

  test('has a version 4 UUID', async () => {
    expect((await createPassage()).id).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/,
    );
  });

  test('keeps SQL in its text as text', async () => {
    expect((await createPassage()).text).toBe("你好'); DROP TABLE passage; --");
  });

  test('takes the default pronunciation', async () => {
    expect(
      (await createPassage({defaultPronunciation: 'cantonese'})).pronunciation,
    ).toBe('cantonese');
  });
});

test('loads a large library one page at a time', async () => {
  const {runtime} = await startRuntime({passages: createLargeLibrary(100)});

  await runtime.libraryStore.getState().loadNextPage();

  expect(getSummaries(runtime)).toHaveLength(80);
});

test('changing only the title keeps the tap states', async () => {
  const {runtime} = await startRuntime({
    passages: [{...STORY, layers: {喜欢: 2}}],
  });
  const [{id}] = getSummaries(runtime);

  await runtime.libraryStore.getState().editPassage(id, '新标题', STORY.text);

  expect((await runtime.annotations.getLayers(id)).tapStates).toEqual([
    {start: 1, layer: 2},
  ]);
});

test('each of several quick deletes has its own 5 s', async () => {
  const {runtime} = await startRuntime({passages: [STORY, POEM]});
  await deleteFirstPassage(runtime);
  await jest.advanceTimersByTimeAsync(3000);
  await deleteFirstPassage(runtime);

  await jest.advanceTimersByTimeAsync(3000);

  expect(getSnackbars(runtime).map(({message}) => message)).toEqual([
    'Deleted “春晓”',
  ]);
});

test('a failed delete puts the row back', async () => {
  const {device, runtime} = await startRuntime({passages: [POEM]});
  device.isDiskFull = true;

  await deleteFirstPassage(runtime);

  expect(getTitles(runtime)).toEqual(['春晓']);
});

test('a failed undo is offered again', async () => {
  const {device, runtime} = await startRuntime({passages: [POEM]});
  await deleteFirstPassage(runtime);
  device.isDiskFull = true;

  getSnackbars(runtime)[0].onUndo();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSnackbars(runtime)).toMatchObject([
    {
      message: 'Couldn’t restore “春晓”. Try again.',
      onUndo: expect.any(Function),
    },
  ]);
});

describe.each([
  [
    'the undo timeout',
    async runtime => {
      await deleteFirstPassage(runtime);
      await jest.advanceTimersByTimeAsync(5000);
    },
  ],
  [
    'a force-quit before the undo timeout',
    async (runtime, device) => {
      await deleteFirstPassage(runtime);
      await restartRuntime(device);
    },
  ],
  [
    'Delete all passages',
    runtime => runtime.libraryStore.getState().deleteAllPassages(),
  ],
])('after %s', (_description, removePassage) => {
  let device;

  beforeEach(async () => {
    const started = await startRuntime({passages: [ANNOTATED_MENU]});
    device = started.device;
    await openReader(started.runtime);
    await started.runtime.libraryStore.getState().setQuery('牛肉');
    await removePassage(started.runtime, device);
  });

  test('no table has a row left', async () => {
    expect(await countStoredRows(device)).toBe(0);
  });

  test('the image is gone', () => {
    expect(listFileNames(device, 'image')).toEqual([]);
  });
});
