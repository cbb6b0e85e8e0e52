import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  forceQuitAndRelaunch,
  launchAndPaste,
  launchApp,
  pressButtons,
  queryButton,
} from '../support/testApp';

async function typePassage(text) {
  const device = await launchApp();
  await pressButtons('Type');
  await enterText('Chinese text', text);
  return device;
}

test('the title defaults to the first 12 characters', async () => {
  await typePassage('我喜欢看书，每个周末都去图书馆。');

  await pressButtons('Save');

  expect(
    screen.getByRole('heading', {name: '我喜欢看书，每个周末都去'}),
  ).toBeVisible();
});

test('a double tap on Save creates one passage', async () => {
  await typePassage('你好吗？');
  const saveButton = queryButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  await pressButtons('Back');

  expect(screen.getAllByRole('button', {name: '你好吗？'})).toHaveLength(1);
});

test('whitespace cannot be saved', async () => {
  await typePassage(' \n ');

  await pressButtons('Save');

  expect(
    screen.getByRole('alert', {name: 'Type or paste some Chinese text first'}),
  ).toBeVisible();
});

test('the field keeps an IME composition exactly as typed', async () => {
  await typePassage('我 xi huan ');

  expect(screen.getByLabelText('Chinese text')).toHaveProp(
    'value',
    '我 xi huan ',
  );
});

test('text over the limit gets a notice before it is saved', async () => {
  await typePassage('书'.repeat(20_001));

  expect(
    screen.getByText('Only the first 20,000 characters will be saved'),
  ).toBeVisible();
});

test('a failed save is reported and can be repeated', async () => {
  const device = await typePassage('我喜欢看书');
  device.isDiskFull = true;
  await pressButtons('Save');
  expect(screen.getByRole('alert', {name: /Couldn’t save/})).toBeVisible();

  device.isDiskFull = false;
  await pressButtons('Save');

  expect(queryButton('喜欢')).toBeVisible();
});

test('Keep editing returns to the typed text', async () => {
  await typePassage('草稿');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('Chinese text')).toHaveDisplayValue('草稿');
});

test('Discard leaves without saving', async () => {
  await typePassage('草稿');

  await pressButtons('Back', 'Discard');

  expect(screen.getByText('Paste or scan Chinese text to start')).toBeVisible();
});

test('an unchanged passage is left without a question', async () => {
  await launchAndPaste('我喜欢看书');

  await pressButtons('Edit text', 'Back');

  expect(queryButton('喜欢')).toBeVisible();
});

test('a new title shows in the Reader', async () => {
  await launchAndPaste('我喜欢看书');
  await pressButtons('Edit text');

  await enterText('Title (optional)', '爱好');
  await pressButtons('Save');

  expect(screen.getByRole('heading', {name: '爱好'})).toBeVisible();
});

describe('after a force-quit', () => {
  test.each([
    ['unsaved text is restored', [], '草稿'],
    ['saved text is not restored', ['Save'], ''],
    ['discarded text is not restored', ['Back', 'Discard'], ''],
  ])('%s', async (_description, buttonNames, expected) => {
    const device = await typePassage('草稿');
    await advanceTime(500);
    await pressButtons(...buttonNames);

    await forceQuitAndRelaunch(device);
    await pressButtons('Type');

    expect(screen.getByLabelText('Chinese text')).toHaveDisplayValue(expected);
  });
});
