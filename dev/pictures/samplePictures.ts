import {CHAT_PICTURE} from './chat';
import type {SamplePicture} from './createPicture';
import {MENU_PICTURE} from './menu';
import {NO_TEXT_PICTURE} from './noText';
import {TWO_LINES_PICTURE} from './twoLines';
import {VERTICAL_PICTURE} from './vertical';

export type {SamplePicture};

export type SamplePictureName =
  'twoLines' | 'menu' | 'chat' | 'vertical' | 'noText';

/** Each picture lists its lines in reading order. */
export const SAMPLE_PICTURES: Record<SamplePictureName, SamplePicture> = {
  twoLines: TWO_LINES_PICTURE,
  menu: MENU_PICTURE,
  chat: CHAT_PICTURE,
  vertical: VERTICAL_PICTURE,
  noText: NO_TEXT_PICTURE,
};
