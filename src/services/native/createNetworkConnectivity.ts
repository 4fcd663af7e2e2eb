import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import type { Connectivity } from '../Services'

export function createNetworkConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      let needsInitialState = true

      function reportState({ isConnected }: NetworkState): void {
        needsInitialState = false
        // An unknown state counts as connected, so that it never stops a request.
        listener(isConnected ?? true)
      }

      const subscription = addNetworkStateListener(reportState)
      void getNetworkStateAsync().then((state) => {
        if (needsInitialState) reportState(state)
      })

      return () => {
        needsInitialState = false
        subscription.remove()
      }
    },
  }
}
