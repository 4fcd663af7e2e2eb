import { useErrorToast } from '@/feedback'
import { useServices } from '@/services'

/** Returns a function that opens a page outside the app, with a toast if the device cannot. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices()
  const showError = useErrorToast()
  return (url) => void links.openUrl(url).catch(showError)
}
