import { useMutation } from '@tanstack/react-query'
import { useErrorToast } from '@/feedback'
import { useSession } from '@/session'
import { playHaptic } from '@/ui'
import type { PracticeSummary } from '../operations/getPracticeSummary'
import { setCheckOff } from '../operations/setCheckOff'

/** Returns a function that checks the practice off for today, or undoes that. */
export function useCheckOffToggle({ practice, isDoneToday }: PracticeSummary): () => void {
  const session = useSession()
  const { mutate } = useMutation({
    mutationFn: (checked: boolean) => setCheckOff(session, practice.id, checked),
    onSuccess: (_result, checked) => playHaptic(checked ? 'success' : 'selection'),
    onError: useErrorToast(),
  })
  return () => mutate(!isDoneToday)
}
