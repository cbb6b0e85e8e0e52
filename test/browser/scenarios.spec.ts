import {expect} from '@playwright/test';
import {SCENARIOS} from '../../dev/scenarios/scenarios';
import {openScenario, test} from './support';

for (const scenarioName of Object.keys(SCENARIOS)) {
  test(`${scenarioName} requests nothing beyond the preview's own files`, async ({
    page,
    baseURL,
  }) => {
    const origins = new Set();
    page.on('request', request => origins.add(new URL(request.url()).origin));

    await openScenario(page, scenarioName);
    await page.waitForLoadState('networkidle');

    expect([...origins]).toEqual([baseURL]);
  });
}
