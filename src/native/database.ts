import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import type {
  BatchQueryCommand,
  NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import {createTaskQueue} from '../services/taskQueue';
import type {EnqueueTask} from '../services/taskQueue';
import type {SqlDatabase, SqlStatement, SqlValue} from '../services/types';
import {DATA_DIRECTORY_NAME} from './fileSystem';

/**
 * nitro-sqlite allows one connection for each file and throws if it is closed
 * while busy, so opening and closing share a queue with the statements.
 */
interface DatabaseFile {
  enqueueTask: EnqueueTask;
  connection: NitroSQLiteConnection | null;
}

const filesByName = new Map<string, DatabaseFile>();

function getDatabaseFile(fileName: string): DatabaseFile {
  const file = filesByName.get(fileName) ?? {
    enqueueTask: createTaskQueue(),
    connection: null,
  };
  filesByName.set(fileName, file);
  return file;
}

function openConnection(fileName: string): NitroSQLiteConnection {
  const options = {name: fileName, location: DATA_DIRECTORY_NAME};
  try {
    return open(options);
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection has outlived a JavaScript reload.
    NitroSQLite.native.close(fileName);
    return open(options);
  }
}

function closeConnection(file: DatabaseFile): void {
  file.connection?.close();
  file.connection = null;
}

function createBatchCommand({sql, params}: SqlStatement): BatchQueryCommand {
  // nitro-sqlite reads `params: []` as zero parameter sets and skips the command.
  return params?.length ? {query: sql, params} : {query: sql};
}

export async function openDatabase(fileName: string): Promise<SqlDatabase> {
  const file = getDatabaseFile(fileName);
  const connection = await file.enqueueTask(() => {
    // Android remounts the app in the same runtime when it recreates the activity.
    closeConnection(file);
    file.connection = openConnection(fileName);
    return file.connection;
  });

  return {
    queryRows: <Row>(sql: string, params?: SqlValue[]) =>
      file.enqueueTask(async () => {
        const {rows} = await connection.executeAsync(sql, params);
        return rows._array as Row[];
      }),

    executeTransaction: statements =>
      file.enqueueTask(async () => {
        // nitro-sqlite rejects an empty batch.
        if (statements.length > 0) {
          await connection.executeBatchAsync(
            statements.map(createBatchCommand),
          );
        }
      }),

    close() {
      file.enqueueTask(() => {
        if (file.connection === connection) {
          closeConnection(file);
        }
      });
    },
  };
}
