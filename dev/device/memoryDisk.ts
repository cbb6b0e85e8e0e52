import type {Database, SqlJsStatic} from 'sql.js';
import {wrapSqlJsDatabase} from '../../scripts/lib/sqlJsDatabase';
import type {FileStore, Services} from '../../src/services/types';

export interface DiskOptions {
  sqlJs: SqlJsStatic;
  /** The data directory. A restart is a new disk over the same map. */
  files: Map<string, Uint8Array>;
  readAsset(assetName: string): Promise<Uint8Array>;
  getUri(fileName: string): string;
  /** Runs before each write, and throws to make it fail. */
  onBeforeWrite(): void;
  onFileChange?(fileName: string): void;
  /** Decides when a changed database is copied to `files`. By default, at once. */
  scheduleExport?(exportFile: () => void): void;
}

/** sql.js reopens the connection to export it, which resets its pragmas. */
function exportDatabase(connection: Database): Uint8Array {
  const [[foreignKeys]] = connection.exec('PRAGMA foreign_keys')[0].values;
  const bytes = connection.export();
  connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** Stands in for the phone's file system and SQLite. */
export function createMemoryDisk(
  options: DiskOptions,
): Pick<Services, 'fileStore' | 'openDatabase'> {
  const {sqlJs, files, readAsset, getUri, onBeforeWrite, onFileChange} =
    options;
  const {scheduleExport = exportFile => exportFile()} = options;

  function readFile(fileName: string): Uint8Array {
    const bytes = files.get(fileName);
    if (!bytes) {
      throw new Error(`No file has fileName=${fileName}`);
    }
    return bytes;
  }

  function storeFile(fileName: string, bytes: Uint8Array): void {
    files.set(fileName, bytes);
    onFileChange?.(fileName);
  }

  /** A failed write leaves the first half of the file, as an interrupted one does. */
  function writeFile(fileName: string, bytes: Uint8Array): void {
    files.set(fileName, bytes.subarray(0, bytes.length / 2));
    onBeforeWrite();
    storeFile(fileName, bytes);
  }

  function removeFile(fileName: string): void {
    files.delete(fileName);
    onFileChange?.(fileName);
  }

  const fileStore: FileStore = {
    getUri,
    createDirectory: async () => {},
    listFiles: async () => [...files.keys()],
    getByteCount: async fileName => readFile(fileName).length,
    readAssetText: async assetName =>
      new TextDecoder().decode(await readAsset(assetName)),
    copyAsset: async (assetName, fileName) =>
      writeFile(fileName, await readAsset(assetName)),
    deleteFile: async fileName => removeFile(fileName),
    writeBase64: async (fileName, base64) =>
      writeFile(
        fileName,
        Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)),
      ),
    // The stand-in for a temporary file is a name in the same map.
    async importFile(sourceUri, fileName) {
      const bytes = readFile(sourceUri);
      removeFile(sourceUri);
      writeFile(fileName, bytes);
    },
    async renameFile(fileName, newFileName) {
      onBeforeWrite();
      storeFile(newFileName, readFile(fileName));
      removeFile(fileName);
    },
  };

  return {
    fileStore,
    async openDatabase(fileName) {
      const connection = new sqlJs.Database(files.get(fileName));
      const database = wrapSqlJsDatabase(connection);
      return {
        ...database,
        async executeTransaction(statements) {
          onBeforeWrite();
          await database.executeTransaction(statements);
          scheduleExport(() => storeFile(fileName, exportDatabase(connection)));
        },
      };
    },
  };
}
