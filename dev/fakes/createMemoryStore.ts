import { Mutex } from 'async-mutex'
import type { DocumentStore } from '@functions/store'

export interface MemoryStore extends DocumentStore {
  /** Returns the path and data of every document whose path starts with `pathPrefix`. */
  listDocuments(pathPrefix: string): [path: string, data: unknown][]
  /** Document reads and writes so far, counted as Firestore bills them. */
  operationCounts: { reads: number; writes: number }
}

/** Firestore refuses `undefined`, which `JSON.stringify` would drop silently. */
function serializeDocument(data: object): string {
  return JSON.stringify(data, (key, value: unknown) => {
    if (value === undefined) throw new Error(`Document field ${key} is undefined`)
    return value
  })
}

/** A `DocumentStore` whose transactions run one at a time. */
export function createMemoryStore(): MemoryStore {
  const documents = new Map<string, string>()
  const mutex = new Mutex()
  const operationCounts = { reads: 0, writes: 0 }

  async function getAll(paths: string[]): Promise<unknown[]> {
    operationCounts.reads += paths.length
    return paths.map((path) => {
      const json = documents.get(path)
      return json === undefined ? undefined : JSON.parse(json)
    })
  }

  function listPaths(pathPrefix: string): string[] {
    return [...documents.keys()].filter((path) => path.startsWith(pathPrefix))
  }

  return {
    operationCounts,
    getAll,

    runTransaction: (work) =>
      mutex.runExclusive(async () => {
        const writes = new Map<string, string | null>()
        const result = await work({
          getAll(paths) {
            if (writes.size > 0) throw new Error('Transaction read after a write')
            return getAll(paths)
          },
          set: (path, data) => writes.set(path, serializeDocument(data)),
          delete: (path) => writes.set(path, null),
        })
        for (const [path, json] of writes) {
          if (json === null) documents.delete(path)
          else documents.set(path, json)
        }
        operationCounts.writes += writes.size
        return result
      }),

    async deleteDescendants(parentPath) {
      for (const path of listPaths(`${parentPath}/`)) documents.delete(path)
    },

    listDocuments: (pathPrefix) =>
      listPaths(pathPrefix).map((path) => [path, JSON.parse(documents.get(path) ?? 'null')]),
  }
}
