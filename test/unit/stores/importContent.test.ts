import {createPictureContent} from '../../../dev/device/pictureContent';
import {importContent} from '../../../src/stores/importContent';
import {listFileNames} from '../../support/testDevice';
import {restartRuntime, startRuntime} from '../../support/testRuntime';

const TOO_LARGE_MESSAGE =
  'This picture is too large. The limit is 30 MB and 50 megapixels.';
const MENU_CONTENT = createPictureContent('menu');

describe.each([
  [
    'a corrupt image',
    'This picture couldn’t be opened. Try another one.',
    () => ({type: 'imageData', base64: 'AAAA', extension: 'png'}),
  ],
  [
    'a file over 30 MB',
    TOO_LARGE_MESSAGE,
    device => {
      device.files.set('picked.jpg', new Uint8Array(30 * 1024 * 1024 + 1));
      return {type: 'imageFile', uri: 'picked.jpg'};
    },
  ],
  [
    'an image over 50 megapixels',
    TOO_LARGE_MESSAGE,
    device => {
      device.services.getImageSize = async () => ({
        width: 10_000,
        height: 5001,
      });
      return MENU_CONTENT;
    },
  ],
  [
    'an image on a full disk',
    'Couldn’t save. Your phone may be out of space.',
    device => {
      device.isDiskFull = true;
      return MENU_CONTENT;
    },
  ],
])('%s', (_description, message, prepareContent) => {
  test('is rejected with a message', async () => {
    const {device, runtime} = await startRuntime();

    expect(await importContent(runtime, prepareContent(device))).toEqual({
      type: 'rejected',
      message,
    });
  });

  test('leaves no file', async () => {
    const {device, runtime} = await startRuntime();

    await importContent(runtime, prepareContent(device));

    expect([...device.files.keys()]).toEqual(['passages.sqlite']);
  });
});

test('an image abandoned by a force-quit is deleted at the next start', async () => {
  const {device, runtime} = await startRuntime();
  await importContent(runtime, MENU_CONTENT);

  await restartRuntime(device);

  expect(listFileNames(device, 'image')).toEqual([]);
});
