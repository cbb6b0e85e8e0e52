import type {SqlDatabase, SqlStatement} from '../services/types';
import type {AnnotationRepository, TapState} from './types';

export function createAnnotationRepository(
  database: SqlDatabase,
): AnnotationRepository {
  return {
    async getLayers(passageId) {
      const revealedRows = await database.queryRows(
        'SELECT id FROM passage WHERE id = ? AND is_all_revealed = 1',
        [passageId],
      );
      const tapStates = await database.queryRows<TapState>(
        'SELECT start, layer FROM tap_state WHERE passage_id = ? ORDER BY start',
        [passageId],
      );
      return {isAllRevealed: revealedRows.length > 0, tapStates};
    },

    replaceLayers: (passageId, {isAllRevealed, tapStates}) =>
      database.executeTransaction([
        {
          sql: 'UPDATE passage SET is_all_revealed = ? WHERE id = ?',
          params: [Number(isAllRevealed), passageId],
        },
        {
          sql: 'DELETE FROM tap_state WHERE passage_id = ?',
          params: [passageId],
        },
        {
          sql: `INSERT INTO tap_state (passage_id, start, layer)
                SELECT ?, value ->> 'start', value ->> 'layer' FROM json_each(?)`,
          params: [passageId, JSON.stringify(tapStates)],
        },
      ]),

    setLayer(passageId, {start, end}, layer) {
      const statements: SqlStatement[] = [
        {
          sql: 'DELETE FROM tap_state WHERE passage_id = ? AND start >= ? AND start < ?',
          params: [passageId, start, end],
        },
      ];
      if (layer !== null) {
        statements.push({
          sql: 'INSERT INTO tap_state (passage_id, start, layer) VALUES (?, ?, ?)',
          params: [passageId, start, layer],
        });
      }
      return database.executeTransaction(statements);
    },

    listReadingChoices: passageId =>
      database.queryRows(
        `SELECT start, traditional, pinyin, jyutping, gloss
         FROM reading_choice WHERE passage_id = ? ORDER BY start`,
        [passageId],
      ),

    setReadingChoice: (
      passageId,
      {start, end},
      {traditional, pinyin, jyutping, gloss},
    ) =>
      database.executeTransaction([
        {
          sql: 'DELETE FROM reading_choice WHERE passage_id = ? AND start >= ? AND start < ?',
          params: [passageId, start, end],
        },
        {
          sql: `INSERT INTO reading_choice (passage_id, start, traditional, pinyin, jyutping, gloss)
                VALUES (?, ?, ?, ?, ?, ?)`,
          params: [passageId, start, traditional, pinyin, jyutping, gloss],
        },
      ]),
  };
}
