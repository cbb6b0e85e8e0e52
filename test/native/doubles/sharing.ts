/** What JavaScript sees of ShareActivity.kt and SceneDelegate.swift. */
import {EventEmitter} from 'node:events';
import {AppState, Linking} from 'react-native';
import {CACHE_DIRECTORY, createFile} from './fileSystem';
import {isAndroid} from './platform';

const events = new EventEmitter();
let timestamp = 1_800_000_000_000;

beforeEach(() => {
  events.removeAllListeners();
  for (const {addEventListener} of [AppState, Linking]) {
    (addEventListener as jest.Mock).mockImplementation(events.on.bind(events));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

export function resumeApp(): void {
  events.emit('change', 'background');
  events.emit('change', 'active');
}

export function addInboxFile(
  extension: string,
  content: string | Uint8Array,
): void {
  timestamp += 1;
  createFile(
    `${CACHE_DIRECTORY}/share-inbox/${timestamp}-uuid.${extension}`,
    content,
  );
  resumeApp();
}

/** Until the app listens for URLs, `url` is the one that launches it. */
export function openUrl(url: string): void {
  if (!events.emit('url', {url})) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  }
}

export function sendText(text: string): void {
  if (isAndroid()) {
    addInboxFile('text', text);
  } else {
    openUrl(`headnote://read?text=${encodeURIComponent(text)}`);
  }
}
