import type { DatabaseFiles } from './createSqlJsStorage'

const STORE_NAME = 'images'

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('heartwood-sqlite')
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME)
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}

/** Keeps the preview's database images across reloads. A write resolves once it is committed. */
export function createIndexedDbFiles(): DatabaseFiles {
  const pendingDatabase = openDatabase()

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await pendingDatabase).transaction(STORE_NAME, 'readwrite')
    const request = createRequest(transaction.objectStore(STORE_NAME))
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result)
      transaction.onabort = () => reject(transaction.error)
    })
  }

  return {
    read: (name) => runRequest((store) => store.get(name)),
    write: async (name, image) => void (await runRequest((store) => store.put(image, name))),
    delete: (name) => runRequest((store) => store.delete(name)),
  }
}
