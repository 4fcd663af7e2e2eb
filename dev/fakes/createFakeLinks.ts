import type { Links } from '@/services'
import { createListenerSet } from './createListenerSet'

/** What `getOpenedUrls` holds after `openSystemSettings`. */
export const SYSTEM_SETTINGS_URL = 'app-settings:'

export interface FakeLinks extends Links {
  /** The URLs that the app asked the system to open, oldest first. */
  getOpenedUrls(): string[]
  /** Delivers a deep link to the running app. */
  receiveUrl(url: string): void
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const listeners = createListenerSet<string>()
  const openedUrls: string[] = []

  return {
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push(SYSTEM_SETTINGS_URL),
    getInitialUrl: async () => initialUrl,
    subscribe: listeners.add,
    getOpenedUrls: () => [...openedUrls],
    receiveUrl: listeners.notify,
  }
}
