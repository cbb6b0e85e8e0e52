import type {IconName} from '../../../design-system/components/Icon';
import type {PassageSource} from '../../../storage/types';

interface SourceDetails {
  icon: IconName;
  buttonLabel: string;
  buttonHint: string;
  /** How a screen reader describes a passage from this source. */
  description: string;
}

export const SOURCE_DETAILS: Record<PassageSource, SourceDetails> = {
  paste: {
    icon: 'content-paste',
    buttonLabel: 'Paste',
    buttonHint: 'Text or a screenshot',
    description: 'Pasted',
  },
  typed: {
    icon: 'keyboard-outline',
    buttonLabel: 'Type',
    buttonHint: 'Write it yourself',
    description: 'Typed',
  },
  camera: {
    icon: 'camera-outline',
    buttonLabel: 'Camera',
    buttonHint: 'A page, menu or sign',
    description: 'From the camera',
  },
  photo: {
    icon: 'image-outline',
    buttonLabel: 'Photo',
    buttonHint: 'From your pictures',
    description: 'From a photo',
  },
};
