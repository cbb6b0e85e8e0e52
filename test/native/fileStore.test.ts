import './doubles/install';
import {fileStore} from '../../src/native/fileStore';
import {
  backupExcludedPaths,
  CACHE_DIRECTORY,
  createAsset,
  createFile,
  DOCUMENT_DIRECTORY,
  listAllFileUris,
  lockedPaths,
  readUri,
} from './doubles/fileSystem';
import {PLATFORMS, setPlatform} from './doubles/platform';

const DATA_DIRECTORY = `${DOCUMENT_DIRECTORY}/headnote`;

function createTemporaryImage(): string {
  return `file://${createFile(`${CACHE_DIRECTORY}/crop.jpg`, 'pixels')}`;
}

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);
  beforeEach(() => fileStore.createDirectory());

  test('excludes the data directory from backups', () => {
    expect([...backupExcludedPaths]).toEqual([DATA_DIRECTORY]);
  });

  test('writes base64 as bytes that the URI loads', async () => {
    await fileStore.writeBase64('image.png', btoa('pixels'));

    expect(readUri(fileStore.getUri('image.png'))).toBe('pixels');
  });

  test('returns the size of a file in bytes', async () => {
    createFile(`${DATA_DIRECTORY}/image.png`, 'pixels');

    expect(await fileStore.getByteCount('image.png')).toBe(6);
  });

  test('moves an imported file into the data directory', async () => {
    await fileStore.importFile(createTemporaryImage(), 'image.jpg');

    expect(listAllFileUris()).toEqual([fileStore.getUri('image.jpg')]);
  });

  test('deletes the source when an import fails', async () => {
    const result = fileStore.importFile(
      createTemporaryImage(),
      'missing/image.jpg',
    );

    await expect(result).rejects.toThrow('ENOENT');
    expect(listAllFileUris()).toEqual([]);
  });

  test('lists a renamed file under its new name only', async () => {
    createFile(`${DATA_DIRECTORY}/copy.tmp`, 'rows');
    await fileStore.renameFile('copy.tmp', 'dictionary.sqlite');

    expect(await fileStore.listFiles()).toEqual(['dictionary.sqlite']);
  });

  test('deletes a file', async () => {
    createFile(`${DATA_DIRECTORY}/image.png`, 'pixels');
    await fileStore.deleteFile('image.png');

    expect(await fileStore.listFiles()).toEqual([]);
  });

  test('resolves when the file to delete is missing', async () => {
    await expect(fileStore.deleteFile('image.png')).resolves.toBeUndefined();
  });

  test('rejects when an existing file cannot be deleted', async () => {
    lockedPaths.add(createFile(`${DATA_DIRECTORY}/image.png`, 'pixels'));

    await expect(fileStore.deleteFile('image.png')).rejects.toThrow('EACCES');
  });

  test('reads the text of an asset', async () => {
    createAsset('dictionary.version', '3f9a');

    expect(await fileStore.readAssetText('dictionary.version')).toBe('3f9a');
  });

  test('copies an asset into the data directory', async () => {
    createAsset('dictionary.sqlite', 'rows');
    await fileStore.copyAsset('dictionary.sqlite', 'copy.tmp');

    expect(readUri(fileStore.getUri('copy.tmp'))).toBe('rows');
  });
});
