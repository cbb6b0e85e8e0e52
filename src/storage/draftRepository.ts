import type {SqlDatabase, SqlStatement} from '../services/types';
import {sanitizeText} from '../text/passageText';

export interface EditorFields {
  title: string;
  text: string;
}

/** Unsaved Editor text. A null `passageId` is the draft of a new passage. */
export interface DraftRepository {
  getDraft(passageId: string | null): Promise<EditorFields | null>;
  /** Null `fields` deletes the draft. */
  setDraft(
    passageId: string | null,
    fields: EditorFields | null,
  ): Promise<void>;
}

export function createDraftRepository(database: SqlDatabase): DraftRepository {
  return {
    async getDraft(passageId) {
      const [fields] = await database.queryRows<EditorFields>(
        'SELECT title, text FROM editor_draft WHERE passage_id IS ?',
        [passageId],
      );
      return fields ?? null;
    },

    setDraft(passageId, fields) {
      const statements: SqlStatement[] = [
        {
          sql: 'DELETE FROM editor_draft WHERE passage_id IS ?',
          params: [passageId],
        },
      ];
      if (fields) {
        statements.push({
          sql: 'INSERT INTO editor_draft (passage_id, title, text) VALUES (?, ?, ?)',
          params: [
            passageId,
            sanitizeText(fields.title),
            sanitizeText(fields.text),
          ],
        });
      }
      return database.executeTransaction(statements);
    },
  };
}
