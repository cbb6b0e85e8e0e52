import {Platform} from 'react-native';
import {createStyleHook} from './themeContext';
import {RADIUS, SIZE} from './tokens';

export const useSharedStyles = createStyleHook(({colors}) => ({
  fill: {flex: 1},
  centred: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  page: {flex: 1, backgroundColor: colors.background},
  column: {width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center'},
  card: {
    backgroundColor: colors.cardBackground,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  divider: {height: 1, backgroundColor: colors.divider},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
  // iOS ships no Chinese serif font, so it keeps the system font.
  serif: {
    fontFamily: Platform.OS === 'ios' ? undefined : 'serif',
    fontWeight: '700',
  },
}));
