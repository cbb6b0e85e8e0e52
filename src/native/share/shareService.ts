import {Platform, Share} from 'react-native';
import {createTaskQueue} from '../../services/taskQueue';
import type {IncomingContent, ShareService} from '../../services/types';
import {createFileInbox} from './fileInbox';
import {createUrlInbox} from './urlInbox';

type ShareListener = Parameters<ShareService['subscribe']>[0];

const UNREADABLE_CONTENT: IncomingContent = {type: 'unreadable'};

/** Items wait in the inbox until there is a listener. The latest listener gets them. */
export function createShareService(): ShareService {
  let activeListener: ShareListener | null = null;
  const enqueueTask = createTaskQueue();
  const inbox =
    Platform.OS === 'android'
      ? createFileInbox(scheduleDelivery)
      : createUrlInbox(scheduleDelivery);

  async function deliverItems(): Promise<void> {
    for (const item of await inbox.listItems()) {
      const content = await item.readContent().catch(() => UNREADABLE_CONTENT);
      if (!activeListener) {
        return;
      }
      // An item that makes the listener reject is discarded too, or it would repeat.
      await Promise.allSettled([activeListener(content)]);
      await item.discard();
    }
  }

  function scheduleDelivery(): void {
    enqueueTask(deliverItems);
  }

  return {
    async shareText(text) {
      await Share.share({message: text});
    },

    subscribe(listener) {
      activeListener = listener;
      scheduleDelivery();
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
