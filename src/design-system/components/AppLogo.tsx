import type {ReactElement} from 'react';
import {Image} from 'react-native';

const CORNER_RADIUS_RATIO = 0.225;

export function AppLogo({size}: {size: number}): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/app-logo.png')}
      style={{
        width: size,
        height: size,
        borderRadius: CORNER_RADIUS_RATIO * size,
      }}
    />
  );
}
