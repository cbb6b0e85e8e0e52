import {expect} from '@playwright/test';
import {SAMPLE_PICTURES} from '../../dev/pictures/samplePictures';
import {getButton, getCentre, openScenario, test} from './support';

test.describe('with the preview controls', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('7. Screenshot: two selected lines open with their source picture', async ({
    page,
  }) => {
    await page.goto('/');
    await getButton(page, 'Screenshot').click();

    await getButton(page, 'Paste').click();
    await page.getByRole('checkbox', {name: '今天天气很好'}).click();
    await page.getByRole('checkbox', {name: '我们去公园散步'}).click();
    await getButton(page, 'Read selected').click();

    await expect(page.getByTestId('reader-line')).toHaveText([
      '今天天气很好',
      '我们去公园散步',
    ]);
    await expect(getButton(page, 'View source picture')).toBeVisible();
  });

  test('8. Camera denied: the explanation offers Open settings', async ({
    page,
  }) => {
    await page.goto('/');
    await page
      .getByLabel('Camera and Photo return')
      .selectOption('Permission denied');

    await getButton(page, 'Camera').click();

    await expect(getButton(page, 'Open settings')).toBeVisible();
  });
});

test('an unknown pasted picture yields no text', async ({page}) => {
  await page.goto('/');
  await page.evaluate(async () => {
    const blob = await new Promise(resolve =>
      document.createElement('canvas').toBlob(resolve),
    );
    await navigator.clipboard.write([new ClipboardItem({'image/png': blob})]);
  });

  await getButton(page, 'Paste').click();

  await expect(
    page.getByText('No Chinese text found in this picture'),
  ).toBeVisible();
});

test.describe('a box stays on its line of the picture', () => {
  test.use({hasTouch: true});
  const {width, lines} = SAMPLE_PICTURES.menu;
  const {text, box} = lines[2];

  /** Returns the distance in points between the centres of the box and of its text. */
  async function measureMisalignment(page) {
    const image = await page.getByLabel('Your picture').boundingBox();
    const centre = await getCentre(page.getByRole('checkbox', {name: text}));
    const scale = image.width / width;
    return Math.hypot(
      centre.x - image.x - (box.x + box.w / 2) * scale,
      centre.y - image.y - (box.y + box.h / 2) * scale,
    );
  }

  async function measureImageWidth(page) {
    return (await page.getByLabel('Your picture').boundingBox()).width;
  }

  test('after a rotation', async ({page}) => {
    await openScenario(page, 'picture-some-selected');

    await page.setViewportSize({width: 844, height: 390});

    await expect.poll(() => measureImageWidth(page)).toBeLessThan(300);
    expect(await measureMisalignment(page)).toBeLessThan(1);
  });

  test('after a pinch', async ({page, context}) => {
    await openScenario(page, 'picture-some-selected');
    const session = await context.newCDPSession(page);
    const createTouchPoints = spread => [
      {id: 1, x: 195, y: 400 - spread},
      {id: 2, x: 195, y: 400 + spread},
    ];

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: createTouchPoints(40),
    });
    for (let spread = 50; spread <= 160; spread += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: createTouchPoints(spread),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect(getButton(page, 'Zoom out')).toBeVisible();
    expect(await measureImageWidth(page)).toBeGreaterThan(600);
    expect(await measureMisalignment(page)).toBeLessThan(1);
  });
});
