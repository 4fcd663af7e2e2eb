import { createContext, use, useEffect, useId } from 'react'
import { createStore, type StoreApi, useStore } from 'zustand'
import { motion } from '../theme/motion'

interface SheetGroupState {
  /** In the order in which they opened. */
  openIds: string[]
  mountedId: string | null
}

/** The sheets that share a parent: the app's root or another sheet. */
export function createSheetGroup(): StoreApi<SheetGroupState> {
  return createStore<SheetGroupState>(() => ({ openIds: [], mountedId: null }))
}

export const SheetGroupContext = createContext(createSheetGroup())

/**
 * iOS does not present a modal while a sibling modal is on screen, so a group mounts one sheet at a
 * time: the one that opened last. The previous one slides out first, and returns if it is still open.
 */
export function useSheetPresence(isOpen: boolean): { isMounted: boolean; isVisible: boolean } {
  const id = useId()
  const group = use(SheetGroupContext)
  const isVisible = useStore(group, ({ openIds }) => isOpen && openIds.at(-1) === id)
  const isMounted = useStore(group, ({ mountedId }) => mountedId === id)
  const canMount = useStore(group, ({ mountedId }) => isVisible && mountedId === null)

  useEffect(() => {
    if (!isOpen) return
    group.setState(({ openIds }) => ({ openIds: [...openIds, id] }))
    return () =>
      group.setState(({ openIds }) => ({ openIds: openIds.filter((openId) => openId !== id) }))
  }, [group, id, isOpen])

  useEffect(() => {
    if (canMount) group.setState({ mountedId: id })
  }, [group, id, canMount])

  useEffect(() => {
    if (!isMounted || isVisible) return
    const timeout = setTimeout(
      () => group.setState({ mountedId: null }),
      motion.durationMs.transition,
    )
    return () => clearTimeout(timeout)
  }, [group, isMounted, isVisible])

  useEffect(
    () => () => {
      if (group.getState().mountedId === id) group.setState({ mountedId: null })
    },
    [group, id],
  )

  return { isMounted, isVisible }
}
