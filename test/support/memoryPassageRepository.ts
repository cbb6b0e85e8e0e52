import type {PassageRepository} from '../../src/storage/types';
import {createExcerpt} from '../../src/text/passageText';

/** The simplest implementation of the repository, used as the model for the SQL one. */
export function createMemoryPassageRepository(): PassageRepository {
  let rows = [];
  let nextId = 1;

  const findRow = passageId => rows.find(row => row.id === passageId);
  const updateRow = async (passageId, changes) => {
    Object.assign(findRow(passageId) ?? {}, changes);
  };
  const removeRows = async predicate => {
    rows = rows.filter(row => !predicate(row));
  };

  return {
    async createPassage(draft) {
      const id = String(nextId++);
      const now = Date.now();
      rows.unshift({
        ...draft,
        id,
        readingOffset: 0,
        progress: 0,
        createdAt: now,
        openedAt: now,
        updatedAt: now,
        searchKey: '',
      });
      return id;
    },
    getPassage: async passageId =>
      rows.find(row => row.id === passageId && !row.isDeleted) ?? null,
    listSummaries: async (searchKey, rowLimit) =>
      rows
        .filter(row => !row.isDeleted && row.searchKey.includes(searchKey))
        .slice(0, rowLimit)
        .map(row => ({...row, excerpt: createExcerpt(row.text)})),
    editPassage: (passageId, title, text) =>
      updateRow(passageId, {title, text}),
    renamePassage: (passageId, title) => updateRow(passageId, {title}),
    markOpened: passageId => updateRow(passageId, {openedAt: Date.now()}),
    setPronunciation: (passageId, pronunciation) =>
      updateRow(passageId, {pronunciation}),
    setReadingPosition: updateRow,
    setDeleted: (passageId, isDeleted) => updateRow(passageId, {isDeleted}),
    purgePassage: passageId =>
      removeRows(row => row.id === passageId && row.isDeleted),
    purgeDeletedPassages: () => removeRows(row => row.isDeleted),
    purgeAllPassages: () => removeRows(() => true),
    listImageFileNames: async () =>
      rows.flatMap(row => row.imageFileName ?? []),
    async updateSearchKeys({createSearchKey}) {
      for (const row of rows) {
        row.searchKey = `${await createSearchKey(row.title)}\n${await createSearchKey(row.text)}`;
      }
    },
  };
}
