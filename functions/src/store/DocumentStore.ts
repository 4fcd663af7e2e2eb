export interface DocumentTransaction {
  /** Returns each path's data, or undefined where there is none. Reads precede all writes. */
  getAll(paths: string[]): Promise<unknown[]>
  set(path: string, data: object): void
  delete(path: string): void
}

/** The part of Firestore that the server uses. */
export interface DocumentStore {
  /** Reads without a transaction. */
  getAll(paths: string[]): Promise<unknown[]>
  /** May run `work` more than once. Rejects with `unavailable` when contention persists. */
  runTransaction<Result>(
    work: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result>
  /** Deletes every document below `path`, but not the document at `path`. */
  deleteDescendants(path: string): Promise<void>
}
