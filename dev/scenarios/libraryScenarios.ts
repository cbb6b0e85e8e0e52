import {PASSAGE_DATABASE_FILE_NAME} from '../../src/storage/passageDatabase';
import {neverSettle} from './neverSettle';
import {
  createLargeLibrary,
  LIBRARY,
  MENU,
  MESSAGE,
  POEM,
  STORY,
  TRADITIONAL_STORY,
} from './samplePassages';
import type {Scenario} from './types';

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  launch: {
    configureDevice(device) {
      device.services.fileStore.createDirectory = neverSettle;
    },
  },
  'library-empty': {},
  'library-rows': {passages: LIBRARY},
  'library-20-passages': {passages: createLargeLibrary(20)},
  'library-2000-passages': {passages: createLargeLibrary(2000)},
  'library-swipe-open': {
    passages: LIBRARY,
    runSteps: driver => driver.swipeLeft(MESSAGE.title),
  },
  'library-undo': {
    passages: [...LIBRARY, TRADITIONAL_STORY],
    async runSteps(driver) {
      await driver.swipeLeft(POEM.title);
      await driver.tap(`Delete ${POEM.title}`);
    },
  },
  'library-rename': {
    passages: LIBRARY,
    runSteps: driver => driver.longPress(STORY.title),
  },
  'library-search': {
    passages: [...LIBRARY, TRADITIONAL_STORY],
    runSteps: driver => driver.enterText('Search passages', '牛肉面'),
  },
  'library-search-no-results': {
    passages: LIBRARY,
    runSteps: driver => driver.enterText('Search passages', '熊猫'),
  },
  'library-clipboard-empty': {runSteps: driver => driver.tap('Paste')},
  'library-no-chinese': {
    passages: LIBRARY,
    runSteps(driver, device) {
      device.clipboardContent = {type: 'text', text: 'hello'};
      return driver.tap('Paste');
    },
  },
  'library-storage-error': {
    configureDevice: device =>
      device.files.set(
        PASSAGE_DATABASE_FILE_NAME,
        new Uint8Array(4096).fill(1),
      ),
  },
  'error-boundary': {
    passages: [MENU],
    async runSteps(driver, device) {
      await driver.tap(MENU.title);
      const {fileStore} = device.services;
      const {getUri} = fileStore;
      await driver.waitForControl('View source picture');
      fileStore.getUri = () => {
        throw new Error('Simulated rendering error');
      };
      await driver.tap('View source picture');
      await driver.waitForControl('Back to Library');
      fileStore.getUri = getUri;
    },
  },
};
