import {configure, fireEvent, screen, waitFor} from '@testing-library/dom';
import type {ScenarioDriver} from '../scenarios/types';

const LONG_PRESS_MS = 700;
const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_DISTANCE = 15;

configure({asyncUtilTimeout: 20_000});

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Looks in the open dialog, or else in the visible screen. */
function findControl(name: string): Promise<HTMLElement> {
  return waitFor(() => {
    const scope =
      document.querySelector('[aria-modal]') ?? document.getElementById('app')!;
    const control = [
      ...screen.queryAllByLabelText(name),
      ...screen.queryAllByText(name),
    ].find(element => scope.contains(element) && element.checkVisibility());
    if (!control) {
      throw new Error(`No visible control has name=${name}`);
    }
    return control;
  });
}

async function pressControl(
  name: string,
  durationMs: number,
  swipeStepCount = 0,
): Promise<void> {
  const target = await findControl(name);
  target.scrollIntoView({block: 'nearest'});
  // Lets scroll events and gesture handlers settle; either would cancel the press.
  await waitMilliseconds(100);
  const {x, y, width, height} = target.getBoundingClientRect();
  const event = {
    pointerId: 1,
    pointerType: 'mouse',
    buttons: 1,
    clientX: x + width / 2,
    clientY: y + height / 2,
  };
  fireEvent.pointerDown(target, event);
  fireEvent.mouseDown(target, event);
  for (let stepIndex = 0; stepIndex < swipeStepCount; stepIndex++) {
    event.clientX -= SWIPE_STEP_DISTANCE;
    fireEvent.pointerMove(target, event);
    await waitMilliseconds(16);
  }
  await waitMilliseconds(durationMs);
  fireEvent.pointerUp(target, event);
  fireEvent.mouseUp(target, event);
  fireEvent.click(target, {...event, detail: 1});
}

export const scenarioDriver: ScenarioDriver = {
  async tap(...names) {
    for (const name of names) {
      await pressControl(name, 0);
    }
  },
  longPress: name => pressControl(name, LONG_PRESS_MS),
  swipeLeft: name => pressControl(name, 0, SWIPE_STEP_COUNT),
  async enterText(name, value) {
    fireEvent.change(await findControl(name), {target: {value}});
  },
  async waitForControl(name) {
    await findControl(name);
  },
};
