import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSharedStyles} from '../sharedStyles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const sharedStyles = useSharedStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && sharedStyles.pressed,
        pressableProps.disabled && sharedStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
