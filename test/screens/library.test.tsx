import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPictureContent} from '../../dev/device/pictureContent';
import {LIBRARY, MENU, POEM, STORY} from '../../dev/scenarios/samplePassages';
import {
  advanceTime,
  enterText,
  forceQuitAndRelaunch,
  launchAndPaste,
  launchApp,
  longPressButton,
  pressButtons,
  queryButton,
  runAccessibilityAction,
} from '../support/testApp';

describe('Paste', () => {
  test.each([
    [{type: 'empty'}, /Nothing to paste/],
    [{type: 'text', text: ' \n '}, /Nothing to paste/],
    [{type: 'text', text: 'hello'}, 'No Chinese characters found'],
    [{type: 'unreadable'}, /couldn’t be opened/],
  ])('explains why %j cannot be read', async (clipboardContent, message) => {
    const device = await launchApp();
    device.clipboardContent = clipboardContent;

    await pressButtons('Paste');

    expect(screen.getByRole('alert', {name: message})).toBeVisible();
  });

  test('creates one passage on a double tap', async () => {
    const device = await launchApp();
    device.clipboardContent = {type: 'text', text: '你好吗？'};
    const pasteButton = queryButton('Paste');

    fireEvent.press(pasteButton);
    fireEvent.press(pasteButton);
    await advanceTime();
    await forceQuitAndRelaunch(device);

    expect(screen.getAllByRole('button', {name: '你好吗？'})).toHaveLength(1);
  });

  test('shows a notice when the text is truncated', async () => {
    await launchAndPaste('书'.repeat(20_001));

    expect(
      screen.getByText(/only the first 20,000 characters were kept/),
    ).toBeVisible();
  });
});

describe('a row', () => {
  test('shows its title, excerpt, date and progress', async () => {
    await launchApp({passages: LIBRARY});

    expect(queryButton(STORY.title)).toHaveTextContent(
      /周末的图书馆我喜欢看书.*一整个下午\W*Today38%$/,
    );
  });

  test('tells a screen reader its source and date', async () => {
    await launchApp({passages: [{...POEM, ageInDays: 1}]});

    expect(screen.getByHintText(/^Typed, opened Yesterday/)).toBeVisible();
  });

  test('shows a thumbnail for a picture passage', async () => {
    await launchApp({passages: [MENU, POEM]});

    expect(screen.getByTestId('thumbnail')).toHaveProp('source', {
      uri: 'file:///data/image-menu.svg',
    });
  });

  test('can be deleted by a screen-reader action', async () => {
    await launchApp({passages: [POEM]});

    await runAccessibilityAction(POEM.title, 'delete');

    expect(queryButton(POEM.title)).toBeNull();
  });
});

describe('Rename', () => {
  async function renamePoem(title, configureDevice) {
    const device = await launchApp({passages: [POEM], configureDevice});
    await longPressButton(POEM.title);
    await enterText('Title', title);
    await pressButtons('Save');
    return device;
  }

  test('stores the new title', async () => {
    const device = await renamePoem('  唐诗 ');

    await forceQuitAndRelaunch(device);

    expect(queryButton('唐诗')).toBeVisible();
  });

  test.each([
    [' ', 'Enter a title'],
    ['长'.repeat(61), 'A title can have up to 60 characters'],
  ])('rejects the title %j', async (title, message) => {
    await renamePoem(title);

    expect(screen.getByRole('alert', {name: message})).toBeVisible();
  });

  test('keeps the typed title when the write fails', async () => {
    await renamePoem('唐诗', device => {
      device.isDiskFull = true;
    });

    expect(screen.getByRole('alert', {name: /Couldn’t save/})).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('唐诗');
  });

  test('opens from a screen-reader action', async () => {
    await launchApp({passages: [POEM]});

    await runAccessibilityAction(POEM.title, 'rename');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(POEM.title);
  });
});

describe('Search', () => {
  test('lists only the matching passages', async () => {
    await launchApp({passages: LIBRARY});

    await enterText('Search passages', '圖書館');

    expect(
      LIBRARY.map(({title}) => title).filter(title => queryButton(title)),
    ).toEqual([STORY.title]);
  });

  test('has a no-results state', async () => {
    await launchApp({passages: LIBRARY});

    await enterText('Search passages', '熊猫');

    expect(screen.getByText('No passages found')).toBeVisible();
  });

  test('lists everything again when cleared', async () => {
    await launchApp({passages: [POEM]});
    await enterText('Search passages', '熊猫');

    await pressButtons('Clear search');

    expect(queryButton(POEM.title)).toBeVisible();
  });
});

describe('content from another app', () => {
  async function receiveContent(device, content) {
    await act(() => device.shareContent(content));
    await advanceTime();
  }

  test('text opens in the Reader', async () => {
    await receiveContent(await launchApp(), {type: 'text', text: '我喜欢看书'});

    expect(queryButton('喜欢')).toBeVisible();
  });

  test('a picture opens in Picture Select', async () => {
    await receiveContent(await launchApp(), createPictureContent('twoLines'));

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('is validated like pasted text', async () => {
    await receiveContent(await launchApp(), {type: 'text', text: 'hello'});

    expect(
      screen.getByRole('alert', {name: 'No Chinese characters found'}),
    ).toBeVisible();
  });

  test('leaves an unsaved edit intact', async () => {
    const device = await launchApp();
    await pressButtons('Type');
    await enterText('Chinese text', '草稿');

    await receiveContent(device, {type: 'text', text: '我喜欢看书'});
    await pressButtons('Back');

    expect(screen.getByLabelText('Chinese text')).toHaveDisplayValue('草稿');
  });
});
