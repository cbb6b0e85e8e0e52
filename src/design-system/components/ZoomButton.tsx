import type {ReactElement} from 'react';
import type {Zoom} from '../useZoom';
import {IconButton} from './IconButton';

/** The one-finger alternative to pinching. */
export function ZoomButton({
  zoom: {isZoomed, toggleZoom},
}: {
  zoom: Zoom;
}): ReactElement {
  return (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={toggleZoom}
    />
  );
}
