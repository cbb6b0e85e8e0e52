import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useTheme} from '../themeContext';
import type {ColorName} from '../themes';
import {MAX_BAR_FONT_SCALE, RADIUS, SIZE, SPACING} from '../tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a button in a bar: less padding and limited text scaling. */
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; label: ColorName}
> = {
  primary: {background: 'buttonBackground', label: 'buttonText'},
  secondary: {background: 'controlBackground', label: 'text'},
  destructive: {background: 'errorText', label: 'buttonText'},
  text: {label: 'accentText'},
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, label: labelColor} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && {backgroundColor: colors[background]},
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        style={styles.label}
        {...(isCompact && {maxFontSizeMultiplier: MAX_BAR_FONT_SCALE})}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: {minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg},
  label: {flexShrink: 1, textAlign: 'center'},
});
