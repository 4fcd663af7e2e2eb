import { createSqlJsStorage, type DatabaseFiles } from './createSqlJsStorage'

async function createDatabase() {
  const images = new Map<string, Uint8Array>()
  const files: DatabaseFiles = {
    read: async (name) => images.get(name),
    write: async (name, image) => void images.set(name, image),
    delete: async (name) => void images.delete(name),
  }
  const storage = createSqlJsStorage({ files })
  const driver = await storage.open('test')
  await driver.execute('CREATE TABLE notes (text)', [])
  return { storage, driver, reopenAfterReload: () => createSqlJsStorage({ files }).open('test') }
}

const INSERT = 'INSERT INTO notes VALUES (?)'
const SELECT = 'SELECT text FROM notes'

it('when a transaction commits, keeps its rows across a reload', async () => {
  const { driver, reopenAfterReload } = await createDatabase()
  await driver.execute('BEGIN IMMEDIATE', [])
  await driver.execute(INSERT, ['first'])
  await driver.execute(INSERT, ['second'])
  await driver.execute('COMMIT', [])

  expect(await (await reopenAfterReload()).execute(SELECT, [])).toEqual([['first'], ['second']])
})

it('when a reload interrupts a transaction, keeps none of its rows', async () => {
  const { driver, reopenAfterReload } = await createDatabase()
  await driver.execute('BEGIN IMMEDIATE', [])
  await driver.execute(INSERT, ['first'])

  expect(await (await reopenAfterReload()).execute(SELECT, [])).toEqual([])
})

it('when a closed database is opened again, has its rows', async () => {
  const { storage, driver } = await createDatabase()
  await driver.execute(INSERT, ['first'])
  await driver.close()

  expect(await (await storage.open('test')).execute(SELECT, [])).toEqual([['first']])
})

it('when a database is deleted, opens empty after a reload', async () => {
  const { storage, reopenAfterReload } = await createDatabase()
  await storage.delete('test')

  await expect((await reopenAfterReload()).execute(SELECT, [])).rejects.toThrow('no such table')
})
