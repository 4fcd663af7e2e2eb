import { useState } from 'react'
import type { TextInputProps } from 'react-native'

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>

/** Tracks an input's focus. The returned handlers also call those of `props`. */
export function useFocusState(props: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false)
  return [
    isFocused,
    {
      onFocus: (event) => {
        setIsFocused(true)
        props.onFocus?.(event)
      },
      onBlur: (event) => {
        setIsFocused(false)
        props.onBlur?.(event)
      },
    },
  ]
}
