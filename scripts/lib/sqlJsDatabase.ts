import type {Database} from 'sql.js';
import type {SqlDatabase, SqlValue} from '../../src/services/types';

/** Adapts a sql.js connection for the scripts, the preview and the tests. */
export function wrapSqlJsDatabase(connection: Database): SqlDatabase {
  return {
    async queryRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const statement = connection.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeTransaction(statements) {
      connection.run('BEGIN');
      try {
        for (const {sql, params = []} of statements) {
          connection.run(sql, params);
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },

    close: () => connection.close(),
  };
}
