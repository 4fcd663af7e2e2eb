import type { Persistence } from 'firebase/auth'
import type { KeyValueStorage, Services } from '@/services'
import type { FakeLinks } from '../fakes/createFakeLinks'
import type { FakeSharing } from '../fakes/createFakeSharing'
import type { FakeWidgetStorage } from '../fakes/createFakeWidgetStorage'

export interface PreviewFakes {
  links: FakeLinks
  sharing: FakeSharing
  widgetStorage: FakeWidgetStorage
}

/** What differs between a phone and the browser preview. */
export interface PlatformServices {
  services: Pick<
    Services,
    'links' | 'sharing' | 'sqlStorage' | 'tilt' | 'TimePicker' | 'widgetStorage'
  >
  emulatorHost: string
  createPersistence(storage: KeyValueStorage): Persistence
  /** Null on a phone. */
  previewFakes: PreviewFakes | null
}
