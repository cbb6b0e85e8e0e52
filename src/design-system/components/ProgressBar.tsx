import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyleHook} from '../themeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  style: StyleProp<ViewStyle>;
}

export function ProgressBar({progress, style}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {overflow: 'hidden', backgroundColor: colors.divider},
  fill: {height: '100%', backgroundColor: colors.accentIcon},
}));
