import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services'

export type ThemePreference = 'system' | 'light' | 'dark'

interface AppearanceState {
  themePreference: ThemePreference
  isLoaded: boolean
}

export type AppearanceStore = StoreApi<AppearanceState>

/** The theme belongs to the device, not the account. */
export function createAppearanceStore(storage: KeyValueStorage): AppearanceStore {
  const store = createStore<AppearanceState>()(
    persist((): AppearanceState => ({ themePreference: 'system', isLoaded: false }), {
      name: 'appearance',
      storage: createJSONStorage(() => storage),
      partialize: ({ themePreference }) => ({ themePreference }),
      onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
    }),
  )
  return store
}

export const AppearanceContext = createContext<AppearanceStore | null>(null)

export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  const store = use(AppearanceContext)
  if (!store) throw new Error('useThemePreference was called outside AppearanceContext')
  const themePreference = useStore(store, (state) => state.themePreference)
  return [themePreference, (preference) => store.setState({ themePreference: preference })]
}
