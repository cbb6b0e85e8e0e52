import {configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

configure({asyncUtilTimeout: 3000});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
});
