import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useErrorToast } from '@/feedback'
import type { StackNavigation } from '@/routes'
import { useSession } from '@/session'
import type { ChapterAllowance } from '@domain/access'
import { hasErrorCode } from '@domain/errors'
import type { Chapter } from '@domain/records'
import { openChapter, readChapterAllowance } from '../../operations/openChapter'

/** A second chapter that awaits confirmation, or a refusal to explain. */
export interface ChapterPrompt {
  chapter: Chapter
  allowance: ChapterAllowance
}

export interface ChapterOpening {
  prompt: ChapterPrompt | null
  isPending: boolean
  /** Opens the date's first chapter at once. Any other case sets `prompt` or opens the paywall. */
  request(chapter: Chapter): void
  confirm(chapter: Chapter): void
  dismiss(): void
}

/** Pass the result to a `ChapterOpeningSheet`. */
export function useChapterOpening(): ChapterOpening {
  const session = useSession()
  const navigation = useNavigation<StackNavigation>()
  const showError = useErrorToast()
  const [prompt, setPrompt] = useState<ChapterPrompt | null>(null)
  const dismiss = (): void => setPrompt(null)

  const opening = useMutation({
    mutationFn: (chapter: Chapter) => openChapter(session, chapter.id),
    onSuccess() {
      dismiss()
      navigation.popTo('Tabs', { screen: 'Today' })
    },
    onError(error) {
      // The sheet stays open and shows its offline notice.
      if (hasErrorCode(error, 'offline')) return
      dismiss()
      showError(error)
    },
  })
  const check = useMutation({
    mutationFn: (_chapter: Chapter) => readChapterAllowance(session),
    onSuccess(allowance, chapter) {
      const { refusal, isSecondChapter } = allowance
      if (refusal === 'chapter-limit-free') navigation.navigate('Paywall', { reason: 'chapter' })
      else if (refusal || isSecondChapter) setPrompt({ chapter, allowance })
      else opening.mutate(chapter)
    },
    onError: showError,
  })

  return {
    prompt,
    isPending: check.isPending || opening.isPending,
    request: check.mutate,
    confirm: opening.mutate,
    dismiss,
  }
}
