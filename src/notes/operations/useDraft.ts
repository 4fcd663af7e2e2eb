import { useEffect, useState } from 'react'
import { getLocalValue, removeLocalValue, setLocalValue } from '@/data'
import { useSession } from '@/session'

export interface Draft<Value> {
  value: Value
  /** False until the stored draft has been read. Do not accept input before then. */
  isLoaded: boolean
  /** Whether `value` was typed or restored, as opposed to being `initialValue`. */
  isChanged: boolean
  /** Set when the latest value could not be stored. It is still in `value`. */
  error: unknown
  setValue(value: Value): void
  /** Removes the stored draft and returns to `initialValue`. */
  clear(): Promise<void>
}

/** State that is written to SQLite on every change, so it survives the process being killed. */
export function useDraft<Value>(key: string, initialValue: Value): Draft<Value> {
  const { database } = useSession()
  const [loaded, setLoaded] = useState<{ key: string; value: Value | null } | null>(null)
  const [error, setError] = useState<unknown>(null)
  const [readError, setReadError] = useState<unknown>(null)

  useEffect(() => {
    let isCurrent = true
    database
      .read((connection) => getLocalValue<Value>(connection, key))
      .then((value) => isCurrent && setLoaded({ key, value }), setReadError)
    return () => {
      isCurrent = false
    }
  }, [database, key])

  // Editing after a failed read would overwrite a draft that may still be stored.
  if (readError) throw readError
  const storedValue = loaded?.key === key ? loaded.value : null

  return {
    value: storedValue ?? initialValue,
    isLoaded: loaded?.key === key,
    isChanged: storedValue !== null,
    error,
    setValue(value) {
      setLoaded({ key, value })
      database
        .write((connection) => setLocalValue(connection, key, value))
        .then(() => setError(null), setError)
    },
    async clear() {
      setLoaded({ key, value: null })
      await database.write((connection) => removeLocalValue(connection, key))
    },
  }
}
