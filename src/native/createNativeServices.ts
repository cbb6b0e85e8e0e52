import type {Services} from '../services/types';
import {clipboard} from './clipboard';
import {openDatabase} from './database';
import {fileStore} from './fileStore';
import {imagePicker} from './imagePicker';
import {getImageSize} from './imageSize';
import {keyValueStore} from './keyValueStore';
import {textRecognizer} from './recognition/textRecognizer';
import {createShareService} from './share/shareService';
import {speech} from './speech';
import {system} from './system';

/** Call once for each JavaScript runtime: it takes the URL that launched the app. */
export function createNativeServices(): Services {
  return {
    openDatabase,
    getImageSize,
    keyValueStore,
    fileStore,
    clipboard,
    imagePicker,
    textRecognizer,
    speech,
    share: createShareService(),
    system,
  };
}
