import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useSession } from '@/session'
import { applyWidgetTaps } from '../operations/applyWidgetTaps'
import { widgetTimelineQuery } from '../operations/getWidgetTimeline'

/** Writes the widget's timeline whenever it changes, and applies its taps on launch and resume. */
export function WidgetSynchronizer(): null {
  const session = useSession()
  const { crashReporter, widgetStorage } = session.services
  const { data: timeline, error } = useQuery({
    ...widgetTimelineQuery(session),
    throwOnError: false,
  })

  useEffect(() => {
    if (error) crashReporter.reportError(error)
  }, [crashReporter, error])

  useEffect(() => {
    if (timeline)
      widgetStorage.writeTimeline(JSON.stringify(timeline)).catch(crashReporter.reportError)
  }, [crashReporter, timeline, widgetStorage])

  useEffect(() => {
    const applyTaps = (): void => void applyWidgetTaps(session).catch(crashReporter.reportError)
    applyTaps()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') applyTaps()
    })
    return () => subscription.remove()
  }, [crashReporter, session])

  return null
}
