import type {Dictionary} from '../../../dictionary/types';
import type {Passage, ReadingChoice, TapState} from '../../../storage/types';
import type {Runtime} from '../../../stores/runtime';
import type {AnnotatedText, Token} from '../../../text/types';
import {findSpanIndex} from './offsets';
import {createLookup, findChosenEntry, type WordState} from './wordState';

export interface ReaderContent {
  annotatedText: AnnotatedText;
  /** Keyed by token index. */
  words: Record<number, WordState>;
  isAllRevealed: boolean;
  hasDictionaryError: boolean;
}

type ContentDependencies = Pick<
  Runtime,
  'annotations' | 'tokenCache' | 'loadDictionary'
>;

export function createPlainContent(
  text: string,
): Omit<ReaderContent, 'hasDictionaryError'> {
  const token: Token = {
    start: 0,
    end: text.length,
    surface: text,
    isWord: false,
    isCollapsed: false,
    entryIds: [],
    frequencyBand: 0,
    pinyin: null,
    taiwanPinyin: null,
    jyutping: null,
  };
  return {
    annotatedText: {
      tokens: [token],
      script: 'mixed',
      assumedPronunciation: null,
    },
    words: {},
    isAllRevealed: false,
  };
}

async function loadAnnotatedText(
  {tokenCache, loadDictionary}: ContentDependencies,
  passage: Passage,
): Promise<AnnotatedText> {
  const {text, pronunciation} = passage;
  const dictionary = await loadDictionary();
  // The cache only saves time, so the passage opens even if it fails.
  const cachedText = await tokenCache
    .getTokens(passage, dictionary.version)
    .catch(() => null);
  if (
    cachedText &&
    (cachedText.assumedPronunciation ?? pronunciation) === pronunciation
  ) {
    return cachedText;
  }
  const annotatedText = await dictionary.annotateText(text, pronunciation);
  tokenCache
    .setTokens(passage, dictionary.version, annotatedText)
    .catch(() => {});
  return annotatedText;
}

/** Assigns each stored state to the token that now contains its offset. */
async function restoreWords(
  dictionary: Dictionary,
  {tokens, script}: AnnotatedText,
  tapStates: TapState[],
  choices: ReadingChoice[],
): Promise<Record<number, WordState>> {
  const words: Record<number, WordState> = {};
  const choiceByIndex = new Map(
    choices.map(choice => [findSpanIndex(tokens, choice.start), choice]),
  );
  const lookupIndexes = new Set(choiceByIndex.keys());
  for (const {start, layer} of tapStates) {
    const tokenIndex = findSpanIndex(tokens, start);
    words[tokenIndex] ??= {layer};
    if (layer > 1) {
      lookupIndexes.add(tokenIndex);
    }
  }

  const entryIds = [
    ...new Set(
      [...lookupIndexes].flatMap(tokenIndex => tokens[tokenIndex].entryIds),
    ),
  ];
  const loadedEntries = await dictionary.getEntries(entryIds, script);
  const entryById = Object.fromEntries(
    loadedEntries.map(entry => [entry.id, entry]),
  );
  for (const tokenIndex of lookupIndexes) {
    const token = tokens[tokenIndex];
    const entries = token.entryIds.map(entryId => entryById[entryId]);
    const choice = choiceByIndex.get(tokenIndex);
    const lookup = createLookup(
      token,
      entries,
      choice && findChosenEntry(entries, choice),
    );
    words[tokenIndex] = {...words[tokenIndex], lookup};
  }
  return words;
}

/** Returns plain text if the dictionary fails. Rejects if the stored annotations cannot be read. */
export async function loadReaderContent(
  dependencies: ContentDependencies,
  passage: Passage,
): Promise<ReaderContent> {
  const {annotations, loadDictionary} = dependencies;
  const [annotatedText, {isAllRevealed, tapStates}, choices] =
    await Promise.all([
      loadAnnotatedText(dependencies, passage).catch(() => null),
      annotations.getLayers(passage.id),
      annotations.listReadingChoices(passage.id),
    ]);
  if (!annotatedText) {
    return {...createPlainContent(passage.text), hasDictionaryError: true};
  }
  return {
    // immer does not traverse an object that is already frozen.
    annotatedText: Object.freeze(annotatedText),
    words: await restoreWords(
      await loadDictionary(),
      annotatedText,
      tapStates,
      choices,
    ),
    isAllRevealed,
    hasDictionaryError: false,
  };
}
