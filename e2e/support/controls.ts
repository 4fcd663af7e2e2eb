import type { Page } from '@playwright/test'

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

export const goBack = (page: Page) => getButton(page, 'Back').last().click()

export const openTab = (page: Page, name: 'Today' | 'Journal' | 'Manifest' | 'Stats') =>
  page.getByRole('tab', { name, exact: true }).click()
