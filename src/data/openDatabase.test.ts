import type { SqlStorage } from '@/services'
import { createSqlJsStorage } from '@dev/fakes/createSqlJsStorage'
import { addMigration } from '@test/harness/addMigration'
import { setLocalValue } from './localValues'
import { MIGRATIONS } from './migrations'
import { openDatabase } from './openDatabase'

let storage: SqlStorage

const open = async () => openDatabase(await storage.open('test.db'))

const execute = async (sql: string) => (await storage.open('test.db')).execute(sql, [])

const readContents = async () => ({
  version: await execute('PRAGMA user_version'),
  schema: await execute('SELECT sql FROM sqlite_schema'),
  values: await execute('SELECT * FROM local_values'),
})

beforeEach(async () => {
  storage = createSqlJsStorage()
  const database = await open()
  await database.write((connection) => setLocalValue(connection, 'draft:note', 'The sofa.'))
  await database.close()
})

test('when a release adds a migration, applies it once', async () => {
  addMigration('CREATE TABLE added (id text)', "INSERT INTO added VALUES ('first')")

  await open()
  await open()

  expect(await execute('SELECT id FROM added')).toEqual([['first']])
})

test('when a migration fails after a destructive statement, changes nothing', async () => {
  const contents = await readContents()
  addMigration('DROP TABLE local_values', 'SELECT * FROM missing_table')

  await expect(open()).rejects.toThrow('missing_table')

  expect(await readContents()).toEqual(contents)
})

test('when user_version is from a later release, refuses to open and changes nothing', async () => {
  await execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
  const contents = await readContents()

  await expect(open()).rejects.toThrow('exceeds the latest migration')

  expect(await readContents()).toEqual(contents)
})
