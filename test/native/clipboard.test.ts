import './doubles/install';
import {clipboard} from '../../src/native/clipboard';
import {setClip} from './doubles/clipboard';
import {PLATFORMS, setPlatform} from './doubles/platform';

const BASE64 = btoa('pixels'.repeat(40));
const SCREENSHOT = {mimeType: 'image/png', base64: BASE64};

jest.useFakeTimers();

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);

  test('reads back written text unchanged', async () => {
    clipboard.writeText(' 我喜歡\n看書𠮷 ');

    expect(await clipboard.readContent()).toEqual({
      type: 'text',
      text: ' 我喜歡\n看書𠮷 ',
    });
  });

  test('reports an empty clipboard', async () => {
    expect(await clipboard.readContent()).toEqual({type: 'empty'});
  });

  test('reads an image as base64 without prefix or line breaks', async () => {
    setClip({file: SCREENSHOT});

    expect(await clipboard.readContent()).toEqual({
      type: 'imageData',
      base64: BASE64,
      extension: {android: 'png', ios: 'jpeg'}[platform],
    });
  });

  test('reports a copied document as empty, not as the text "null"', async () => {
    setClip({file: {mimeType: 'application/pdf', base64: BASE64}});

    expect(await clipboard.readContent()).toEqual({type: 'empty'});
  });

  test('reports a rejected read as unreadable', async () => {
    setClip({
      file: SCREENSHOT,
      requestAccess: () => Promise.reject(new Error('EACCES')),
    });

    expect(await clipboard.readContent()).toEqual({type: 'unreadable'});
  });

  test('reports a read that never settles as unreadable after the timeout', async () => {
    setClip({file: SCREENSHOT, requestAccess: () => new Promise(() => {})});

    const content = clipboard.readContent();
    await jest.advanceTimersByTimeAsync(
      {android: 10_000, ios: 120_000}[platform],
    );

    expect(await content).toEqual({type: 'unreadable'});
  });

  test('clears the timeout after a read', async () => {
    await clipboard.readContent();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('with a vector image on Android', () => {
  setPlatform('android');

  test('reports the clipboard as unreadable', async () => {
    setClip({file: {mimeType: 'image/svg+xml', base64: BASE64}});

    expect(await clipboard.readContent()).toEqual({type: 'unreadable'});
  });
});

describe('with the iOS paste prompt', () => {
  setPlatform('ios');

  test('waits a minute for the user to allow pasting', async () => {
    setClip({
      text: '看书',
      requestAccess: () =>
        new Promise(resolve => setTimeout(resolve, 60_000, true)),
    });

    const content = clipboard.readContent();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await content).toEqual({type: 'text', text: '看书'});
  });

  test.each([
    ['text', {text: '看书'}],
    ['an image', {file: SCREENSHOT}],
  ])('reports empty when pasting %s is denied', async (_name, clip) => {
    setClip({...clip, requestAccess: async () => false});

    expect(await clipboard.readContent()).toEqual({type: 'empty'});
  });
});
