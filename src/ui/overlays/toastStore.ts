import { create } from 'zustand'

export interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
  /** Runs once when the toast expires, is hidden or is replaced, but not after its action. */
  onDismiss?: () => void
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

function replaceToast(toast: Toast | null): void {
  const previousToast = useToastStore.getState().toast
  useToastStore.setState({ toast })
  previousToast?.onDismiss?.()
}

/** Shows `toast` in the `ToastHost` for a few seconds, replacing the current one. */
export function showToast(toast: Toast): void {
  replaceToast(toast)
}

export function hideToast(): void {
  replaceToast(null)
}

export function runToastAction(): void {
  const { toast } = useToastStore.getState()
  useToastStore.setState({ toast: null })
  toast?.action?.onPress()
}
