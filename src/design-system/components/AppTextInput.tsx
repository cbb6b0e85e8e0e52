import type {ReactElement, RefAttributes} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createStyleHook, useTheme} from '../themeContext';
import {SIZE, TYPOGRAPHY} from '../tokens';

/**
 * Pass back in `value` exactly what `onChangeText` reported. Any change to the
 * text, such as trimming or truncating, cancels a Chinese IME composition.
 */
export function AppTextInput({
  style,
  ...inputProps
}: TextInputProps & RefAttributes<TextInput>): ReactElement {
  const {colors, colorScheme} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accentIcon}
      selectionHandleColor={colors.accentIcon}
      selectionColor={`${colors.accentIcon}80`}
      keyboardAppearance={colorScheme}
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  input: {
    minHeight: SIZE.touchTarget,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
