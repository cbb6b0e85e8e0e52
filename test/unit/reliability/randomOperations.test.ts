import fc from 'fast-check';
import {createMemoryPassageRepository} from '../../support/memoryPassageRepository';
import {closeDatabases} from '../../support/testDevice';
import {
  getSnackbars,
  getSummaries,
  openReader,
  queryStoredRows,
  restartRuntime,
  startRuntime,
} from '../../support/testRuntime';

/** Each text has three words, and each word has all three layers. */
const TEXTS = ['我喜欢看书', '他们去学校', '老师喝咖啡'];
const LAYER_COUNT = 4;

/** Each operation acts on the app and on the model. `target` is one passage in both. */
const OPERATIONS = {
  async create(app, model, {title, text}) {
    await app.runtime.libraryStore
      .getState()
      .createPassage({title, text, source: 'typed'});
    model.layers[await model.passages.createPassage({title, text})] = [0, 0, 0];
  },
  async tap(app, model, {tokenIndex}, target) {
    await (
      await openReader(app.runtime, target.summary.id)
    ).advanceLayer(tokenIndex);
    const layers = model.layers[target.modelId];
    layers[tokenIndex] = (layers[tokenIndex] + 1) % LAYER_COUNT;
  },
  async edit(app, model, {title, text}, target) {
    await app.runtime.libraryStore
      .getState()
      .editPassage(target.summary.id, title, text);
    if ((await model.passages.getPassage(target.modelId)).text !== text) {
      model.layers[target.modelId] = [0, 0, 0];
    }
    await model.passages.editPassage(target.modelId, title, text);
  },
  async rename(app, model, {title}, target) {
    await app.runtime.libraryStore
      .getState()
      .renamePassage(target.summary.id, title);
    await model.passages.renamePassage(target.modelId, title);
  },
  async delete(app, model, _parameters, target) {
    await app.runtime.libraryStore.getState().deletePassage(target.summary);
    await model.passages.setDeleted(target.modelId, true);
    model.undoableIds.push(target.modelId);
  },
  async undo(app, model) {
    getSnackbars(app.runtime).at(-1)?.onUndo();
    await jest.advanceTimersByTimeAsync(0);
    await model.passages.setDeleted(model.undoableIds.pop(), false);
  },
  async wait(_app, model) {
    await jest.advanceTimersByTimeAsync(5000);
    model.undoableIds = [];
  },
  async restart(app, model) {
    // Reusing the open dictionary keeps the test quick.
    app.runtime = {
      ...(await restartRuntime(app.device)),
      loadDictionary: app.runtime.loadDictionary,
    };
    model.undoableIds = [];
  },
};
const TARGETED_NAMES = ['tap', 'edit', 'rename', 'delete'];

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'create',
    'tap',
    'tap',
    'undo',
  ),
  targetIndex: fc.nat(5),
  tokenIndex: fc.nat(2),
  title: fc.constantFrom('甲', '乙', '丙'),
  text: fc.constantFrom(...TEXTS),
});

async function applyOperation(app, model, {name, targetIndex, ...parameters}) {
  const modelRows = await model.passages.listSummaries('', Infinity);
  if (modelRows.length === 0 && TARGETED_NAMES.includes(name)) {
    return;
  }
  const rowIndex = targetIndex % modelRows.length;
  await OPERATIONS[name](app, model, parameters, {
    summary: getSummaries(app.runtime)[rowIndex],
    modelId: modelRows[rowIndex]?.id,
  });
}

function describeApp({runtime}) {
  return Promise.all(
    getSummaries(runtime).map(async ({id, title}) => {
      const {passage, words} = (await openReader(runtime, id)).store.getState();
      return {
        title,
        text: passage.text,
        layers: [0, 1, 2].map(tokenIndex => words[tokenIndex]?.layer ?? 0),
      };
    }),
  );
}

async function describeModel({passages, layers}) {
  const rows = await passages.listSummaries('', Infinity);
  return rows.map(({id, title, text}) => ({title, text, layers: layers[id]}));
}

test('any sequence of operations leaves what the model predicts', async () => {
  await fc.assert(
    fc
      .asyncProperty(
        fc.array(operationArbitrary, {maxLength: 40, size: 'max'}),
        async operations => {
          const app = await startRuntime();
          const model = {
            passages: createMemoryPassageRepository(),
            layers: {},
            undoableIds: [],
          };

          for (const operation of [...operations, {name: 'restart'}]) {
            await applyOperation(app, model, operation);
          }

          const expected = await describeModel(model);
          expect(await describeApp(app)).toEqual(expected);
          expect(
            await queryStoredRows(app.device, 'SELECT 1 FROM passage_text'),
          ).toHaveLength(expected.length);
        },
      )
      .afterEach(closeDatabases),
    {seed: 4, numRuns: 40},
  );
});
