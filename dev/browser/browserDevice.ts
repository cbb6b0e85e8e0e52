import {del, entries, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {ImageSize} from '../../src/services/types';
import {createFakeDevice, type FakeDevice} from '../device/fakeDevice';
import {createBrowserClipboard} from './browserClipboard';

const SQLITE_WASM_URL = new URL(
  'sql.js/dist/sql-wasm-browser.wasm',
  import.meta.url,
);
const ASSET_URLS: Record<string, URL> = {
  'dictionary.sqlite': new URL(
    '../../build/dictionary/dictionary.sqlite',
    import.meta.url,
  ),
  'dictionary.version': new URL(
    '../../build/dictionary/dictionary.version',
    import.meta.url,
  ),
};

/** A phone does not copy the whole database after a tap, so the copy waits for the paint. */
const EXPORT_DELAY_MS = 60;

async function readAsset(assetName: string): Promise<Uint8Array> {
  const response = await fetch(ASSET_URLS[assetName]);
  return new Uint8Array(await response.arrayBuffer());
}

async function getImageSize(imageUri: string): Promise<ImageSize> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  return {width: image.naturalWidth, height: image.naturalHeight};
}

/** With `isPersistent`, files and settings survive a reload. */
export async function createBrowserDevice(
  isPersistent: boolean,
): Promise<FakeDevice> {
  const files = new Map(
    isPersistent ? await entries<string, Uint8Array<ArrayBuffer>>() : [],
  );
  const objectUrls: Record<string, string> = {};

  function getUri(fileName: string): string {
    const type = fileName.endsWith('.svg') ? 'image/svg+xml' : '';
    objectUrls[fileName] ??= URL.createObjectURL(
      new Blob([files.get(fileName) ?? ''], {type}),
    );
    return objectUrls[fileName];
  }

  function persistFile(fileName: string): void {
    // The dictionary is copied again at each load; storing it would delay the user's writes.
    if (files.has(fileName) && !fileName.startsWith('dictionary')) {
      set(fileName, files.get(fileName));
    } else {
      del(fileName);
    }
  }

  const device = createFakeDevice({
    sqlJs: await initSqlJs({locateFile: () => SQLITE_WASM_URL.href}),
    files,
    readAsset,
    getUri,
    ...(isPersistent && {
      onFileChange: persistFile,
      scheduleExport: exportFile => setTimeout(exportFile, EXPORT_DELAY_MS),
      itemStorage: localStorage,
    }),
  });
  device.services.getImageSize = getImageSize;
  if (isPersistent) {
    device.services.clipboard = createBrowserClipboard(device);
  }
  return device;
}
