import {createPictureContent} from '../../../dev/device/pictureContent';
import {importContent} from '../../../src/stores/importContent';
import {createRuntime} from '../../../src/stores/runtime';
import {
  closeDatabases,
  createTestDevice,
  listFileNames,
} from '../../support/testDevice';
import {
  getSummaries,
  openReader,
  queryStoredRows,
  restartRuntime,
} from '../../support/testRuntime';

const FILE_OPERATION_NAMES = [
  'createDirectory',
  'listFiles',
  'getByteCount',
  'writeBase64',
  'renameFile',
  'deleteFile',
  'copyAsset',
];

/** Wraps each transaction and file operation so that it rejects when `shouldFail` says so. */
function injectFailures(services, shouldFail) {
  let operationIndex = 0;
  const wrapOperation =
    operation =>
    async (...args) => {
      if (shouldFail(operationIndex++)) {
        throw new Error('Injected failure');
      }
      return operation(...args);
    };
  const fileOperations = FILE_OPERATION_NAMES.map(name => [
    name,
    wrapOperation(services.fileStore[name]),
  ]);
  return {
    ...services,
    fileStore: {...services.fileStore, ...Object.fromEntries(fileOperations)},
    async openDatabase(fileName) {
      const database = await services.openDatabase(fileName);
      return {
        ...database,
        executeTransaction: wrapOperation(database.executeTransaction),
      };
    },
  };
}

/** Uses every kind of write from a first start, recording each text that the app confirmed. */
async function runWorkflow(services, savedTexts) {
  const runtime = await createRuntime(services);
  const library = runtime.libraryStore.getState();
  for (const [title, text] of [
    ['Kept', '我喜欢看书'],
    ['Deleted', '他们去学校'],
  ]) {
    const {image} = await importContent(
      runtime,
      createPictureContent('twoLines'),
    );
    await library.createPassage({
      title,
      text,
      source: 'photo',
      imageFileName: image?.fileName,
    });
    savedTexts[title] = text;
  }
  const [deletedSummary, keptSummary] = getSummaries(runtime);

  const session = await openReader(runtime, keptSummary.id);
  await session.advanceLayer(0);
  await session.revealAll();
  await session.togglePronunciation();
  await library.editPassage(keptSummary.id, 'Kept', '老师喝咖啡');
  savedTexts.Kept = '老师喝咖啡';

  await library.deletePassage(deletedSummary);
  if (getSummaries(runtime).length === 1) {
    delete savedTexts.Deleted;
  }
  await library.setQuery('老师');
  await jest.advanceTimersByTimeAsync(5000);
}

async function countWorkflowOperations() {
  const shouldFail = jest.fn(() => false);
  await runWorkflow(
    injectFailures((await createTestDevice()).services, shouldFail),
    {},
  );
  return shouldFail.mock.calls.length;
}

async function inspectAfterRestart(device) {
  const runtime = await restartRuntime(device);
  const {version} = await runtime.loadDictionary();
  const texts = {};
  for (const {id, title} of getSummaries(runtime)) {
    const {tokens} = (await openReader(runtime, id)).store.getState()
      .annotatedText;
    texts[title] = tokens
      .filter(token => token.isWord)
      .map(token => token.surface)
      .join('');
  }
  const fileNames = listFileNames(device, '');
  const requiredNames = [
    'passages.sqlite',
    `dictionary-${version}.sqlite`,
    ...getSummaries(runtime).flatMap(summary => summary.imageFileName ?? []),
  ];
  return {
    texts,
    orphanRows: await queryStoredRows(device, 'PRAGMA foreign_key_check'),
    orphanFiles: fileNames.filter(
      fileName => !requiredNames.includes(fileName),
    ),
    missingFiles: requiredNames.filter(
      fileName => !fileNames.includes(fileName),
    ),
  };
}

test.each([
  [
    'one operation fails',
    (operationIndex, failureIndex) => operationIndex === failureIndex,
  ],
  [
    'every operation from some point on fails',
    (operationIndex, failureIndex) => operationIndex >= failureIndex,
  ],
])(
  'saved passages are whole and nothing is orphaned when %s',
  async (_description, shouldFail) => {
    const operationCount = await countWorkflowOperations();
    expect(operationCount).toBeGreaterThan(20);

    for (let failureIndex = 0; failureIndex < operationCount; failureIndex++) {
      const device = await createTestDevice();
      const savedTexts = {};
      const services = injectFailures(device.services, operationIndex =>
        shouldFail(operationIndex, failureIndex),
      );
      await runWorkflow(services, savedTexts).catch(error =>
        expect(error.message).toBe('Injected failure'),
      );

      expect({failureIndex, ...(await inspectAfterRestart(device))}).toEqual({
        failureIndex,
        texts: savedTexts,
        orphanRows: [],
        orphanFiles: [],
        missingFiles: [],
      });
      closeDatabases();
    }
  },
);
