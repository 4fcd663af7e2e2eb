import { useIsFocused } from '@react-navigation/native'
import { type RefObject, useEffect, useRef } from 'react'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

/** Scrolls to the top after `contentKey` changes. A covered screen cannot scroll, so it waits. */
export function useScrollReset(
  contentKey: string | undefined,
): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const shownKeyRef = useRef(contentKey)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused || shownKeyRef.current === contentKey) return
    shownKeyRef.current = contentKey
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [isFocused, contentKey])

  return scrollRef
}
