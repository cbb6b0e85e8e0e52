import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../themeContext';
import type {ColorName} from '../themes';
import {TYPOGRAPHY} from '../tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
