import {test as baseTest, expect} from '@playwright/test';
import {startPreviewServer} from '../../scripts/lib/previewServer';

/** Serves the preview, and fails any test in which the page throws. */
export const test = baseTest.extend({
  async baseURL({browser: _browser}, provideValue) {
    const server = await startPreviewServer();
    await provideValue(server.url);
    server.close();
  },
  async page({page}, provideValue) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await provideValue(page);
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true}).first();
}

export async function openScenario(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`);
  await page.locator('body[data-status=ready]').waitFor();
}

export async function pasteText(page, text) {
  await page.goto('/');
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
  await page.getByTestId('reader-line').first().waitFor();
}

export async function getCentre(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
