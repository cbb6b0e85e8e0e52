/** The patched ClipboardModule.java, and RNCClipboard.mm. */
import {createNativeError, eventEmitterMethods, isAndroid} from './platform';

interface Clip {
  text?: string;
  file?: {mimeType: string; base64: string};
  /** Runs before each read: the iOS paste prompt or an Android content provider. */
  requestAccess?: () => Promise<boolean>;
}

let clip: Clip = {};

export function setClip(newClip: Clip): void {
  clip = newClip;
}

beforeEach(() => setClip({}));

async function readClip(): Promise<Clip> {
  return (await clip.requestAccess?.()) === false ? {} : clip;
}

function hasImage({file}: Clip): boolean {
  return file?.mimeType.startsWith('image/') ?? false;
}

async function readDataUri(mimeType?: string): Promise<string | null> {
  const {file} = await readClip();
  if (!file || !hasImage({file})) {
    return isAndroid() ? '' : null;
  }
  const wrappedBase64 = isAndroid()
    ? file.base64.replace(/.{1,76}/g, '$&\n')
    : file.base64.replace(/.{64}(?=.)/g, '$&\r\n');
  return `data:${mimeType ?? file.mimeType};base64,${wrappedBase64}`;
}

function throwOnAndroid(methodName: string): void {
  if (isAndroid()) {
    throw createNativeError(`Clipboard:${methodName}`);
  }
}

export const clipboardModule = {
  ...eventEmitterMethods,
  setString: (text: string) => setClip({text}),
  getImage: () => readDataUri(),

  async getString() {
    const {text, file} = await readClip();
    return text ?? (isAndroid() && file ? 'null' : '');
  },

  async hasImage() {
    throwOnAndroid('hasImage');
    return hasImage(clip);
  },

  async getImageJPG() {
    throwOnAndroid('getImageJPG');
    return readDataUri('image/jpeg');
  },
};
