import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Touchable} from '../design-system/components/Touchable';
import {createStyleHook, useTheme} from '../design-system/themeContext';
import {type PageColour, resolveTheme, THEMES} from '../design-system/themes';
import {RADIUS, SIZE} from '../design-system/tokens';
import {useSettings} from '../stores/runtimeContext';

export const PAGE_COLOUR_LABELS: Record<PageColour, string> = {
  automatic: 'Automatic',
  paper: 'Paper',
  sepia: 'Sepia',
  green: 'Green',
  night: 'Night',
};

const PAGE_COLOURS = Object.keys(PAGE_COLOUR_LABELS) as PageColour[];
const LOWER_RIGHT_SEMICIRCLE = 'M30 6A16.9 16.9 0 0 1 6 30Z';

function Swatch({pageColour}: {pageColour: PageColour}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={36} height={36}>
      <Circle
        cx={18}
        cy={18}
        r={17}
        fill={resolveTheme(pageColour, false).colors.background}
      />
      {pageColour === 'automatic' && (
        <Path
          d={LOWER_RIGHT_SEMICIRCLE}
          fill={THEMES.night.colors.background}
        />
      )}
      <Circle cx={18} cy={18} r={17} fill="none" stroke={colors.outline} />
    </Svg>
  );
}

export function PageColourPicker(): ReactElement {
  const styles = useStyles();
  const {settings, updateSettings} = useSettings();
  return (
    <View role="radiogroup" aria-label="Page colour" style={styles.group}>
      {PAGE_COLOURS.map(pageColour => (
        <Touchable
          key={pageColour}
          role="radio"
          aria-label={PAGE_COLOUR_LABELS[pageColour]}
          aria-checked={pageColour === settings.pageColour}
          onPress={() => updateSettings({pageColour})}
          style={[
            styles.option,
            pageColour === settings.pageColour && styles.selectedOption,
          ]}
        >
          <Swatch pageColour={pageColour} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-between',
    maxWidth: 340,
  },
  option: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: {borderColor: colors.accentIcon},
}));
