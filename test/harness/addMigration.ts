import { MIGRATIONS } from '@/data/migrations'

const RELEASED_MIGRATION_COUNT = MIGRATIONS.length

afterEach(() => {
  MIGRATIONS.length = RELEASED_MIGRATION_COUNT
})

/** Appends a migration until the end of the test, as an app update would. */
export function addMigration(...statements: string[]) {
  MIGRATIONS.push(statements.join('--> statement-breakpoint'))
}
