import {Image} from 'react-native';
import {getImageSize} from '../../src/native/imageSize';

const IMAGE_URI = 'file:///data/image.jpg';
const getSize = jest.spyOn(Image, 'getSize');

test('returns the size that the platform reports', async () => {
  getSize.mockImplementation(async () => ({width: 6120, height: 8160}));

  expect(await getImageSize(IMAGE_URI)).toEqual({width: 6120, height: 8160});
});

test('rejects a corrupt image that iOS reports as 0 by 0', async () => {
  getSize.mockImplementation(async () => ({width: 0, height: 0}));

  await expect(getImageSize(IMAGE_URI)).rejects.toThrow(
    'imageUri=file:///data/image.jpg is not a decodable image',
  );
});

test('rejects a corrupt image that Android rejects', async () => {
  getSize.mockImplementation(() =>
    Promise.reject(new Error('E_GET_SIZE_FAILURE')),
  );

  await expect(getImageSize(IMAGE_URI)).rejects.toThrow('E_GET_SIZE_FAILURE');
});
