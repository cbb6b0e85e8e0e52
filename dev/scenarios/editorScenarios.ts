import {SAMPLE_TEXTS} from '../sampleTexts';
import {STORY} from './samplePassages';
import type {Scenario} from './types';

function createTypingScenario(
  text: string,
  ...buttonNames: string[]
): Scenario {
  return {
    async runSteps(driver) {
      await driver.tap('Type');
      await driver.enterText('Chinese text', text);
      await driver.tap(...buttonNames);
    },
  };
}

export const EDITOR_SCENARIOS: Record<string, Scenario> = {
  'editor-new': {runSteps: driver => driver.tap('Type')},
  'editor-editing': {
    passages: [STORY],
    runSteps: driver => driver.tap(STORY.title, 'Edit text'),
  },
  'editor-keyboard': {
    ...createTypingScenario('hello', 'Save'),
    isKeyboardShown: true,
  },
  'editor-no-chinese': createTypingScenario('hello', 'Save'),
  'editor-truncated': createTypingScenario(SAMPLE_TEXTS.simplified.repeat(120)),
  'editor-discard': createTypingScenario(SAMPLE_TEXTS.poem, 'Back'),
  'editor-save-failed': {
    ...createTypingScenario(SAMPLE_TEXTS.poem, 'Save'),
    passages: [STORY],
    configureDevice(device) {
      device.isDiskFull = true;
    },
  },
};
