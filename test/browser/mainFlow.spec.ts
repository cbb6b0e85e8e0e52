import {expect} from '@playwright/test';
import {getButton, getCentre, openScenario, pasteText, test} from './support';

test('taps on a pasted word show pinyin, then Chinese, then English', async ({
  page,
}) => {
  await pasteText(page, '我喜欢看书');

  await getButton(page, '喜欢').click();
  await expect(getButton(page, 'xǐ huan')).toBeVisible();
  await getButton(page, 'xǐ huan').click();
  await expect(getButton(page, /^喜欢: .*。$/)).toBeVisible();
  await getButton(page, 'xǐ huan').click();
  await expect(page.getByText('to like; to be fond of')).toBeVisible();
});

test('a passage and its annotations survive a reload', async ({page}) => {
  await pasteText(page, '我喜欢看书');
  await getButton(page, '喜欢').click();
  // Unlike SQLite on the phone, the preview's IndexedDB copy is written in the background.
  await page.waitForTimeout(1000);

  await page.reload();
  await getButton(page, '我喜欢看书').click();

  await expect(getButton(page, 'xǐ huan')).toBeVisible();
});

test('on a desktop, a sample from the controls can be pasted', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await page.goto('/');

  await getButton(page, 'Cantonese text').click();
  await getButton(page, 'Paste').click();

  await expect(getButton(page, '鍾意')).toBeVisible();
});

test('a long press opens the full entry beneath the line', async ({page}) => {
  await pasteText(page, '我喜欢看书');

  await getButton(page, '喜欢').click({delay: 700});

  const word = await getButton(page, '喜欢').boundingBox();
  const entry = await page.getByTestId('full-entry').boundingBox();
  expect(entry.y).toBeGreaterThanOrEqual(word.y + word.height);
});

async function swipeRow(page, title) {
  const {x, y} = await getCentre(getButton(page, title));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 140, y, {steps: 10});
  await page.mouse.up();
  await getButton(page, `Delete ${title}`).waitFor();
}

test('swiping a second row closes the first', async ({page}) => {
  await openScenario(page, 'library-rows');
  const closedCentre = await getCentre(getButton(page, '春晓'));
  await swipeRow(page, '春晓');

  await swipeRow(page, '媽媽嘅留言');

  await expect
    .poll(() => getCentre(getButton(page, '春晓')))
    .toEqual(closedCentre);
});

test('a swipe uncovers Delete, which removes the row', async ({page}) => {
  await openScenario(page, 'library-rows');

  await swipeRow(page, '春晓');
  await getButton(page, 'Delete 春晓').click();

  await expect(getButton(page, '春晓')).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeVisible();
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with prefers-reduced-motion: ${reducedMotion}, a panel ${isAnimated ? 'is' : 'is not'} animated`, async ({
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await pasteText(page, '我喜欢看书');
    const recorder = await page.evaluateHandle(() => {
      const state = {hasAnimated: false};
      document.addEventListener('animationstart', () => {
        state.hasAnimated = true;
      });
      return state;
    });

    await getButton(page, 'Display').click();
    await page.getByRole('radio', {name: 'Sepia'}).click();

    expect(await recorder.jsonValue()).toEqual({hasAnimated: isAnimated});
  });
}
