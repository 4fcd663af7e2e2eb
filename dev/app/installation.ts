import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStorage, SqlStorage } from '@/services'
import { DEV_KEY_PREFIX } from './devControls'

const DATABASE_KEY_PREFIX = 'database:'

/** Storage that survives `removeAppData`, like the device's store account. */
export const devStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(DEV_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(DEV_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(DEV_KEY_PREFIX + key),
}

/** Records the name of each opened database, so that `removeAppData` can delete it. */
export function trackDatabases(sqlStorage: SqlStorage): SqlStorage {
  return {
    async open(name) {
      await devStorage.setItem(DATABASE_KEY_PREFIX + name, name)
      return sqlStorage.open(name)
    },
    async delete(name) {
      await sqlStorage.delete(name)
      await devStorage.removeItem(DATABASE_KEY_PREFIX + name)
    },
  }
}

/** Removes what uninstalling the app removes. No database may be open. */
export async function removeAppData(sqlStorage: SqlStorage): Promise<void> {
  const databasePrefix = DEV_KEY_PREFIX + DATABASE_KEY_PREFIX
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(databasePrefix)) await sqlStorage.delete(key.slice(databasePrefix.length))
    else if (key.startsWith(DEV_KEY_PREFIX)) continue
    await AsyncStorage.removeItem(key)
  }
}
