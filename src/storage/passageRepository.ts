import type {SqlDatabase, SqlStatement, SqlValue} from '../services/types';
import {mapOffsetThroughEdit} from '../text/offsetMapping';
import {createExcerpt} from '../text/passageText';
import {listSummaries, updateSearchKeys} from './passageSearch';
import type {Passage, PassageRepository} from './types';
import {generateUuid} from './uuid';

function createRenameStatements(
  passageId: string,
  title: string,
): SqlStatement[] {
  return [
    {
      sql: 'UPDATE passage SET title = ?, updated_at = ? WHERE id = ?',
      params: [title, Date.now(), passageId],
    },
    {
      sql: 'DELETE FROM passage_search WHERE passage_id = ?',
      params: [passageId],
    },
  ];
}

function createTextChangeStatements(
  {id: passageId, readingOffset, text: oldText}: Passage,
  text: string,
): SqlStatement[] {
  const params = [passageId];
  return [
    {
      sql: 'UPDATE passage_text SET text = ? WHERE passage_id = ?',
      params: [text, passageId],
    },
    {
      sql: 'UPDATE passage SET excerpt = ?, reading_offset = ?, is_all_revealed = 0 WHERE id = ?',
      params: [
        createExcerpt(text),
        mapOffsetThroughEdit(readingOffset, oldText, text),
        passageId,
      ],
    },
    {sql: 'DELETE FROM token_cache WHERE passage_id = ?', params},
    {sql: 'DELETE FROM tap_state WHERE passage_id = ?', params},
    {sql: 'DELETE FROM reading_choice WHERE passage_id = ?', params},
  ];
}

export function createPassageRepository(
  database: SqlDatabase,
): PassageRepository {
  function executeStatement(sql: string, ...params: SqlValue[]): Promise<void> {
    return database.executeTransaction([{sql, params}]);
  }

  async function getPassage(passageId: string): Promise<Passage | null> {
    const [passage] = await database.queryRows<Passage>(
      `SELECT id, title, text, source, image_file_name AS imageFileName,
              pronunciation, reading_offset AS readingOffset, progress,
              created_at AS createdAt, opened_at AS openedAt, updated_at AS updatedAt
       FROM passage JOIN passage_text ON passage_id = id
       WHERE id = ? AND is_deleted = 0`,
      [passageId],
    );
    return passage ?? null;
  }

  return {
    getPassage,
    listSummaries: (searchKey, rowLimit) =>
      listSummaries(database, searchKey, rowLimit),
    updateSearchKeys: encoder => updateSearchKeys(database, encoder),

    async createPassage({title, text, source, imageFileName, pronunciation}) {
      const passageId = await generateUuid(database);
      const now = Date.now();
      await database.executeTransaction([
        {
          sql: `INSERT INTO passage (id, title, excerpt, source, image_file_name,
                  pronunciation, created_at, opened_at, updated_at)
                VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          params: [
            passageId,
            title,
            createExcerpt(text),
            source,
            imageFileName,
            pronunciation,
            now,
            now,
            now,
          ],
        },
        {
          sql: 'INSERT INTO passage_text (passage_id, text) VALUES (?, ?)',
          params: [passageId, text],
        },
      ]);
      return passageId;
    },

    async editPassage(passageId, title, text) {
      const passage = await getPassage(passageId);
      if (!passage) {
        throw new Error(`No passage has passageId=${passageId}`);
      }
      await database.executeTransaction([
        ...createRenameStatements(passageId, title),
        ...(text === passage.text
          ? []
          : createTextChangeStatements(passage, text)),
      ]);
    },

    renamePassage: (passageId, title) =>
      database.executeTransaction(createRenameStatements(passageId, title)),

    markOpened: passageId =>
      executeStatement(
        'UPDATE passage SET opened_at = ? WHERE id = ?',
        Date.now(),
        passageId,
      ),

    setPronunciation: (passageId, pronunciation) =>
      executeStatement(
        'UPDATE passage SET pronunciation = ? WHERE id = ?',
        pronunciation,
        passageId,
      ),

    setReadingPosition: (passageId, {readingOffset, progress}) =>
      executeStatement(
        'UPDATE passage SET reading_offset = ?, progress = ? WHERE id = ?',
        readingOffset,
        progress,
        passageId,
      ),

    setDeleted: (passageId, isDeleted) =>
      executeStatement(
        'UPDATE passage SET is_deleted = ? WHERE id = ?',
        Number(isDeleted),
        passageId,
      ),

    purgePassage: passageId =>
      executeStatement(
        'DELETE FROM passage WHERE id = ? AND is_deleted = 1',
        passageId,
      ),

    purgeDeletedPassages: () =>
      executeStatement('DELETE FROM passage WHERE is_deleted = 1'),

    purgeAllPassages: () =>
      database.executeTransaction([
        {sql: 'DELETE FROM passage'},
        {sql: 'DELETE FROM editor_draft'},
      ]),

    async listImageFileNames() {
      const rows = await database.queryRows<{fileName: string}>(
        'SELECT image_file_name AS fileName FROM passage WHERE image_file_name IS NOT NULL',
      );
      return rows.map(row => row.fileName);
    },
  };
}
