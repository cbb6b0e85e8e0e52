import {fireEvent, screen} from '@testing-library/react-native';
import {createPictureContent} from '../../dev/device/pictureContent';
import {POEM, STORY} from '../../dev/scenarios/samplePassages';
import {
  advanceTime,
  enterText,
  forceQuitAndRelaunch,
  launchAndPaste,
  launchApp,
  pressButtons,
  pressControl,
  queryButton,
  runAccessibilityAction,
} from '../support/testApp';
import {listFileNames} from '../support/testDevice';

const EMPTY_MESSAGE = 'Paste or scan Chinese text to start';
const READINGS = ['wǒ', 'xǐ huan', 'kàn shū'];

function filterVisibleButtons(names) {
  return names.filter(name => queryButton(name));
}

/** Returns the definition above `word`, or else its reading, or else null. */
async function tapAndReadAnnotation(word, reading) {
  await pressButtons(word);
  const annotation =
    queryButton(new RegExp(`^${word}: `)) ?? queryButton(reading);
  return annotation?.props.accessibilityLabel.replace(`${word}: `, '') ?? null;
}

test('1. Empty start: shows the empty message and four buttons', async () => {
  await launchApp();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Settings', 'Paste', 'Type', 'Camera', 'Photo']);
});

test('2. Paste and read: each word is tappable', async () => {
  await launchAndPaste('我喜欢看书');

  expect(filterVisibleButtons(['我', '喜欢', '看书'])).toEqual([
    '我',
    '喜欢',
    '看书',
  ]);
});

test('3. Layer cycle: pinyin, Chinese definition, English, hidden', async () => {
  await launchAndPaste('我喜欢看书');

  expect(await tapAndReadAnnotation('喜欢', 'xǐ huan')).toBe('xǐ huan');
  expect(await tapAndReadAnnotation('喜欢', 'xǐ huan')).toMatch(/^[^a-z]+。$/);
  expect(await tapAndReadAnnotation('喜欢', 'xǐ huan')).toBe(
    'to like; to be fond of',
  );
  expect(await tapAndReadAnnotation('喜欢', 'xǐ huan')).toBeNull();
});

test('4. Missing layer skipped: English follows pinyin', async () => {
  await launchAndPaste('什么是区块链');

  expect(await tapAndReadAnnotation('区块链', 'qū kuài liàn')).toBe(
    'qū kuài liàn',
  );
  expect(await tapAndReadAnnotation('区块链', 'qū kuài liàn')).toMatch(
    /blockchain/,
  );
});

test('5. Traditional kept: pinyin appears over the original characters', async () => {
  await launchAndPaste('我喜歡看書');

  await pressButtons('喜歡');

  expect(queryButton('xǐ huan')).toBeVisible();
  expect(screen.getByText('歡')).toBeVisible();
  expect(screen.getByText('書')).toBeVisible();
});

test('6. Cantonese: the word shows jyutping', async () => {
  await launchAndPaste('我喜歡看書');

  await pressButtons('Mandarin', '喜歡');

  expect(queryButton('hei2 fun1')).toBeVisible();
});

test('7. Screenshot: the passage holds only the two selected lines', async () => {
  const device = await launchApp();
  device.clipboardContent = createPictureContent('chat');

  await pressButtons('Paste');
  await pressControl('checkbox', '不见不散');
  await pressControl('checkbox', '周末你有空吗？');
  await pressButtons('Read selected');

  expect(queryButton('View source picture')).toBeVisible();
  await pressButtons('Edit text');
  expect(screen.getByLabelText('Chinese text')).toHaveDisplayValue(
    '周末你有空吗？\n不见不散',
  );
});

test('8. Camera denied: explains and offers Open settings', async () => {
  const device = await launchApp();
  device.pickerResult = {type: 'denied'};

  await pressButtons('Camera', 'Open settings');

  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(device.onSystemRequest).toHaveBeenCalledWith('Open settings');
});

test('9. Non-Chinese rejected: shows the message and stores nothing', async () => {
  const device = await launchApp();
  await pressButtons('Type');
  await enterText('Chinese text', 'hello');

  await pressButtons('Save');

  expect(screen.getByText('No Chinese characters found')).toBeVisible();
  await forceQuitAndRelaunch(device);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('10. Persistence: three annotations survive a force-quit', async () => {
  const device = await launchAndPaste('我喜欢看书');
  await pressButtons('我', '喜欢', '看书');

  await forceQuitAndRelaunch(device);
  await pressButtons('我喜欢看书');

  expect(filterVisibleButtons(READINGS)).toEqual(READINGS);
});

describe('11. Delete and undo', () => {
  const PHOTO_PASSAGE = {
    title: '照片',
    text: '我喜欢看书',
    source: 'photo',
    picture: 'twoLines',
    layers: {喜欢: 1},
  };

  /** The browser tests perform the swipe itself. */
  function deletePassage(title) {
    return runAccessibilityAction(title, 'delete');
  }

  test('Undo restores the passage, its tap states and its picture', async () => {
    await launchApp({passages: [PHOTO_PASSAGE]});
    await deletePassage('照片');
    await advanceTime(4500);

    await pressButtons('Undo');
    await advanceTime(6000);

    await pressButtons('照片');
    expect(queryButton('xǐ huan')).toBeVisible();
    await pressButtons('View source picture');
    expect(
      screen.getByLabelText('The picture this passage came from'),
    ).toBeVisible();
  });

  test('without Undo the image file is gone after 5 s', async () => {
    const device = await launchApp({passages: [PHOTO_PASSAGE]});

    await deletePassage('照片');
    await advanceTime(5000);

    expect(listFileNames(device, 'image')).toEqual([]);
  });

  test('each of several quick deletes can be undone', async () => {
    await launchApp({passages: [PHOTO_PASSAGE, POEM, STORY]});
    const titles = ['照片', POEM.title, STORY.title];
    for (const title of titles) {
      await deletePassage(title);
    }

    fireEvent.press(screen.getByHintText('Deleted “照片”'));
    fireEvent.press(screen.getByHintText(`Deleted “${STORY.title}”`));
    await advanceTime(6000);

    expect(filterVisibleButtons(titles)).toEqual(['照片', STORY.title]);
  });

  test('a force-quit before the timeout completes the delete', async () => {
    const device = await launchApp({passages: [PHOTO_PASSAGE]});
    await deletePassage('照片');

    await forceQuitAndRelaunch(device);

    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(listFileNames(device, 'image')).toEqual([]);
  });
});

test('12. Edit resets: changing one character clears all tap states', async () => {
  await launchAndPaste('我喜欢看书');
  await pressButtons('喜欢', '看书', 'Edit text');

  await enterText('Chinese text', '你喜欢看书');
  await pressButtons('Save');

  expect(filterVisibleButtons(['你', ...READINGS])).toEqual(['你']);
});
