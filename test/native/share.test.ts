import './doubles/install';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {Share} from 'react-native';
import {createShareService} from '../../src/native/share/shareService';
import type {IncomingContent, ShareService} from '../../src/services/types';
import {listAllFileUris, readUri} from './doubles/fileSystem';
import {PLATFORMS, setPlatform} from './doubles/platform';
import {addInboxFile, openUrl, resumeApp, sendText} from './doubles/sharing';

/** Subscribes, runs `sendItems`, and returns all that the listener was given. */
async function collectContents(
  share: ShareService,
  sendItems?: () => void,
): Promise<IncomingContent[]> {
  const contents: IncomingContent[] = [];
  const unsubscribe = share.subscribe(async content => {
    contents.push(content);
  });
  await flushPromises();
  sendItems?.();
  await flushPromises();
  unsubscribe();
  return contents;
}

function createTextContents(...texts: string[]): IncomingContent[] {
  return texts.map(text => ({type: 'text', text}));
}

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);

  test('opens the share sheet with the text', async () => {
    const openShareSheet = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: 'sharedAction'});
    await createShareService().shareText(`看书 (kàn shū) ${platform}`);

    expect(openShareSheet).toHaveBeenCalledWith({
      message: `看书 (kàn shū) ${platform}`,
    });
  });

  test('delivers the text that launched the app', async () => {
    sendText('看书');

    expect(await collectContents(createShareService())).toEqual(
      createTextContents('看书'),
    );
  });

  test('delivers text exactly as it was sent to the running app', async () => {
    const text = ' 1+1=2 & 100% #1?\r\n\uF900𠮷😀 ';

    expect(
      await collectContents(createShareService(), () => sendText(text)),
    ).toEqual(createTextContents(text));
  });

  test('holds items in order until there is a listener', async () => {
    const share = createShareService();
    ['一', '二', '二', '三'].forEach(sendText);
    await flushPromises();

    expect(await collectContents(share)).toEqual(
      createTextContents('一', '二', '二', '三'),
    );
  });

  test('delivers an item once when the app resumes during the delivery', async () => {
    const contents = await collectContents(createShareService(), () => {
      sendText('看书');
      resumeApp();
    });

    expect(contents).toHaveLength(1);
  });

  test('does not deliver the launch item to a second subscription', async () => {
    sendText('看书');
    const share = createShareService();
    await collectContents(share);

    expect(await collectContents(share)).toEqual([]);
  });

  test('does not call a listener that has unsubscribed', async () => {
    const contents = await collectContents(createShareService());
    sendText('看书');
    await flushPromises();

    expect(contents).toEqual([]);
  });

  test.each([
    [
      'waits for the listener before the next item',
      () => new Promise<void>(() => {}),
      ['一'],
    ],
    [
      'continues with the next item after the listener rejects',
      () => Promise.reject(new Error('ENOSPC')),
      ['一', '二'],
    ],
  ])('%s', async (_name, handleContent, expectedTexts) => {
    const listener = jest.fn(handleContent);
    createShareService().subscribe(listener);
    ['一', '二'].forEach(sendText);
    await flushPromises();

    expect(listener.mock.calls.flat()).toEqual(
      createTextContents(...expectedTexts),
    );
  });
});

describe('with the Android inbox', () => {
  setPlatform('android');

  test('keeps a shared picture while the listener is pending', async () => {
    const listener = jest.fn().mockReturnValue(new Promise(() => {}));
    addInboxFile('image', 'pixels');
    createShareService().subscribe(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledWith({
      type: 'imageFile',
      uri: expect.any(String),
    });
    expect(readUri(listener.mock.lastCall[0].uri)).toBe('pixels');
  });

  test('deletes a picture that the listener did not import', async () => {
    addInboxFile('image', 'pixels');
    await collectContents(createShareService());

    expect(listAllFileUris()).toEqual([]);
  });

  test.each([
    ['a failed copy', 'unreadable', ''],
    ['invalid UTF-8', 'text', Uint8Array.of(0xff)],
  ])('reports %s as unreadable', async (_name, extension, content) => {
    addInboxFile(extension, content);

    expect(await collectContents(createShareService())).toEqual([
      {type: 'unreadable'},
    ]);
  });
});

describe('with the iOS URL scheme', () => {
  setPlatform('ios');

  test.each([
    ['headnote://read?text=1+1=2', createTextContents('1+1=2')],
    ['headnote://read?text=%2541', createTextContents('%41')],
    ['Headnote://read/?context=a&text=%E4%B9%A6&b=c', createTextContents('书')],
    ['headnote://read?text=', [{type: 'empty'}]],
    ['headnote://read', [{type: 'empty'}]],
    ['headnote://read?text=%E4%B9', [{type: 'unreadable'}]],
    ['headnote://reader?text=a', []],
    ['other://read?text=a', []],
  ])('delivers %s as %j', async (url, expectedContents) => {
    openUrl(url);

    expect(await collectContents(createShareService())).toEqual(
      expectedContents,
    );
  });
});
