import type { InitialState } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { AccountProblemSheet } from '@/account'
import { EntitlementRefresher } from '@/billing'
import { useRejectionToast } from '@/feedback'
import { LinkHandler } from '@/links'
import { ReminderScheduler } from '@/reminders'
import { WidgetSynchronizer } from '@/widget'
import { StackNavigator } from './StackNavigator'
import { ThemedNavigationContainer } from './ThemedNavigationContainer'

/** An open account's screens, and the work that runs beside them. */
export function SessionRoot({ initialState }: { initialState?: InitialState }): ReactElement {
  useRejectionToast()
  return (
    <ThemedNavigationContainer initialState={initialState}>
      <StackNavigator />
      <AccountProblemSheet />
      <EntitlementRefresher />
      <LinkHandler />
      <ReminderScheduler />
      <WidgetSynchronizer />
    </ThemedNavigationContainer>
  )
}
