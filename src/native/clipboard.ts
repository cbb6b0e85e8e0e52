import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {ClipboardService, IncomingContent} from '../services/types';

const ANDROID_TIMEOUT_MS = 10_000;
/** A read on iOS waits until the user has answered the paste prompt. */
const IOS_TIMEOUT_MS = 120_000;

const IMAGE_DATA_URI_PREFIX = /^data:image\/([\w-]+);base64,/;

function parseImageDataUri(dataUri: string): IncomingContent {
  const match = IMAGE_DATA_URI_PREFIX.exec(dataUri);
  if (!match) {
    return {type: 'unreadable'};
  }
  const [prefix, extension] = match;
  const base64 = dataUri.slice(prefix.length).replace(/[\r\n]+/g, '');
  return {type: 'imageData', base64, extension};
}

function createTextContent(text: string): IncomingContent {
  return text === '' ? {type: 'empty'} : {type: 'text', text};
}

async function readAndroidClipboard(): Promise<IncomingContent> {
  // `hasImage` rejects on Android; `getImage` resolves with '' if there is none.
  const dataUri = await Clipboard.getImage();
  if (dataUri) {
    return parseImageDataUri(dataUri);
  }
  const text = await Clipboard.getString();
  // A clip without text, such as a copied file, is stringified to 'null'.
  return createTextContent(text === 'null' ? '' : text);
}

async function readIosClipboard(): Promise<IncomingContent> {
  if (!(await Clipboard.hasImage())) {
    return createTextContent(await Clipboard.getString());
  }
  // `getImagePNG` drops a photo's orientation. Null means that pasting was denied.
  const dataUri: string | null = await Clipboard.getImageJPG();
  return dataUri ? parseImageDataUri(dataUri) : {type: 'empty'};
}

function readWithTimeout(
  readClipboard: () => Promise<IncomingContent>,
  timeoutMs: number,
): Promise<IncomingContent> {
  return new Promise(resolve => {
    const resolveUnreadable = (): void => resolve({type: 'unreadable'});
    const timer = setTimeout(resolveUnreadable, timeoutMs);
    readClipboard()
      .finally(() => clearTimeout(timer))
      .then(resolve, resolveUnreadable);
  });
}

export const clipboard: ClipboardService = {
  readContent: () =>
    Platform.OS === 'android'
      ? readWithTimeout(readAndroidClipboard, ANDROID_TIMEOUT_MS)
      : readWithTimeout(readIosClipboard, IOS_TIMEOUT_MS),
  writeText: text => Clipboard.setString(text),
};
