import {
  FadeIn,
  FadeInDown,
  FadeOut,
  LinearTransition,
  ReduceMotion,
} from 'react-native-reanimated';
import {DURATION_MS} from './tokens';

export const REVEAL_ANIMATION = FadeIn.duration(DURATION_MS.fast).reduceMotion(
  ReduceMotion.System,
);

export const ENTER_ANIMATION = FadeInDown.duration(
  DURATION_MS.normal,
).reduceMotion(ReduceMotion.System);

export const EXIT_ANIMATION = FadeOut.duration(DURATION_MS.fast).reduceMotion(
  ReduceMotion.System,
);

export const LAYOUT_ANIMATION = LinearTransition.duration(
  DURATION_MS.normal,
).reduceMotion(ReduceMotion.System);
