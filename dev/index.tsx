import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createBrowserDevice} from './browser/browserDevice';
import {PhoneScreen} from './browser/PhoneScreen';
import {PreviewControls} from './browser/PreviewControls';
import {SCENARIOS} from './scenarios/scenarios';
import {seedDevice} from './scenarios/seedDevice';
import type {Scenario} from './scenarios/types';

async function startPreview(): Promise<void> {
  const scenarioName =
    new URLSearchParams(window.location.search).get('scenario') ?? '';
  const scenario: Scenario | undefined = SCENARIOS[scenarioName];
  // A scenario runs in memory and leaves the preview's own data alone.
  const device = await createBrowserDevice(!scenario);
  if (scenario) {
    await seedDevice(device, scenario);
  }

  document.documentElement.classList.toggle(
    'keyboard-shown',
    scenario?.isKeyboardShown ?? false,
  );
  performance.mark('app-start');
  createRoot(document.getElementById('app')!).render(
    <PhoneScreen>
      <App services={device.services} />
    </PhoneScreen>,
  );
  createRoot(document.getElementById('controls')!).render(
    <PreviewControls device={device} scenarioName={scenarioName} />,
  );

  if (scenario?.runSteps) {
    const {scenarioDriver} = await import('./browser/scenarioDriver');
    await scenario.runSteps(scenarioDriver, device);
  }
  document.body.dataset.status = 'ready';
}

startPreview();
