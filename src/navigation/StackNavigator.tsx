import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'
import { PaywallScreen } from '@/billing'
import { BookSearchScreen } from '@/books'
import { JournalSearchScreen } from '@/journal'
import { ChatScreen, MentorsScreen } from '@/mentors'
import { NoteEditorScreen } from '@/notes'
import { BookCompletionScreen, PlanScreen, QuestionnaireScreen } from '@/plans'
import { PracticeScreen } from '@/practices'
import { type StackRoutes, useStackOptions } from '@/routes'
import { LicencesScreen, SettingsScreen } from '@/settings'
import { RingHistoryScreen } from '@/stats'
import { SealDayScreen, TaskScreen } from '@/today'
import { renderScreenBoundary } from './ScreenBoundary'
import { TabNavigator } from './TabNavigator'

const Stack = createStackNavigator<StackRoutes>()

export function StackNavigator(): ReactElement {
  const pageOptions = useStackOptions('slide_from_right')
  const modalOptions = useStackOptions('slide_from_bottom')
  return (
    <Stack.Navigator screenOptions={pageOptions} screenLayout={renderScreenBoundary}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BookSearch" component={BookSearchScreen} />
      <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="JournalSearch" component={JournalSearchScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="RingHistory" component={RingHistoryScreen} />
      <Stack.Screen name="Mentors" component={MentorsScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen name="BookCompletion" component={BookCompletionScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SealDay" component={SealDayScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
