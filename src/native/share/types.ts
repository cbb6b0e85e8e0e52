import type {IncomingContent} from '../../services/types';

export interface InboxItem {
  readContent(): Promise<IncomingContent>;
  discard(): Promise<void>;
}

/** Holds what other apps have sent until each item is discarded. */
export interface Inbox {
  /** Oldest first. */
  listItems(): Promise<InboxItem[]>;
}
