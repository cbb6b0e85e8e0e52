import {screen} from '@testing-library/react-native';
import {POEM} from '../../dev/scenarios/samplePassages';
import * as lineBreaks from '../../src/screens/Reader/domain/lineBreaks';
import {launchApp, pressButtons, queryButton} from '../support/testApp';

test('a database that cannot be opened is reported, and Try again finds it intact', async () => {
  await launchApp({
    passages: [POEM],
    configureDevice: device =>
      jest
        .spyOn(device.services, 'openDatabase')
        .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
  });
  expect(screen.getByText('Your passages couldn’t be opened')).toBeVisible();

  await pressButtons('Try again');

  expect(queryButton(POEM.title)).toBeVisible();
});

test('a rendering error offers a way back to the Library', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(lineBreaks, 'computeLineBreaks').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await launchApp({passages: [POEM]});

  await pressButtons(POEM.title, 'Back to Library');

  expect(screen.getByRole('heading', {name: 'Library'})).toBeVisible();
});
