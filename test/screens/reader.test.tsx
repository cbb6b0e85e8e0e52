import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {SAMPLE_TEXTS} from '../../dev/sampleTexts';
import * as annotationLayout from '../../src/screens/Reader/domain/annotationLayout';
import {
  advanceTime,
  launchAndPaste,
  pressButtons,
  pressControl,
  queryButton,
} from '../support/testApp';
import {removeDictionaryAsset} from '../support/testDevice';

test('Latin text, numbers and punctuation are not tappable', async () => {
  await launchAndPaste('我买了 iPhone，3 台');

  for (const text of ['iPhone', '，', '3']) {
    expect(screen.getByText(text)).toBeVisible();
    expect(queryButton(text)).toBeNull();
  }
});

test('a tap re-renders only its own line', async () => {
  await launchAndPaste(SAMPLE_TEXTS.simplified);
  const computeLayout = jest.spyOn(annotationLayout, 'computeAnnotationLayout');

  await pressButtons('喜欢', '喜欢');

  expect(new Set(computeLayout.mock.calls.map(([line]) => line.start))).toEqual(
    new Set([0]),
  );
});

test('a tap on a pronunciation counts as a tap on its word', async () => {
  await launchAndPaste('我喜欢看书');

  await pressButtons('喜欢', 'xǐ huan');

  expect(queryButton(/^喜欢: /)).toBeVisible();
});

test('a tap on a definition counts as a tap on its word', async () => {
  await launchAndPaste('我喜欢看书');

  await pressButtons('喜欢', '喜欢', /^喜欢: /);

  expect(screen.getByText('to like; to be fond of')).toBeVisible();
});

test('the pronunciation stays under a definition', async () => {
  await launchAndPaste('我喜欢看书');

  await pressButtons('喜欢', '喜欢');

  expect(queryButton('xǐ huan')).toBeVisible();
});

test('a revealed annotation is announced', async () => {
  await launchAndPaste('我喜欢看书');

  await pressButtons('喜欢');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'xǐ huan',
  );
});

test('the text follows a system text size of 200%', async () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 2}});

  await launchAndPaste('我喜欢看书');

  expect(screen.getByText('喜')).toHaveStyle({fontSize: 48});
});

test('a failed write is reported and the annotation stays', async () => {
  const device = await launchAndPaste('我喜欢看书');
  device.isDiskFull = true;

  await pressButtons('喜欢');

  expect(screen.getByRole('alert', {name: /Couldn’t save/})).toBeVisible();
  expect(queryButton('xǐ huan')).toBeVisible();
});

describe('the toolbar', () => {
  test('Reveal all pinyin annotates an untapped word', async () => {
    await launchAndPaste('我喜欢看书');

    await pressButtons('Reveal all pinyin');

    expect(queryButton('kàn shū')).toBeVisible();
  });

  test('Clear all hides the annotations', async () => {
    await launchAndPaste('我喜欢看书');

    await pressButtons('喜欢', 'Clear all');

    expect(queryButton('xǐ huan')).toBeNull();
  });

  test('the size slider resizes the text', async () => {
    await launchAndPaste('我喜欢看书');
    await pressButtons('Display');

    fireEvent(screen.getByLabelText('Text size'), 'change', {
      nativeEvent: {value: 40},
    });
    await advanceTime();

    expect(screen.getByText('喜')).toHaveStyle({fontSize: 40});
  });

  test('a hard-word level reveals rare words', async () => {
    await launchAndPaste('我们的饕餮');
    await pressButtons('Display');

    await pressControl('radio', 'Rare');

    expect(queryButton('tāo tiè')).toBeVisible();
  });
});

describe('Copy or share', () => {
  test('copies the passage with its pinyin', async () => {
    const device = await launchAndPaste('我喜欢看书。OK');

    await pressButtons('Copy or share', 'Copy');

    expect(device.clipboardContent.text).toBe(
      '我(wǒ)喜欢(xǐ huan)看书(kàn shū)。OK',
    );
  });

  test('shares the passage in the selected pronunciation', async () => {
    const device = await launchAndPaste('我喜歡');

    await pressButtons('Mandarin', 'Copy or share', 'Share');

    expect(device.onSystemRequest).toHaveBeenCalledWith(
      'Share: 我(ngo5)喜歡(hei2 fun1)',
    );
  });
});

describe('when the dictionary cannot be opened', () => {
  test('the passage is plain text under a banner', async () => {
    await launchAndPaste('我喜欢看书', {
      configureDevice: removeDictionaryAsset,
    });

    expect(
      screen.getByRole('alert', {name: /dictionary couldn’t be opened/}),
    ).toBeVisible();
    expect(screen.getByTestId('reader-line')).toHaveTextContent('我喜欢看书');
    expect(queryButton('喜欢')).toBeNull();
  });

  test('Try again makes the words tappable once it can', async () => {
    const device = await launchAndPaste('我喜欢看书', {
      configureDevice: removeDictionaryAsset,
    });
    device.services.fileStore.readAssetText.mockRestore();

    await pressButtons('Try again');

    expect(queryButton('喜欢')).toBeVisible();
  });
});
