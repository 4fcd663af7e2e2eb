import type { Connectivity } from '@/services'
import { createListenerSet } from './createListenerSet'

export interface FakeConnectivity extends Connectivity {
  isConnected(): boolean
  setConnected(isConnected: boolean): void
}

export function createFakeConnectivity(isInitiallyConnected = true): FakeConnectivity {
  const listeners = createListenerSet<boolean>()
  let isConnected = isInitiallyConnected

  return {
    subscribe(listener) {
      listener(isConnected)
      return listeners.add(listener)
    },
    isConnected: () => isConnected,
    setConnected(isNowConnected) {
      if (isNowConnected === isConnected) return
      isConnected = isNowConnected
      listeners.notify(isConnected)
    },
  }
}
