import './doubles/install';
import {NativeModules} from 'react-native';
import {setPlatform} from './doubles/platform';

describe.each([
  ['android', 'VisionTextRecognizer'],
  ['ios', 'TextRecognition'],
] as const)('on %s', (platform, unlinkedModuleName) => {
  setPlatform(platform);
  afterEach(() => jest.restoreAllMocks());

  test(`starts without the ${unlinkedModuleName} module`, () => {
    jest.replaceProperty(NativeModules, unlinkedModuleName, null);

    jest.isolateModules(() => {
      const {
        createNativeServices,
      } = require('../../src/native/createNativeServices');

      expect(createNativeServices()).toHaveProperty('textRecognizer.recognise');
    });
  });
});
