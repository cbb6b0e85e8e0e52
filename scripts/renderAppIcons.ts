import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import type {Page} from '@playwright/test';
import {getChromiumLaunchOptions} from './lib/chromium';

interface IconOutput {
  path: string;
  pixelSize: number;
  /** Selects and shapes the layers of the source SVG. */
  css: string;
}

const SOURCE_PATH = 'assets/app-icon.svg';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** A launcher shows the middle 72 dp of 108 dp; only 66 dp are never masked. */
const ADAPTIVE_CSS = `svg { scale: ${66 / 108}; overflow: visible }`;

const ANDROID_ICONS = [
  {
    name: 'ic_launcher',
    dpSize: 48,
    css: `svg { scale: ${44 / 48}; border-radius: 22% }`,
  },
  {
    name: 'ic_launcher_background',
    dpSize: 108,
    css: `${ADAPTIVE_CSS} #foreground { display: none }`,
  },
  {
    name: 'ic_launcher_foreground',
    dpSize: 108,
    css: `${ADAPTIVE_CSS} #background { display: none }`,
  },
];

const OUTPUTS: IconOutput[] = [
  {
    path: 'ios/Headnote/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    pixelSize: 1024,
    css: '',
  },
  {path: 'assets/app-logo.png', pixelSize: 288, css: ''},
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({name, dpSize, css}) => ({
      path: `android/app/src/main/res/mipmap-${density}/${name}.png`,
      pixelSize: dpSize * scale,
      css,
    })),
  ),
];

async function renderIcon(
  page: Page,
  svg: string,
  {path, pixelSize, css}: IconOutput,
): Promise<void> {
  await page.setViewportSize({width: pixelSize, height: pixelSize});
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
  );
  await page.screenshot({path, omitBackground: true});
}

async function renderAppIcons(): Promise<void> {
  const svg = readFileSync(SOURCE_PATH, 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const output of OUTPUTS) {
      await renderIcon(page, svg, output);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${OUTPUTS.length} icons from ${SOURCE_PATH}`);
}

renderAppIcons();
