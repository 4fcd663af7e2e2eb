import { NavigationContext } from '@react-navigation/native'
import { use, useSyncExternalStore } from 'react'

/** False while another screen covers the caller's. Unlike `useIsFocused`, it needs no navigator. */
export function useIsOnScreen(): boolean {
  const navigation = use(NavigationContext)

  function subscribe(listener: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', listener)
    const removeBlurListener = navigation?.addListener('blur', listener)
    return () => {
      removeFocusListener?.()
      removeBlurListener?.()
    }
  }

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}
