import { Asset } from 'expo-asset'
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm'
import { createFakeLinks } from '../fakes/createFakeLinks'
import { createFakeSharing } from '../fakes/createFakeSharing'
import { createFakeWidgetStorage } from '../fakes/createFakeWidgetStorage'
import { createIndexedDbFiles } from '../fakes/createIndexedDbFiles'
import { createPointerTilt } from '../fakes/createPointerTilt'
import { createSqlJsStorage } from '../fakes/createSqlJsStorage'
import { createStoragePersistence } from '../fakes/createStoragePersistence'
import { PreviewTimePicker } from '../fakes/PreviewTimePicker'
import { LOOPBACK_HOST } from '../ports'
import type { LaunchOptions } from './devControls'
import type { PlatformServices } from './PlatformServices'

export function createPlatformServices({
  initialUrl,
  widgetTaps = [],
}: LaunchOptions): PlatformServices {
  const previewFakes = {
    links: createFakeLinks(initialUrl),
    sharing: createFakeSharing(),
    widgetStorage: createFakeWidgetStorage(),
  }
  for (const tapJson of widgetTaps) previewFakes.widgetStorage.queueTap(tapJson)

  return {
    services: {
      ...previewFakes,
      sqlStorage: createSqlJsStorage({
        files: createIndexedDbFiles(),
        sqlJsConfig: { locateFile: () => Asset.fromModule(sqlJsWasm).uri },
      }),
      tilt: createPointerTilt(),
      TimePicker: PreviewTimePicker,
    },
    emulatorHost: LOOPBACK_HOST,
    createPersistence: createStoragePersistence,
    previewFakes,
  }
}
