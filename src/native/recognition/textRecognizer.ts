import {Platform} from 'react-native';
import type {TextRecognizer} from '../../services/types';
import {recognizeWithMlKit} from './mlKit';
import {recognizeWithVision} from './vision';

/** ML Kit reports usage metrics, and only Android can deny it the network. */
export const textRecognizer: TextRecognizer = {
  recognise: imageUri =>
    Platform.OS === 'android'
      ? recognizeWithMlKit(imageUri)
      : recognizeWithVision(imageUri),
};
