import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

/** From 0 to 1 across the upright image, with the origin at the bottom left. */
export type VisionPoint = {
  x: number;
  y: number;
};

export type VisionLine = {
  text: string;
  confidence: number;
  /** Clockwise from the top left of the text. */
  corners: VisionPoint[];
};

export interface Spec extends TurboModule {
  recognizeText(imageUri: string): Promise<VisionLine[]>;
}

/** Implemented in ios/Headnote/VisionTextRecognizer.mm. Throws on Android. */
export function getVisionModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('VisionTextRecognizer');
}
