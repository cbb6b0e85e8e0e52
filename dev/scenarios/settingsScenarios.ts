import {LIBRARY} from './samplePassages';
import type {Scenario} from './types';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: {
    settings: {toneColours: true},
    runSteps: driver => driver.tap('Settings'),
  },
  'settings-page-colour': {
    runSteps: driver => driver.tap('Settings', 'Page colour', 'Zhuyin'),
  },
  'settings-delete-confirmation': {
    passages: LIBRARY,
    runSteps: driver => driver.tap('Settings', 'Delete all passages'),
  },
  'settings-write-failed': {
    async runSteps(driver, device) {
      await driver.tap('Settings');
      device.isDiskFull = true;
      await driver.tap('Cantonese');
    },
  },
  about: {runSteps: driver => driver.tap('Settings', 'About and licences')},
};
