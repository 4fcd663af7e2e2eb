import { open } from '@op-engineering/op-sqlite'
import type { SqlStorage, SqlValue } from '../SqlDriver'

export function createOpSqliteStorage(): SqlStorage {
  return {
    async open(name) {
      const database = open({ name })
      await database.execute('PRAGMA journal_mode = WAL')
      return {
        execute: async (sql, parameters) =>
          (await database.executeRaw(sql, parameters)).rawRows as SqlValue[][],
        close: async () => database.close(),
      }
    },

    // op-sqlite deletes a database, with its WAL files, only through an open connection.
    delete: async (name) => open({ name }).delete(),
  }
}
