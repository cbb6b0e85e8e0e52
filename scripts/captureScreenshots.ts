// Usage: npm run screenshots -- [--size WIDTHxHEIGHT] [SCENARIO_PREFIX...]
import {parseArgs} from 'node:util';
import {chromium, type Page} from '@playwright/test';
import {SCENARIOS} from '../dev/scenarios/scenarios';
import {getChromiumLaunchOptions} from './lib/chromium';
import {startPreviewServer} from './lib/previewServer';
import {runScript} from './lib/runScript';

const DEFAULT_SIZE = '390x844';
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Covers the first dictionary load and the longest animation. */
const SETTLE_TIME_MS = 1200;

async function captureScenario(
  page: Page,
  scenarioName: string,
  outputDirectory: string,
): Promise<void> {
  await page.goto(`/?scenario=${scenarioName}`);
  await page.locator('body[data-status=ready]').waitFor();
  await page.waitForTimeout(SETTLE_TIME_MS);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(200);
    await page.screenshot({
      path: `${outputDirectory}/${scenarioName}-${colorScheme}.png`,
    });
  }
}

runScript(async () => {
  const {values, positionals: prefixes} = parseArgs({
    allowPositionals: true,
    options: {size: {type: 'string'}},
  });
  const [width, height] = (values.size ?? DEFAULT_SIZE).split('x').map(Number);
  const outputDirectory = values.size
    ? `build/screenshots/${values.size}`
    : 'build/screenshots';
  const scenarioNames = Object.keys(SCENARIOS).filter(
    name =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );

  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = await startPreviewServer();
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: {width, height},
      deviceScaleFactor: 2,
    });
    page.on('pageerror', error =>
      console.error(`${page.url()}: ${error.message.split('\n')[0]}`),
    );
    for (const scenarioName of scenarioNames) {
      await captureScenario(page, scenarioName, outputDirectory);
    }
  } finally {
    await browser.close();
    server.close();
  }
  console.log(
    `Captured ${scenarioNames.length} scenarios in ${outputDirectory}`,
  );
});
