import { ExtensionStorage } from '@bacons/apple-targets'
import { applicationId } from 'expo-application'
import { Platform } from 'react-native'
import type { WidgetStorage } from '../Services'
import { androidWidgetStorage } from './androidWidget'
import { createKeyValueWidgetStorage } from './createKeyValueWidgetStorage'

function createAppGroupWidgetStorage(): WidgetStorage {
  const appGroup = new ExtensionStorage(`group.${applicationId}`)
  return createKeyValueWidgetStorage(
    {
      getItem: async (key) => appGroup.get(key),
      setItem: async (key, value) => appGroup.set(key, value),
      removeItem: async (key) => appGroup.remove(key),
    },
    async () => ExtensionStorage.reloadWidget(),
  )
}

export function createWidgetStorage(): WidgetStorage {
  return Platform.OS === 'ios' ? createAppGroupWidgetStorage() : androidWidgetStorage
}
