import {removeDictionaryAsset} from '../../support/testDevice';
import {getSummaries, getTitles, startRuntime} from '../../support/testRuntime';

const PASSAGES = [
  {title: 'Simplified', text: '她的头发很长。'},
  {title: 'Traditional', text: '我想吃牛肉麵。'},
  {title: 'Discount', text: '全场50%，user_name。'},
  {title: 'Wrapped', text: `${'很'.repeat(60)}远的银\n行`},
];

async function searchTitles(runtime, query) {
  await runtime.libraryStore.getState().setQuery(query);
  return getTitles(runtime);
}

test.each([
  ['a traditional query in simplified text', '頭髮', ['Simplified']],
  ['a simplified query in traditional text', '牛肉面', ['Traditional']],
  ['a title in any case', 'discOUNT', ['Discount']],
  ['% literally', '%', ['Discount']],
  ['_ literally', '_', ['Discount']],
  ['a word across a line break, beyond the excerpt', '银行', ['Wrapped']],
  ['nothing across the title and the text', 'fied她', []],
  [
    'everything for a blank query',
    '  ',
    ['Simplified', 'Traditional', 'Discount', 'Wrapped'],
  ],
])('matches %s', async (_description, query, expected) => {
  const {runtime} = await startRuntime({passages: PASSAGES});

  expect(await searchTitles(runtime, query)).toEqual(expected);
});

test('matches the new title after a rename', async () => {
  const {runtime} = await startRuntime({passages: PASSAGES});
  await searchTitles(runtime, '头发');

  await runtime.libraryStore
    .getState()
    .renamePassage(getSummaries(runtime)[0].id, '理发');

  expect(await searchTitles(runtime, '理髮')).toEqual(['理发']);
});

test('still matches the same script without the dictionary', async () => {
  const {runtime} = await startRuntime({
    passages: PASSAGES,
    configureDevice: removeDictionaryAsset,
  });

  expect(await searchTitles(runtime, '头发')).toEqual(['Simplified']);
});

test('a slow search does not replace the results of a later one', async () => {
  const {runtime} = await startRuntime({passages: PASSAGES});

  await Promise.all([searchTitles(runtime, '头发'), searchTitles(runtime, '')]);

  expect(getTitles(runtime)).toHaveLength(4);
});
