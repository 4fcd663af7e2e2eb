import { i18n } from '@lingui/core'
import { compileMessage } from '@lingui/message-utils/compileMessage'
import { messages } from './messages/en'

/** Activates the app's only language. Dates and numbers follow the device's locale separately. */
export function activateLocale(): void {
  // Compiles the source text of a message that was added since the last `npm run intl`.
  i18n.setMessagesCompiler(compileMessage)
  i18n.loadAndActivate({ locale: 'en', messages })
}
