import type {ClipboardService, IncomingContent} from '../../src/services/types';
import type {FakeDevice} from '../device/fakeDevice';
import {encodeBase64} from '../device/pictureContent';

async function readSystemClipboard(): Promise<IncomingContent> {
  const [item] = await navigator.clipboard.read();
  if (item.types.includes('text/plain')) {
    return {
      type: 'text',
      text: await (await item.getType('text/plain')).text(),
    };
  }
  const image = await item.getType('image/png');
  return {
    type: 'imageData',
    base64: encodeBase64(new Uint8Array(await image.arrayBuffer())),
    extension: 'png',
  };
}

/** A sample from the preview's controls is pasted once; otherwise the computer's clipboard is. */
export function createBrowserClipboard(device: FakeDevice): ClipboardService {
  return {
    async readContent() {
      const sample = device.clipboardContent;
      device.clipboardContent = {type: 'empty'};
      return sample.type === 'empty'
        ? readSystemClipboard().catch(() => sample)
        : sample;
    },
    writeText: text => navigator.clipboard.writeText(text),
  };
}
