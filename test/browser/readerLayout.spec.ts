import {expect} from '@playwright/test';
import fc from 'fast-check';
import {SAMPLE_TEXTS} from '../../dev/sampleTexts';
import {getButton, getCentre, pasteText, test} from './support';

/** Each paragraph starts with its number, so that the position can be read from the screen. */
const LONG_TEXT = Array.from(
  {length: 300},
  (_, index) => `${index}号线的列车很安静`,
).join('\n\n');

/** Returns the lines in view, top first, with their text but not their annotations. */
function listVisibleLines(page) {
  return page.getByTestId('reader-lines').evaluate(list => {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=reader-line]')]
      .map(line => {
        const {top, bottom} = line.getBoundingClientRect();
        const items = [...line.children].filter(
          child => Math.abs(child.getBoundingClientRect().bottom - bottom) < 1,
        );
        return {
          top,
          bottom,
          text: items.map(item => item.textContent).join(''),
        };
      })
      .filter(
        ({top, bottom}) => bottom > viewport.top + 16 && top < viewport.bottom,
      )
      .sort((first, second) => first.top - second.top);
  });
}

async function getTopParagraphNumber(page) {
  return parseInt((await listVisibleLines(page))[0]?.text, 10);
}

async function scrollReader(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
  await expect(page.getByTestId('reader-lines')).not.toHaveJSProperty(
    'scrollTop',
    0,
  );
  // The list corrects its estimated offsets shortly after a scroll ends.
  await page.waitForTimeout(800);
}

async function scrollIntoLongText(page) {
  await pasteText(page, LONG_TEXT);
  await scrollReader(page, 9000);
  await expect.poll(() => getTopParagraphNumber(page)).toBeGreaterThan(20);
  return getTopParagraphNumber(page);
}

/** Taps four times at `point`, calling `onStep` once each tap has taken effect. */
async function runTapCycle(page, point, word, onStep) {
  const reading = page.getByRole('button', {name: word.reading});
  const steps = [
    () => expect(reading).toBeVisible(),
    () =>
      expect(
        getButton(page, new RegExp(`^${word.surface}: .*。$`)),
      ).toBeInViewport({ratio: 0.99}),
    () =>
      expect(
        getButton(page, new RegExp(`^${word.surface}: [a-z]`)),
      ).toBeInViewport({ratio: 0.99}),
    () => expect(reading).toBeHidden(),
  ];
  for (const expectStep of steps) {
    await page.mouse.click(point.x, point.y, {delay: 100});
    await expectStep();
    await onStep?.();
  }
}

test('four taps at one position on the first line run the whole cycle', async ({
  page,
}) => {
  await pasteText(page, SAMPLE_TEXTS.simplified);
  const point = await getCentre(page.getByText('喜', {exact: true}));

  await runTapCycle(page, point, {surface: '喜欢', reading: 'xǐ huan'});
});

test('a tapped word stays where it is through the whole cycle', async ({
  page,
}) => {
  const topNumber = await scrollIntoLongText(page);
  const character = page
    .getByTestId('reader-line')
    .filter({hasText: `${topNumber + 4}号`})
    .getByText('静', {exact: true});
  const point = await getCentre(character);

  await runTapCycle(page, point, {surface: '安静', reading: 'ān jìng'}, () =>
    expect.poll(() => getCentre(character)).toEqual(point),
  );
});

test('random taps change no line break and leave no gap or overlap between lines', async ({
  page,
}) => {
  await page.setViewportSize({width: 390, height: 2400});
  await pasteText(page, SAMPLE_TEXTS.simplified);
  await expect(getButton(page, '递给')).toBeVisible();
  const linesBefore = await listVisibleLines(page);

  for (const [x, y] of fc.sample(
    fc.noBias(fc.tuple(fc.nat(389), fc.integer({min: 110, max: 1100}))),
    {seed: 5, numRuns: 120},
  )) {
    await page.mouse.click(x, y);
  }

  const linesAfter = await listVisibleLines(page);
  expect(linesAfter.at(-1).bottom).toBeGreaterThan(linesBefore.at(-1).bottom);
  expect(linesAfter.map(line => line.text)).toEqual(
    linesBefore.map(line => line.text),
  );
  expect(linesAfter.slice(1).map(line => line.top)).toEqual(
    linesAfter.slice(0, -1).map(line => line.bottom),
  );
});

const POSITION_CHANGES = {
  async 'a size change'(page) {
    await getButton(page, 'Display').click();
    await page.getByRole('slider').click({position: {x: 190, y: 22}});
    await expect(page.getByText('车', {exact: true}).first()).not.toHaveCSS(
      'font-size',
      '24px',
    );
  },
  async 'a rotation'(page) {
    await page.setViewportSize({width: 844, height: 390});
    await expect(page.getByTestId('reader-line').first()).toHaveCSS(
      'width',
      '680px',
    );
  },
  async 'a switch to Cantonese'(page) {
    await getButton(page, 'Mandarin').click();
    await getButton(page, 'Cantonese').waitFor();
  },
  async 'Reveal all pinyin'(page) {
    await getButton(page, 'Reveal all pinyin').click();
    await getButton(page, 'ān jìng').waitFor();
  },
  async 'reopening the passage'(page) {
    await getButton(page, 'Back').click();
    await getButton(page, /^0号线/).click();
  },
};

for (const [description, applyChange] of Object.entries(POSITION_CHANGES)) {
  test(`the same text is at the top after ${description}`, async ({page}) => {
    const topNumber = await scrollIntoLongText(page);

    await applyChange(page);
    await page.waitForTimeout(500);

    await expect.poll(() => getTopParagraphNumber(page)).toBe(topNumber);
  });
}

test('progress reaches 100% at the end of the passage', async ({page}) => {
  await pasteText(page, SAMPLE_TEXTS.simplified);

  await scrollReader(page, 5000);

  await expect(
    page.getByRole('progressbar', {name: 'Reading progress'}),
  ).toHaveAttribute('aria-valuenow', '100');
});

test('a tap on a partly hidden top line brings its pronunciation into view', async ({
  page,
}) => {
  await pasteText(page, SAMPLE_TEXTS.simplified);
  const {x, y} = await getCentre(page.getByText('喜', {exact: true}));
  await scrollReader(page, 20);

  await page.mouse.click(x, y - 20);

  await expect(getButton(page, 'xǐ huan')).toBeInViewport({ratio: 0.99});
});

test('closing a tall entry from its end returns to the word', async ({
  page,
}) => {
  await pasteText(page, `行。\n\n${LONG_TEXT}`);
  await getButton(page, '行').click({delay: 700});
  await page.getByTestId('full-entry').waitFor();
  await scrollReader(page, 300);

  await page.mouse.click(24, 120);

  await expect(page.getByTestId('full-entry')).toBeHidden();
  await expect(getButton(page, '行')).toBeInViewport({ratio: 0.99});
});
