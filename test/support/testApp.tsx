import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import type {Seed} from '../../dev/scenarios/types';
import {createTestDevice} from './testDevice';

const SCREEN_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Runs timers for `durationMs` and lets the promises that they start settle. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderApp(device) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

export async function launchApp(seed: Seed = {}) {
  const device = await createTestDevice(seed);
  await renderApp(device);
  return device;
}

/** As in a force-quit, nothing that the app does while it closes reaches the disk. */
export async function forceQuitAndRelaunch(device) {
  const filesAtQuit = new Map(device.files);
  screen.unmount();
  await advanceTime(10_000);
  device.files.clear();
  filesAtQuit.forEach((bytes, fileName) => device.files.set(fileName, bytes));
  await renderApp(device);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function longPressButton(name) {
  fireEvent(await screen.findByRole('button', {name}), 'longPress');
  await advanceTime();
}

export async function runAccessibilityAction(name, actionName) {
  fireEvent(await screen.findByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Launches the app and pastes `text`. */
export async function launchAndPaste(text, seed: Seed = {}) {
  const device = await launchApp(seed);
  device.clipboardContent = {type: 'text', text};
  await pressButtons('Paste');
  return device;
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}
