import {Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;

/** Applies to every test in the enclosing `describe` block. */
export function setPlatform(platform: (typeof PLATFORMS)[number]): void {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });
}

export function isAndroid(): boolean {
  return Platform.OS === 'android';
}

/** A rejection as it arrives from a native module. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), {code});
}

/** `NativeEventEmitter` warns about a module that lacks these. */
export const eventEmitterMethods = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
