import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SIZE, SPACING} from '../tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ToolbarButtonProps {
  icon: IconName | ReactElement;
  label: string;
  onPress(): void;
  hint?: string;
  disabled?: boolean;
  /** Set only on a button that opens a panel. */
  isExpanded?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  hint,
  disabled,
  isExpanded,
}: ToolbarButtonProps): ReactElement {
  const canWrap = label.includes(' ');
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, canWrap && styles.shrinkable]}
    >
      <View aria-hidden style={styles.icon}>
        {typeof icon === 'string' ? (
          <Icon name={icon} color={isExpanded ? 'accentIcon' : 'text'} />
        ) : (
          icon
        )}
      </View>
      <AppText
        variant="caption"
        color={isExpanded ? 'accentText' : 'mutedText'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.bar,
    padding: SPACING.xs,
  },
  shrinkable: {flexShrink: 1},
  icon: {height: 28, justifyContent: 'center'},
  label: {textAlign: 'center'},
});
