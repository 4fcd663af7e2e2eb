import { i18n } from '@lingui/core'
import { messages } from './messages/en'

/** Activates the app's only language. Dates and numbers follow the device's locale separately. */
export function activateLocale(): void {
  i18n.loadAndActivate({ locale: 'en', messages })
}
