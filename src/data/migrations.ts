import initial from './migrations/0000_initial_schema.sql'

/** drizzle-kit's output, in order. A database's `user_version` counts those that it has. */
export const MIGRATIONS = [initial]
