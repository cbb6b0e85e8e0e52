import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSharedStyles} from '../sharedStyles';
import {createStyleHook} from '../themeContext';
import {SPACING} from '../tokens';

interface BottomBarProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The background reaches the screen edges; the content stays in the safe area. */
export function BottomBar({children, style}: BottomBarProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const padding = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: Math.max(bottom, SPACING.sm),
  };
  return (
    <View style={[styles.bar, padding]}>
      <View style={[sharedStyles.column, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    paddingTop: SPACING.sm,
    backgroundColor: colors.cardBackground,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
}));
