import type {PickerResult} from '../../src/services/types';
import {createPictureContent} from '../device/pictureContent';
import {SAMPLE_PICTURES} from '../pictures/samplePictures';
import {neverSettle} from './neverSettle';
import {MENU} from './samplePassages';
import type {Scenario} from './types';

const MENU_CONTENT = createPictureContent('menu');
const MENU_LINES = SAMPLE_PICTURES.menu.lines.map(line => line.text);

function createPickerScenario(
  pickerResult: PickerResult,
  ...controlNames: string[]
): Scenario {
  return {
    runSteps(driver, device) {
      device.pickerResult = pickerResult;
      return driver.tap(...controlNames);
    },
  };
}

const SOURCE_PICTURE_SCENARIO: Scenario = {
  passages: [MENU],
  runSteps: driver => driver.tap(MENU.title, 'View source picture'),
};

export const PICTURE_SCENARIOS: Record<string, Scenario> = {
  'picture-recognising': {
    ...createPickerScenario(MENU_CONTENT, 'Camera'),
    configureDevice(device) {
      device.services.textRecognizer.recognise = neverSettle;
    },
  },
  'picture-none-selected': createPickerScenario(
    createPictureContent('chat'),
    'Photo',
  ),
  'picture-some-selected': createPickerScenario(
    MENU_CONTENT,
    'Camera',
    MENU_LINES[1],
    MENU_LINES[2],
  ),
  'picture-faded-line': createPickerScenario(MENU_CONTENT, 'Camera'),
  'picture-vertical': createPickerScenario(
    createPictureContent('vertical'),
    'Camera',
    'Select all',
  ),
  'picture-zoomed': createPickerScenario(
    MENU_CONTENT,
    'Camera',
    MENU_LINES[2],
    'Zoom in',
  ),
  'picture-no-text': createPickerScenario(
    createPictureContent('noText'),
    'Camera',
  ),
  'permission-camera-denied': createPickerScenario({type: 'denied'}, 'Camera'),
  'permission-photos-denied': createPickerScenario({type: 'denied'}, 'Photo'),
  'permission-no-camera': createPickerScenario({type: 'noCamera'}, 'Camera'),
  'source-picture': SOURCE_PICTURE_SCENARIO,
  'source-picture-missing': {
    ...SOURCE_PICTURE_SCENARIO,
    configureDevice: device => device.files.delete('image-menu.svg'),
  },
};
