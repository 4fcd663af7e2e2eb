import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useSession } from '@/session'
import { Text } from '@/ui'
import type { Book } from '@domain/books'
import { generateQuestionnaireMutation } from '../../operations/generateQuestionnaire'
import { GenerationFailure, getErrorCode } from './GenerationFailure'
import { GenerationLayout } from './GenerationLayout'

/** Requests the questionnaire of `book` on mount. */
export function QuestionnaireGeneration({ book }: { book: Book }): ReactElement {
  const { t } = useLingui()
  const { mutate: generate, error } = useMutation(generateQuestionnaireMutation(useSession(), book))

  useEffect(() => generate({ useFallback: false }), [generate])

  if (error) {
    return (
      <GenerationFailure
        book={book}
        subject="questionnaire"
        errorCode={getErrorCode(error)}
        onRetry={generate}
      />
    )
  }
  return (
    <GenerationLayout
      book={book}
      title={t`Choosing a few questions for you`}
      message={t`Your answers help fit the book to your days.`}
      footer={
        <Text variant="bodySm" color="secondary" align="center">{t`This takes a moment.`}</Text>
      }
    />
  )
}
