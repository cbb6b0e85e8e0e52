import {SAMPLE_TEXTS} from '../sampleTexts';
import {neverSettle} from './neverSettle';
import {MESSAGE, STORY, TRADITIONAL_STORY} from './samplePassages';
import type {Scenario, ScenarioDriver, SeedPassage} from './types';

const ANNOTATED_STORY: SeedPassage = {
  ...STORY,
  layers: {
    喜欢: 1,
    骑: 1,
    自行车: 2,
    靠窗: 1,
    安静: 3,
    得只: 1,
    偶尔: 3,
    得赶紧: 1,
  },
};
const REVEALED_MESSAGE: SeedPassage = {
  ...MESSAGE,
  isAllRevealed: true,
  layers: {早啲: 3},
};

function createReaderScenario(
  passage: SeedPassage,
  runSteps?: (driver: ScenarioDriver) => Promise<void>,
): Scenario {
  return {
    passages: [passage],
    async runSteps(driver) {
      await driver.tap(passage.title);
      await runSteps?.(driver);
    },
  };
}

export const READER_SCENARIOS: Record<string, Scenario> = {
  'reader-loading': {
    ...createReaderScenario(STORY),
    configureDevice(device) {
      device.services.fileStore.copyAsset = neverSettle;
    },
  },
  'reader-plain': createReaderScenario(STORY),
  'reader-layers': createReaderScenario(ANNOTATED_STORY),
  'reader-colliding-definitions': createReaderScenario({
    ...STORY,
    layers: {骑: 3, 自行车: 2, 市中心: 3, 图书馆: 2, 安静: 2, 那里: 3},
  }),
  'reader-all-revealed': createReaderScenario({...STORY, isAllRevealed: true}),
  'reader-full-entry': createReaderScenario(
    {
      title: '天黑了',
      text: '偶尔抬头，才发现天已经黑了，我得赶紧回家了。',
      layers: {得: 1},
    },
    driver => driver.longPress('得'),
  ),
  'reader-word-parts': createReaderScenario(STORY, async driver => {
    await driver.longPress('图书馆');
    await driver.tap('Show pinyin for this definition');
  }),
  'reader-hard-words': {
    ...createReaderScenario(STORY, driver => driver.tap('Display')),
    settings: {hardWordLevel: 'uncommon'},
  },
  'reader-zhuyin': {
    ...createReaderScenario({...TRADITIONAL_STORY, isAllRevealed: true}),
    settings: {mandarinNotation: 'zhuyin', taiwanReadings: true},
  },
  'reader-cantonese': createReaderScenario(REVEALED_MESSAGE),
  'reader-display-panel': {
    ...createReaderScenario(REVEALED_MESSAGE, driver => driver.tap('Display')),
    settings: {toneColours: true},
  },
  'reader-share-panel': createReaderScenario(STORY, driver =>
    driver.tap('Copy or share'),
  ),
  'reader-clear-undo': createReaderScenario(ANNOTATED_STORY, driver =>
    driver.tap('喜欢', 'Clear all'),
  ),
  'reader-mixed-text': createReaderScenario({
    title: '周五见',
    text: SAMPLE_TEXTS.mixed,
    isAllRevealed: true,
  }),
  'reader-resumed': createReaderScenario({
    ...STORY,
    text: `${STORY.text}\n\n`.repeat(6),
    position: {readingOffset: 440, progress: 0.45},
  }),
  'reader-16pt': {
    ...createReaderScenario(ANNOTATED_STORY),
    settings: {fontSize: 16},
  },
  'reader-40pt': {
    ...createReaderScenario(ANNOTATED_STORY),
    settings: {fontSize: 40},
  },
  'reader-sepia': {
    ...createReaderScenario(ANNOTATED_STORY),
    settings: {pageColour: 'sepia'},
  },
  'reader-green': {
    ...createReaderScenario(ANNOTATED_STORY),
    settings: {pageColour: 'green'},
  },
  'reader-shared-text': {
    async runSteps(driver, device) {
      await driver.waitForControl('Paste');
      await device.shareContent({type: 'text', text: SAMPLE_TEXTS.notice});
    },
  },
  'reader-truncated': {
    runSteps(driver, device) {
      device.clipboardContent = {type: 'text', text: STORY.text.repeat(120)};
      return driver.tap('Paste');
    },
  },
  'reader-dictionary-error': {
    ...createReaderScenario(STORY),
    configureDevice(device) {
      device.services.fileStore.copyAsset = () =>
        Promise.reject(new Error('ENOSPC'));
    },
  },
};
