import { i18n } from '@lingui/core'
import { I18nProvider } from '@lingui/react'
import { render } from '@testing-library/react-native'

function Providers({ children }) {
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>
}

/** Import this before a component: it registers the themes. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers })
}
