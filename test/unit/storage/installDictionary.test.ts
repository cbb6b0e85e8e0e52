import {installDictionary} from '../../../src/dictionary/installDictionary';
import {createTestDevice, listFileNames} from '../../support/testDevice';

let device;
let fileName;

beforeEach(async () => {
  device = await createTestDevice();
  const version =
    await device.services.fileStore.readAssetText('dictionary.version');
  fileName = `dictionary-${version.trim()}.sqlite`;
});

test('copies the dictionary only once', async () => {
  const copyAsset = jest.spyOn(device.services.fileStore, 'copyAsset');

  await installDictionary(device.services);
  await installDictionary(device.services);

  expect(copyAsset).toHaveBeenCalledTimes(1);
});

test.each(['dictionary-0123abcd.sqlite', 'dictionary-copy.tmp'])(
  'deletes the leftover %s',
  async leftoverName => {
    device.files.set(leftoverName, new Uint8Array(16));

    await installDictionary(device.services);

    expect(listFileNames(device, 'dictionary')).toEqual([fileName]);
  },
);

test('a failed copy leaves no file', async () => {
  device.isDiskFull = true;

  await expect(installDictionary(device.services)).rejects.toThrow('ENOSPC');

  expect(listFileNames(device, 'dictionary')).toEqual([]);
});

test('replaces a truncated copy', async () => {
  await installDictionary(device.services);
  const bytes = device.files.get(fileName);
  device.files.set(fileName, bytes.subarray(0, bytes.length - 65_536));

  await installDictionary(device.services);

  expect(device.files.get(fileName).length).toBe(bytes.length);
});

test('rejects a file whose version differs from the packaged version', async () => {
  device.services.fileStore.readAssetText = async () => 'ffff';

  await expect(installDictionary(device.services)).rejects.toThrow(
    'expected=ffff',
  );
});
