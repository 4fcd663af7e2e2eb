import type { Services } from '@/services'

/** While `pattern` is set, matching statements fail on each database that is opened afterwards. */
export function createSqlFault({ sqlStorage }: Pick<Services, 'sqlStorage'>) {
  const fault = { pattern: null as RegExp | null }
  const { open } = sqlStorage

  sqlStorage.open = async (name) => {
    const driver = await open(name)
    return {
      close: driver.close,
      async execute(sql, parameters) {
        if (fault.pattern?.test(sql)) throw new Error('SQLITE_FULL: database or disk is full')
        return driver.execute(sql, parameters)
      },
    }
  }
  return fault
}
