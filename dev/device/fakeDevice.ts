import type {
  IncomingContent,
  PickerResult,
  Services,
} from '../../src/services/types';
import type {Pronunciation} from '../../src/text/types';
import type {SamplePicture} from '../pictures/samplePictures';
import {createMemoryDisk, type DiskOptions} from './memoryDisk';
import {createPictureContent, findSamplePicture} from './pictureContent';

/** A stand-in phone for the preview and the tests. Set its fields to control it. */
export interface FakeDevice {
  services: Services;
  files: Map<string, Uint8Array>;
  clipboardContent: IncomingContent;
  pickerResult: PickerResult;
  voices: Pronunciation[];
  isDiskFull: boolean;
  /** Receives a description of each request that a phone would act on. */
  onSystemRequest(description: string): void;
  /** Sends content as another app's share sheet would. */
  shareContent(content: IncomingContent): Promise<void>;
}

export interface FakeDeviceOptions extends Omit<DiskOptions, 'onBeforeWrite'> {
  /** Where settings are kept. In memory by default. */
  itemStorage?: Pick<Storage, 'getItem' | 'setItem'>;
}

function createMemoryItemStorage(): Pick<Storage, 'getItem' | 'setItem'> {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const {files, getUri, itemStorage = createMemoryItemStorage()} = options;
  const shareListeners = new Set<(content: IncomingContent) => Promise<void>>();

  function checkDiskSpace(): void {
    if (device.isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
  }

  function findPicture(imageUri: string): SamplePicture | undefined {
    const fileName = [...files.keys()].find(
      name => name.endsWith('.svg') && getUri(name) === imageUri,
    );
    return findSamplePicture(files.get(fileName ?? ''));
  }

  const services: Services = {
    ...createMemoryDisk({...options, onBeforeWrite: checkDiskSpace}),
    async getImageSize(imageUri) {
      const picture = findPicture(imageUri);
      if (!picture) {
        throw new Error(`Cannot decode imageUri=${imageUri}`);
      }
      return {width: picture.width, height: picture.height};
    },
    keyValueStore: {
      getItem: async key => itemStorage.getItem(key),
      async setItem(key, value) {
        checkDiskSpace();
        itemStorage.setItem(key, value);
      },
    },
    clipboard: {
      readContent: async () => device.clipboardContent,
      writeText(text) {
        device.clipboardContent = {type: 'text', text};
      },
    },
    imagePicker: {
      pickImage: async () => device.pickerResult,
      deleteTemporaryFiles: async () => {},
    },
    // Only the sample pictures have lines, so no other picture yields invented text.
    // They are reversed because a real recogniser promises no order.
    textRecognizer: {
      recognise: async imageUri =>
        [...(findPicture(imageUri)?.lines ?? [])].reverse(),
    },
    speech: {
      hasVoice: async pronunciation => device.voices.includes(pronunciation),
      speakText: async (text, pronunciation) =>
        device.onSystemRequest(`Speak in ${pronunciation}: ${text}`),
    },
    share: {
      shareText: async text => device.onSystemRequest(`Share: ${text}`),
      subscribe(listener) {
        shareListeners.add(listener);
        return () => shareListeners.delete(listener);
      },
    },
    system: {
      openSettings: async () => device.onSystemRequest('Open settings'),
      setColorScheme: () => {},
    },
  };

  const device: FakeDevice = {
    services,
    files,
    clipboardContent: {type: 'empty'},
    pickerResult: createPictureContent('menu'),
    voices: ['mandarin', 'cantonese'],
    isDiskFull: false,
    onSystemRequest: () => {},
    async shareContent(content) {
      await Promise.all([...shareListeners].map(listener => listener(content)));
    },
  };
  return device;
}
