export type SqlValue = string | number | null

export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

/** SQLite database files, by name. */
export interface SqlStorage {
  open(name: string): Promise<SqlDriver>
  delete(name: string): Promise<void>
}
