import {Appearance, Linking} from 'react-native';
import {system} from '../../src/native/system';

test('opens the settings page of the app', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)(
  'applies the colour scheme %s as %s',
  (colorScheme, expectedStyle) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    system.setColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedStyle);
  },
);
