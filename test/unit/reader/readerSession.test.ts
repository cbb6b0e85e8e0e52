import {removeDictionaryAsset} from '../../support/testDevice';
import {
  describeAnnotations,
  getSnackbars,
  getSummaries,
  openReader,
  restartRuntime,
  startRuntime,
} from '../../support/testRuntime';

async function openText(text = '我喜欢看书', settings = {}) {
  const {device, runtime} = await startRuntime({
    passages: [{title: 'Title', text}],
    settings,
  });
  return {device, runtime, session: await openReader(runtime)};
}

async function describeAfterRestart(device) {
  const runtime = await restartRuntime(device);
  return describeAnnotations(runtime, await openReader(runtime));
}

function tapWords(session, ...tokenIndexes) {
  return Promise.all(
    tokenIndexes.map(tokenIndex => session.advanceLayer(tokenIndex)),
  );
}

test('stores rapid taps in order', async () => {
  const {device, session} = await openText();

  await tapWords(session, 1, 1, 0, 1, 1, 1, 2, 2, 2, 2);

  expect(await describeAfterRestart(device)).toEqual(['我 wǒ', '喜欢 xǐ huan']);
});

describe('Reveal all', () => {
  test('raises hidden words and leaves definitions', async () => {
    const {device, session} = await openText();
    await tapWords(session, 1, 1, 1);

    await session.revealAll();

    expect(await describeAfterRestart(device)).toEqual([
      '我 wǒ',
      expect.stringMatching(/^喜欢 xǐ huan to like/),
      '看书 kàn shū',
    ]);
  });

  test('still lets one word be hidden', async () => {
    const {device, session} = await openText();
    await session.revealAll();

    await tapWords(session, 1, 1, 1);

    expect(await describeAfterRestart(device)).toEqual([
      '我 wǒ',
      '看书 kàn shū',
    ]);
  });

  test('reveals a hidden word when used again', async () => {
    const {runtime, session} = await openText();
    await session.revealAll();
    await tapWords(session, 1, 1, 1);

    await session.revealAll();

    expect(describeAnnotations(runtime, session)).toContain('喜欢 xǐ huan');
  });

  test('leaves stored annotations alone while the dictionary is unavailable', async () => {
    const {device, session} = await openText();
    await tapWords(session, 1);
    const assetSpy = removeDictionaryAsset(device);

    await (await openReader(await restartRuntime(device))).revealAll();

    assetSpy.mockRestore();
    expect(await describeAfterRestart(device)).toEqual(['喜欢 xǐ huan']);
  });
});

describe('Clear all', () => {
  test('removes every annotation', async () => {
    const {device, session} = await openText();
    await tapWords(session, 1, 1);
    await session.revealAll();

    await session.clearAll();

    expect(await describeAfterRestart(device)).toEqual([]);
  });

  test('is undone without losing a later tap', async () => {
    const {device, runtime, session} = await openText();
    await tapWords(session, 1);
    await session.clearAll();
    await tapWords(session, 0);

    getSnackbars(runtime)[0].onUndo();

    expect(await describeAfterRestart(device)).toEqual([
      '我 wǒ',
      '喜欢 xǐ huan',
    ]);
  });

  test('can no longer be undone once the passage is closed', async () => {
    const {runtime, session} = await openText();
    await tapWords(session, 1);
    await session.clearAll();

    await session.closePassage();

    expect(getSnackbars(runtime)).toEqual([]);
  });
});

test('a chosen reading persists for that occurrence only', async () => {
  const {device, session} = await openText('行，行');
  await session.revealAll();
  await session.toggleEntry(0);
  const {entries} = session.store.getState().words[0].lookup;

  await session.chooseEntry(
    0,
    entries.find(entry => entry.pinyin === 'hang2'),
  );

  expect(await describeAfterRestart(device)).toEqual(['行 háng', '行 xíng']);
});

test('the pronunciation persists with the passage', async () => {
  const {device, session} = await openText();
  await tapWords(session, 1);

  await session.togglePronunciation();

  expect(await describeAfterRestart(device)).toEqual(['喜欢 hei2 fun1']);
});

test('the hard-word setting reveals only rare words', async () => {
  const {runtime, session} = await openText('我们的饕餮', {
    hardWordLevel: 'rare',
  });

  expect(describeAnnotations(runtime, session)).toEqual(['饕餮 tāo tiè']);
});

test('closing the passage shows its progress in the Library', async () => {
  const {runtime, session} = await openText();
  session.setPosition({readingOffset: 3, progress: 0.6});

  await session.closePassage();

  expect(getSummaries(runtime)[0].progress).toBe(0.6);
});

describe('the token cache', () => {
  test('spares a second segmentation', async () => {
    const {runtime} = await openText();
    const annotateText = jest.spyOn(
      await runtime.loadDictionary(),
      'annotateText',
    );

    await openReader(runtime);

    expect(annotateText).not.toHaveBeenCalled();
  });

  test('returns the tokens that were stored', async () => {
    const {runtime, session} = await openText(
      '𠮷先生去银\u200b行倒垃圾，\r\nT恤 👨‍👩‍👧 ok',
    );

    const secondSession = await openReader(runtime);

    expect(secondSession.store.getState().annotatedText).toEqual(
      session.store.getState().annotatedText,
    );
  });

  test('is replaced by a dictionary update, with each annotation still on its word', async () => {
    const {device, session} = await openText();
    await tapWords(session, 2);
    const runtime = await restartRuntime(device);
    const dictionary = await runtime.loadDictionary();
    const annotatedText = await dictionary.annotateText(
      '我喜欢看书',
      'mandarin',
    );
    const [firstToken, , lastToken] = annotatedText.tokens;
    const tokens = [{...firstToken, surface: '我喜欢', end: 3}, lastToken];
    const updatedDictionary = {
      ...dictionary,
      version: 'next',
      annotateText: async () => ({...annotatedText, tokens}),
    };

    const updatedSession = await openReader({
      ...runtime,
      loadDictionary: async () => updatedDictionary,
    });

    expect(updatedSession.store.getState().words).toEqual({1: {layer: 1}});
  });
});
