import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  launchAndPaste,
  longPressButton,
  pressButtons,
  queryButton,
  runAccessibilityAction,
} from '../support/testApp';

async function openEntry(text, word, seed) {
  const device = await launchAndPaste(text, seed);
  await longPressButton(word);
  return device;
}

function queryEntry() {
  return screen.queryByTestId('full-entry');
}

test('lists the reading in use first, with both pronunciations', async () => {
  await openEntry('太晚了，我得走了。', '得');

  expect(queryEntry()).toHaveTextContent(/^得děidak1Used here/);
});

test('offers the other readings', async () => {
  await openEntry('太晚了，我得走了。', '得');

  const labels = screen
    .getAllByRole('button', {name: /^Use here/})
    .map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(
    expect.arrayContaining(['Use here: dé', 'Use here: de']),
  );
});

test('Use here changes the reading above the word', async () => {
  await openEntry('太晚了，我得走了。', '得');

  await pressButtons('Use here: dé');

  expect(queryButton('dé')).toBeVisible();
});

test('shows the source of the Chinese definition, then English and measure words', async () => {
  await openEntry('我去图书馆', '图书馆');

  expect(queryEntry()).toHaveTextContent(
    /。Headnote.*libraryMeasure words: 家 jiā/,
  );
});

test('lists the shorter words and characters with their readings and meanings', async () => {
  await openEntry('我去图书馆', '图书馆');

  expect(queryEntry()).toHaveTextContent(
    /Inside this word图书tú shūbooks.*书shūbook.*馆guǎn/,
  );
});

test('can show the pronunciation of a Chinese definition', async () => {
  await openEntry('太晚了，我得走了。', '得');

  fireEvent.press(
    screen.getAllByRole('button', {name: 'Show pinyin for this definition'})[0],
  );

  expect(await screen.findByLabelText('必须 bì xū')).toBeVisible();
});

test('Copy copies the word without its invisible characters', async () => {
  const device = await openEntry('去银\u200b行', '银行');

  await pressButtons('Copy 银行');

  expect(device.clipboardContent.text).toBe('银行');
});

test('Speak uses the selected pronunciation', async () => {
  const device = await openEntry('我喜歡看書', '喜歡', {
    settings: {defaultPronunciation: 'cantonese'},
  });

  await pressButtons('Speak 喜歡');

  expect(device.onSystemRequest).toHaveBeenCalledWith(
    'Speak in cantonese: 喜歡',
  );
});

test('Speak is absent without an offline voice', async () => {
  await openEntry('我喜欢看书', '喜欢', {
    configureDevice(device) {
      device.voices = ['cantonese'];
    },
  });

  expect(queryEntry()).toBeVisible();
  expect(queryButton('Speak 喜欢')).toBeNull();
});

test('a tap on the word collapses the entry without advancing the layer', async () => {
  await openEntry('我喜欢看书', '喜欢');

  await pressButtons('喜欢');

  expect(queryEntry()).toBeNull();
  expect(queryButton('xǐ huan')).toBeNull();
});

test('a tap on the entry collapses it', async () => {
  await openEntry('我喜欢看书', '喜欢');

  fireEvent.press(queryEntry());
  await advanceTime();

  expect(queryEntry()).toBeNull();
});

test('opens from a screen-reader action', async () => {
  await launchAndPaste('我喜欢看书');

  await runAccessibilityAction('喜欢', 'longpress');

  expect(queryEntry()).toBeVisible();
});

test('stays open when the pronunciation is switched', async () => {
  await openEntry('我喜欢看书', '喜欢');

  await pressButtons('Mandarin');

  expect(queryEntry()).toHaveTextContent(/^喜欢hei2 fun1/);
});
