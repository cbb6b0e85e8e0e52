import type {Settings} from '../../src/storage/settings';
import type {PassageFields, ReadingPosition} from '../../src/storage/types';
import type {Layer} from '../../src/text/layers';
import type {FakeDevice} from '../device/fakeDevice';
import type {SamplePictureName} from '../pictures/samplePictures';

export interface SeedPassage extends Partial<
  Pick<PassageFields, 'source' | 'pronunciation'>
> {
  title: string;
  text: string;
  picture?: SamplePictureName;
  ageInDays?: number;
  position?: ReadingPosition;
  /** Sets the layer of the word at the first occurrence of each key. */
  layers?: Record<string, Layer>;
  isAllRevealed?: boolean;
}

/** What is on the phone before the app starts. */
export interface Seed {
  /** Newest first. */
  passages?: SeedPassage[];
  settings?: Partial<Settings>;
  configureDevice?(device: FakeDevice): void;
}

/** Operates controls by their accessible name or their text. */
export interface ScenarioDriver {
  tap(...names: string[]): Promise<void>;
  longPress(name: string): Promise<void>;
  swipeLeft(name: string): Promise<void>;
  enterText(name: string, text: string): Promise<void>;
  waitForControl(name: string): Promise<void>;
}

export interface Scenario extends Seed {
  /** Takes a keyboard's height from the screen, since a desktop browser shows none. */
  isKeyboardShown?: boolean;
  runSteps?(driver: ScenarioDriver, device: FakeDevice): Promise<void>;
}
