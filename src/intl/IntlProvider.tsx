import { i18n } from '@lingui/core'
import { I18nProvider } from '@lingui/react'
import type { PropsWithChildren, ReactElement } from 'react'
import { activateLocale } from './activateLocale'

// Runs on import, so that code outside React (reminders, the widget timeline) can translate too.
activateLocale()

export function IntlProvider({ children }: PropsWithChildren): ReactElement {
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>
}
