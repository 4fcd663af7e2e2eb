import initSqlJs, { type Database, type SqlJsConfig } from 'sql.js'
import type { SqlDriver, SqlStorage, SqlValue } from '@/services'

/** Where database images are kept between processes. */
export interface DatabaseFiles {
  read(name: string): Promise<Uint8Array | undefined>
  write(name: string, image: Uint8Array): Promise<void>
  delete(name: string): Promise<void>
}

interface SqlJsStorageOptions {
  /** Without it, the databases last as long as the returned storage. */
  files?: DatabaseFiles
  sqlJsConfig?: SqlJsConfig
}

const BEGIN_PATTERN = /^\s*begin\b/i
const END_PATTERN = /^\s*(commit|end|rollback(?!\s+to\b))\b/i
const READ_PATTERN = /^\s*(select|explain)\b/i

function runStatement(database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, parameters)
  try {
    const rows: SqlValue[][] = []
    while (statement.step()) rows.push(statement.get() as SqlValue[])
    return rows
  } finally {
    statement.free()
  }
}

/** `export()` reopens the database, which resets the connection's `foreign_keys` setting. */
function exportImage(database: Database): Uint8Array {
  const foreignKeys = runStatement(database, 'PRAGMA foreign_keys', [])[0]?.[0]
  const image = database.export()
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`)
  return image
}

function createDriver(database: Database, persist: () => Promise<void>): SqlDriver {
  let isInTransaction = false
  let isClosed = false

  return {
    async execute(sql, parameters) {
      if (isClosed) throw new Error('The database connection is closed')
      const rows = runStatement(database, sql, parameters)
      if (BEGIN_PATTERN.test(sql)) isInTransaction = true
      if (END_PATTERN.test(sql)) isInTransaction = false
      // Exporting inside a transaction would roll it back.
      if (!isInTransaction && !READ_PATTERN.test(sql)) await persist()
      return rows
    },

    async close() {
      if (isInTransaction) database.run('ROLLBACK')
      isInTransaction = false
      isClosed = true
    },
  }
}

/** SQLite compiled to WebAssembly, for Jest and the browser preview. */
export function createSqlJsStorage({ files, sqlJsConfig }: SqlJsStorageOptions = {}): SqlStorage {
  const databases = new Map<string, Promise<Database>>()

  async function loadDatabase(name: string): Promise<Database> {
    const sqlJs = await initSqlJs(sqlJsConfig)
    return new sqlJs.Database(await files?.read(name))
  }

  return {
    async open(name) {
      const pendingDatabase = databases.get(name) ?? loadDatabase(name)
      databases.set(name, pendingDatabase)
      const database = await pendingDatabase
      return createDriver(database, async () => files?.write(name, exportImage(database)))
    },

    async delete(name) {
      const database = await databases.get(name)
      databases.delete(name)
      database?.close()
      await files?.delete(name)
    },
  }
}
