import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import type { Links } from '@/services'
import { readLocal, useSession, useSessionStore } from '@/session'
import { parseDeepLink } from '@domain/links'
import { resolveDeepLink } from '../operations/resolveDeepLink'

// The system keeps reporting the launch URL, which must not open again for a later account.
const linksWithHandledLaunch = new WeakSet<Links>()

/** Opens the deep link that launched the app and each later one, with Today beneath it. */
export function LinkHandler(): null {
  const session = useSession()
  const sessionStore = useSessionStore()
  const navigation = useNavigation()

  useEffect(() => {
    const { crashReporter, links } = session.services

    async function openUrl(url: string | null): Promise<void> {
      const requestedLink = url && parseDeepLink(url)
      if (!requestedLink) return
      const link = await readLocal(session, (reader) => resolveDeepLink(reader, requestedLink))
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }))
      if (link.type === 'task') navigation.navigate('Task', { taskId: link.taskId })
      if (link.type === 'chat') navigation.navigate('Chat')
    }

    // A new account goes on to choose a book, even when a widget tap launched the app.
    const state = sessionStore.state.getState()
    const isNewAccount = state.status === 'ready' && state.isNewAccount
    if (!isNewAccount && !linksWithHandledLaunch.has(links)) {
      links.getInitialUrl().then(openUrl).catch(crashReporter.reportError)
    }
    linksWithHandledLaunch.add(links)

    return links.subscribe((url) => void openUrl(url).catch(crashReporter.reportError))
  }, [navigation, session, sessionStore])

  return null
}
