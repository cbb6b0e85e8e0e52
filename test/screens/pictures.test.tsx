import {screen} from '@testing-library/react-native';
import {createPictureContent} from '../../dev/device/pictureContent';
import {neverSettle} from '../../dev/scenarios/neverSettle';
import {MENU} from '../../dev/scenarios/samplePassages';
import {
  launchApp,
  pressButtons,
  pressControl,
  queryButton,
} from '../support/testApp';
import {listFileNames} from '../support/testDevice';

const LATIN_LINE = {
  text: 'OPEN',
  box: {x: 0, y: 0, w: 90, h: 30},
  confidence: 1,
};

async function takePicture(pictureName, recognise) {
  const device = await launchApp();
  device.pickerResult = createPictureContent(pictureName);
  if (recognise) {
    device.services.textRecognizer.recognise = recognise;
  }
  await pressButtons('Camera');
  return device;
}

describe('Picture Select', () => {
  test('shows a spinner while recognition runs', async () => {
    await takePicture('menu', neverSettle);

    expect(screen.getByLabelText('Looking for Chinese text…')).toBeBusy();
  });

  test('deletes the image when it is left during recognition', async () => {
    const device = await takePicture('menu', neverSettle);

    await pressButtons('Back');

    expect(listFileNames(device, 'image')).toEqual([]);
  });

  test.each([
    ['finds nothing', async () => []],
    ['finds only Latin text', async () => [LATIN_LINE]],
    ['fails', () => Promise.reject(new Error('Recognition failed'))],
  ])('offers Retake when recognition %s', async (_description, recognise) => {
    await takePicture('noText', recognise);

    expect(
      screen.getByText('No Chinese text found in this picture'),
    ).toBeVisible();
    expect(queryButton('Retake')).toBeVisible();
  });

  test('Retake replaces the picture and its file', async () => {
    const device = await takePicture('noText');
    device.pickerResult = createPictureContent('twoLines');

    await pressButtons('Retake');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(listFileNames(device, 'image')).toHaveLength(1);
  });

  test('a second tap deselects a line and disables Read selected', async () => {
    await takePicture('twoLines');

    await pressControl('checkbox', '今天天气很好');
    await pressControl('checkbox', '今天天气很好');

    expect(queryButton('Read selected')).toBeDisabled();
  });

  test('Select all previews every line in reading order', async () => {
    await takePicture('twoLines');

    await pressButtons('Select all');

    expect(screen.getByText('今天天气很好 · 我们去公园散步')).toBeVisible();
  });

  test('a line under 0.5 confidence is faded but selectable', async () => {
    await takePicture('menu');
    expect(screen.getAllByTestId('faded-line-box')).toHaveLength(1);

    await pressControl('checkbox', '本店谢绝自带酒水');

    expect(
      screen.getByHintText('This line may have been misread'),
    ).toBeChecked();
  });

  test('rejects a selection with no Chinese', async () => {
    await takePicture('chat');
    await pressControl('checkbox', '14:32');

    await pressButtons('Read selected');

    expect(
      screen.getByRole('alert', {name: 'No Chinese characters found'}),
    ).toBeVisible();
  });

  test('keeps the image of a saved passage', async () => {
    const device = await takePicture('twoLines');

    await pressButtons('Select all', 'Read selected');

    expect(listFileNames(device, 'image')).toHaveLength(1);
  });

  test('keeps the selection when the save fails', async () => {
    const device = await takePicture('twoLines');
    device.isDiskFull = true;

    await pressButtons('Select all', 'Read selected');

    expect(screen.getByRole('alert', {name: /Couldn’t save/})).toBeVisible();
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
  });
});

describe('the picker', () => {
  test('can be opened again after a silent cancel', async () => {
    const device = await launchApp();
    device.pickerResult = {type: 'cancelled'};
    await pressButtons('Camera');
    expect(screen.queryByRole('alert')).toBeNull();

    device.pickerResult = createPictureContent('twoLines');
    await pressButtons('Camera');

    expect(queryButton('Select all')).toBeVisible();
  });

  test.each([
    ['Photo', 'denied', 'Photo access is off'],
    ['Camera', 'noCamera', 'No camera available'],
  ])('%s explains the result %s', async (buttonName, type, title) => {
    const device = await launchApp();
    device.pickerResult = {type};

    await pressButtons(buttonName);

    expect(screen.getByRole('heading', {name: title})).toBeVisible();
  });
});

test('the source picture screen reports a missing file', async () => {
  await launchApp({
    passages: [MENU],
    configureDevice: device => device.files.delete('image-menu.svg'),
  });

  await pressButtons(MENU.title, 'View source picture');

  expect(screen.getByText('This picture is missing')).toBeVisible();
});
