import {Linking} from 'react-native';
import type {IncomingContent} from '../../services/types';
import type {Inbox, InboxItem} from './types';

const READ_URL = /^headnote:\/\/read\/?(?:\?|$)/i;
const TEXT_PARAMETER = /[?&]text=([^&#]*)/;

/**
 * Throws on malformed percent-encoding. React Native's `URLSearchParams` would
 * cut the text at "=" and replace "+" with a space.
 */
function parseReadUrl(url: string): IncomingContent {
  const encodedText = TEXT_PARAMETER.exec(url)?.[1];
  return encodedText
    ? {type: 'text', text: decodeURIComponent(encodedText)}
    : {type: 'empty'};
}

/** Items from `headnote://read?text=…` URLs on iOS. */
export function createUrlInbox(onChange: () => void): Inbox {
  const items = new Set<InboxItem>();

  function addUrl(url: string | null): void {
    if (!url || !READ_URL.test(url)) {
      return;
    }
    const item: InboxItem = {
      readContent: async () => parseReadUrl(url),
      async discard() {
        items.delete(item);
      },
    };
    items.add(item);
    onChange();
  }

  Linking.getInitialURL().then(addUrl);
  Linking.addEventListener('url', ({url}) => addUrl(url));

  return {listItems: async () => [...items]};
}
