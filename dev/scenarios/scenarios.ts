import {EDITOR_SCENARIOS} from './editorScenarios';
import {LIBRARY_SCENARIOS} from './libraryScenarios';
import {PICTURE_SCENARIOS} from './pictureScenarios';
import {READER_SCENARIOS} from './readerScenarios';
import {SETTINGS_SCENARIOS} from './settingsScenarios';
import type {Scenario} from './types';

/** One for each screen state. The preview opens one at `/?scenario=<name>`. */
export const SCENARIOS: Record<string, Scenario> = {
  ...LIBRARY_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...PICTURE_SCENARIOS,
  ...READER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
