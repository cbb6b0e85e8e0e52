import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {FileStore} from '../services/types';
import {DATA_DIRECTORY_NAME, deleteIfExists} from './fileSystem';

const DATA_DIRECTORY = `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

function getPath(fileName: string): string {
  return `${DATA_DIRECTORY}/${fileName}`;
}

function getIosAssetPath(assetName: string): string {
  return `${RNFS.MainBundlePath}/${assetName}`;
}

export const fileStore: FileStore = {
  createDirectory: () =>
    RNFS.mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true}),

  listFiles: () => RNFS.readdir(DATA_DIRECTORY),

  getByteCount: async fileName => (await RNFS.stat(getPath(fileName))).size,

  getUri: fileName => `file://${getPath(fileName)}`,

  writeBase64: (fileName, base64) =>
    RNFS.writeFile(getPath(fileName), base64, 'base64'),

  async importFile(sourceUri, fileName) {
    try {
      await RNFS.moveFile(sourceUri, getPath(fileName));
    } catch (error) {
      await deleteIfExists(sourceUri);
      throw error;
    }
  },

  renameFile: (fileName, newFileName) =>
    RNFS.moveFile(getPath(fileName), getPath(newFileName)),

  deleteFile: fileName => deleteIfExists(getPath(fileName)),

  readAssetText: assetName =>
    Platform.OS === 'android'
      ? RNFS.readFileAssets(assetName)
      : RNFS.readFile(getIosAssetPath(assetName)),

  copyAsset: (assetName, fileName) =>
    Platform.OS === 'android'
      ? RNFS.copyFileAssets(assetName, getPath(fileName))
      : RNFS.copyFile(getIosAssetPath(assetName), getPath(fileName)),
};
