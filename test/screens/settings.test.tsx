import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {POEM, STORY} from '../../dev/scenarios/samplePassages';
import {THEMES} from '../../src/design-system/themes';
import {
  forceQuitAndRelaunch,
  launchApp,
  pressButtons,
  pressControl,
  queryButton,
} from '../support/testApp';

async function openSettings(seed) {
  const device = await launchApp(seed);
  await pressButtons('Settings');
  return device;
}

test.each([
  ['radio', 'Cantonese', '喜欢 hei2 fun1'],
  ['radio', 'Numbers', '喜欢 xi3 huan5'],
  ['radio', 'Zhuyin', '我 ㄨㄛˇ'],
  ['switch', 'Taiwan readings', '蜗牛 guā niú'],
])('the %s %s changes the sample', async (role, name, expected) => {
  await openSettings();

  await pressControl(role, name);

  expect(screen.getByLabelText(expected)).toBeVisible();
});

describe('in the Reader', () => {
  async function toggleAndTap(switchName, ...words) {
    await openSettings({passages: [STORY]});
    await pressControl('switch', switchName);
    await pressButtons('Back', STORY.title, ...words);
  }

  test('Tone colours colours each syllable by its tone', async () => {
    await toggleAndTap('Tone colours', '喜欢');

    expect(screen.getByText('xǐ')).toHaveStyle({
      color: THEMES.paper.toneColors[2],
    });
    expect(screen.getByText('huan')).toHaveStyle({
      color: THEMES.paper.colors.mutedText,
    });
  });

  test('English is two taps away without the Chinese definition', async () => {
    await toggleAndTap('Show Chinese definition', '喜欢', '喜欢');

    expect(screen.getByText('to like; to be fond of')).toBeVisible();
  });

  test('the third tap hides the word without English', async () => {
    await toggleAndTap('Show English', '喜欢', '喜欢', '喜欢');

    expect(queryButton('xǐ huan')).toBeNull();
  });
});

test('a setting survives a force-quit', async () => {
  const device = await openSettings();
  await pressControl('switch', 'Tone colours');

  await forceQuitAndRelaunch(device);
  await pressButtons('Settings');

  expect(screen.getByRole('switch', {name: 'Tone colours'})).toBeChecked();
});

test('a failed write is reported and the new value stays', async () => {
  const device = await openSettings();
  device.isDiskFull = true;

  await pressControl('switch', 'Tone colours');

  expect(screen.getByRole('alert', {name: /Couldn’t save/})).toBeVisible();
  expect(screen.getByRole('switch', {name: 'Tone colours'})).toBeChecked();
});

test('the system bars follow the Night page colour', async () => {
  const device = await openSettings();
  const setColorScheme = jest.spyOn(device.services.system, 'setColorScheme');
  await pressButtons('Page colour');

  await pressControl('radio', 'Night');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test('Delete all passages deletes after confirmation', async () => {
  await openSettings({passages: [POEM]});

  await pressButtons('Delete all passages', 'Delete all', 'Back');

  expect(screen.getByText('Paste or scan Chinese text to start')).toBeVisible();
});

test('Delete all passages can be cancelled', async () => {
  await openSettings({passages: [POEM]});

  await pressButtons('Delete all passages', 'Cancel', 'Back');

  expect(queryButton(POEM.title)).toBeVisible();
});

describe('About', () => {
  test('shows the version and the privacy statement', async () => {
    await openSettings();

    await pressButtons('About and licences');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    expect(screen.getByText(/never uses the internet/)).toBeVisible();
  });

  test('shows the licence text of a dictionary source', async () => {
    await openSettings();

    await pressButtons(
      'About and licences',
      'Licence of CC-CEDICT: CC BY-SA 4.0',
    );

    expect(
      screen.getAllByText(/Attribution-ShareAlike 4.0 International/)[0],
    ).toBeVisible();
  });
});
