import {DEFAULT_SETTINGS, loadSettings} from '../../../src/storage/settings';

function loadStoredValue(storedValue) {
  return loadSettings({getItem: async () => storedValue});
}

test.each([null, '', '{"fontSize":', 'null', '42', '[]'])(
  'uses the defaults for the stored value %j',
  async storedValue => {
    expect(await loadStoredValue(storedValue)).toEqual(DEFAULT_SETTINGS);
  },
);

test.each([
  ['fontSize', 400],
  ['fontSize', '24'],
  ['showEnglish', 'no'],
  ['pageColour', 'purple'],
  ['defaultPronunciation', null],
])('an invalid %s of %j falls back alone', async (key, value) => {
  const settings = await loadStoredValue(
    JSON.stringify({toneStyle: 'numbers', [key]: value}),
  );

  expect(settings).toEqual({...DEFAULT_SETTINGS, toneStyle: 'numbers'});
});
