import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../themeContext';
import {MAX_BAR_FONT_SCALE, RADIUS, SIZE, SPACING} from '../tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The text of each option, in display order. */
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const options = Object.keys(optionLabels) as Value[];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={optionLabels[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, isFullWidth && styles.growingOption]}
        >
          <View
            style={[styles.segment, option === value && styles.selectedSegment]}
          >
            <AppText
              variant="caption"
              color={option === value ? 'text' : 'mutedText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {optionLabels[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {flexDirection: 'row', maxWidth: '100%', paddingHorizontal: 3},
  // The track is drawn shorter than the options, which keep a full touch target.
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBackground,
  },
  growingOption: {flexGrow: 1},
  option: {
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
  segment: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: {
    backgroundColor: colors.selectedControlBackground,
    boxShadow: '0 1px 3px rgba(32, 26, 23, 0.16)',
  },
  label: {fontSize: 13, fontWeight: '600'},
}));
