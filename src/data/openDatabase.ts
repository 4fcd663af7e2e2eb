import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SqlDriver } from '@/services'
import { MIGRATIONS } from './migrations'

export type Connection = SqliteRemoteDatabase

/**
 * One SQLite connection, used by one caller at a time. `work` must use only the connection that
 * it is given: calling the database from inside it deadlocks.
 */
export interface Database {
  read<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>
  /** Runs `work` in a transaction, which is rolled back if it throws. */
  write<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}

async function runTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE', [])
  try {
    const result = await work()
    await driver.execute('COMMIT', [])
    return result
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and refuses to again.
    await driver.execute('ROLLBACK', []).catch(() => undefined)
    throw error
  }
}

async function migrate(driver: SqlDriver): Promise<void> {
  const version = Number((await driver.execute('PRAGMA user_version', []))[0]?.[0])
  // Writing with an older schema could corrupt what a later release stored.
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} exceeds the latest migration, ${MIGRATIONS.length}`)
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue
    await runTransaction(driver, async () => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await driver.execute(statement, [])
      }
      await driver.execute(`PRAGMA user_version = ${index + 1}`, [])
    })
  }
}

/** Migrates the database. A failed migration is rolled back, and the driver is closed. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await migrate(driver)
  } catch (error) {
    await driver.close()
    throw error
  }

  const connection = drizzle(async (sql, parameters, method) => {
    const rows = await driver.execute(sql, parameters)
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
  const mutex = new Mutex()

  return {
    read: (work) => mutex.runExclusive(() => work(connection)),
    write: (work) => mutex.runExclusive(() => runTransaction(driver, () => work(connection))),
    close: () => mutex.runExclusive(() => driver.close()),
  }
}
