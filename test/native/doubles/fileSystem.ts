/** RNFSManager.java and RNFSManager.m, on a temporary directory. */
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {createNativeError, eventEmitterMethods, isAndroid} from './platform';

const ROOT_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'headnote-native-'));
export const DOCUMENT_DIRECTORY = join(ROOT_DIRECTORY, 'documents');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'cache');
export const EXTERNAL_DIRECTORY = join(ROOT_DIRECTORY, 'external-files');
export const EXTERNAL_CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'external-cache');
const ANDROID_ASSET_DIRECTORY = join(ROOT_DIRECTORY, 'assets');
const IOS_BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, 'Headnote.app');

export const backupExcludedPaths = new Set<string>();
/** `unlink` fails for these. */
export const lockedPaths = new Set<string>();

afterEach(() => {
  fs.rmSync(ROOT_DIRECTORY, {recursive: true, force: true});
  backupExcludedPaths.clear();
  lockedPaths.clear();
});

export function createFile(path: string, content: string | Uint8Array): string {
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, content);
  return path;
}

export function createAsset(assetName: string, content: string): void {
  const directory = isAndroid()
    ? ANDROID_ASSET_DIRECTORY
    : IOS_BUNDLE_DIRECTORY;
  createFile(join(directory, assetName), content);
}

/** Throws unless `uri` is a file URI. */
export function readUri(uri: string): string {
  return fs.readFileSync(new URL(uri), 'utf8');
}

export function listAllFileUris(): string[] {
  fs.mkdirSync(ROOT_DIRECTORY, {recursive: true});
  return fs
    .readdirSync(ROOT_DIRECTORY, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => `file://${join(entry.parentPath, entry.name)}`);
}

async function copyFile(path: string, destinationPath: string): Promise<void> {
  const mode = isAndroid() ? 0 : fs.constants.COPYFILE_EXCL;
  fs.copyFileSync(path, destinationPath, mode);
}

async function readFile(path: string): Promise<string> {
  return fs.readFileSync(path, 'base64');
}

export const fileSystemModule = {
  ...eventEmitterMethods,
  RNFSDocumentDirectoryPath: DOCUMENT_DIRECTORY,
  RNFSCachesDirectoryPath: CACHE_DIRECTORY,
  RNFSTemporaryDirectoryPath: CACHE_DIRECTORY,
  RNFSExternalDirectoryPath: EXTERNAL_DIRECTORY,
  RNFSExternalCachesDirectoryPath: EXTERNAL_CACHE_DIRECTORY,
  RNFSMainBundlePath: IOS_BUNDLE_DIRECTORY,

  copyFile,
  readFile,
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => ({size: fs.statSync(path).size}),
  writeFile: async (path: string, base64: string) =>
    fs.writeFileSync(path, base64, 'base64'),
  readFileAssets: (assetName: string) =>
    readFile(join(ANDROID_ASSET_DIRECTORY, assetName)),
  copyFileAssets: (assetName: string, destinationPath: string) =>
    copyFile(join(ANDROID_ASSET_DIRECTORY, assetName), destinationPath),

  /** Reversed, because neither platform sorts the entries. */
  readDir: async (path: string) =>
    fs
      .readdirSync(path)
      .reverse()
      .map(name => ({name, path: join(path, name)})),

  async mkdir(path: string, options: {NSURLIsExcludedFromBackupKey?: boolean}) {
    fs.mkdirSync(path, {recursive: true});
    if (options.NSURLIsExcludedFromBackupKey) {
      backupExcludedPaths.add(path);
    }
  },

  async moveFile(path: string, destinationPath: string) {
    await copyFile(path, destinationPath);
    fs.rmSync(path);
  },

  async unlink(path: string) {
    if (lockedPaths.has(path)) {
      throw createNativeError('EACCES');
    }
    if (!fs.existsSync(path)) {
      throw createNativeError(isAndroid() ? 'EUNSPECIFIED' : 'ENOENT');
    }
    fs.rmSync(path, {recursive: true});
  },
};
