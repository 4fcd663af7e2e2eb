import type { Persistence } from 'firebase/auth'
import type { KeyValueStorage } from '@/services'

/** Stands in for `getReactNativePersistence`, which Auth's browser and Node builds lack. */
export function createStoragePersistence(storage: KeyValueStorage): Persistence {
  return class StoragePersistence {
    static readonly type = 'LOCAL'
    readonly type = 'LOCAL'
    _isAvailable = async (): Promise<boolean> => true
    _get = async (key: string): Promise<unknown> =>
      JSON.parse((await storage.getItem(key)) ?? 'null')
    _set = (key: string, value: unknown): Promise<void> =>
      storage.setItem(key, JSON.stringify(value))
    _remove = (key: string): Promise<void> => storage.removeItem(key)
    _addListener = (): void => undefined
    _removeListener = (): void => undefined
  }
}
