import type { Unsubscribe } from '@/services'

export interface ListenerSet<Value> {
  add(listener: (value: Value) => void): Unsubscribe
  notify(value: Value): void
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    add(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    notify(value) {
      for (const listener of [...listeners]) listener(value)
    },
  }
}
