/**
 * Import first. Replaces only the compiled half of each library, so the tests
 * run the libraries' own JavaScript.
 */
import {NativeModules} from 'react-native';
import {asyncStorageModule} from './asyncStorage';
import {clipboardModule} from './clipboard';
import {fileSystemModule} from './fileSystem';
import {imagePickerModule} from './imagePicker';
import {mlKitModule, visionModule} from './recognizers';
import {speechModule} from './speech';
import {sqliteHybridObject as mockHybridObject} from './sqlite';

Object.assign(NativeModules, {
  RNAsyncStorage: asyncStorageModule,
  RNCClipboard: clipboardModule,
  RNCImageCropPicker: imagePickerModule,
  RNFSManager: fileSystemModule,
  TextRecognition: mlKitModule,
  TextToSpeech: speechModule,
  VisionTextRecognizer: visionModule,
});

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockHybridObject},
}));
