import { useEffect, useLayoutEffect, useState } from 'react'
import { createStore } from 'zustand'
import { motion } from '../theme/motion'

const closingSheetCount = createStore(() => 0)

/**
 * Returns whether a sheet is mounted. It stays mounted while it slides out, and mounts only after
 * every other sheet has: iOS does not present a modal while a sibling modal is still on screen.
 */
export function useSheetPresence(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(false)
  const isClosing = isMounted && !isOpen

  useLayoutEffect(() => {
    if (!isClosing) return
    closingSheetCount.setState((count) => count + 1)
    const timeout = setTimeout(() => setIsMounted(false), motion.durationMs.transition)
    return () => {
      clearTimeout(timeout)
      closingSheetCount.setState((count) => count - 1)
    }
  }, [isClosing])

  useEffect(() => {
    if (!isOpen) return
    function mountWhenIdle(count: number): void {
      if (count === 0) setIsMounted(true)
    }
    mountWhenIdle(closingSheetCount.getState())
    return closingSheetCount.subscribe(mountWhenIdle)
  }, [isOpen])

  return isMounted
}
