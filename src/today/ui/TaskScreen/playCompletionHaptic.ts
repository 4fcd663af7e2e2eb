import { playHaptic } from '@/ui'
import { detectCrisisLanguage } from '@domain/safety'

/** The support message appears without a haptic. */
export function playCompletionHaptic(noteText: string): void {
  if (!detectCrisisLanguage(noteText)) playHaptic('success')
}
