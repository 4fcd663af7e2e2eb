import { useLingui } from '@lingui/react/macro'
import type { ErrorCode } from '@domain/errors'

export type GenerationSubject = 'questionnaire' | 'plan'

export function useFailureText(
  subject: GenerationSubject,
  errorCode: ErrorCode,
): { title: string; message: string } {
  const { t } = useLingui()
  const isPlan = subject === 'plan'
  const title = isPlan ? t`Your plan didn’t come through` : t`Your questions didn’t come through`
  const reassurance = isPlan
    ? t`Your answers are saved, so there is nothing to type again.`
    : t`Nothing is lost, and you can pick up from here.`

  switch (errorCode) {
    case 'book-unknown':
      return {
        title: t`We don’t know this book well enough`,
        message: t`We won’t invent a plan for it. Check the title and the author, or choose another book.`,
      }
    case 'book-unsuitable':
      return {
        title: t`This book isn’t a good fit`,
        message: t`We can’t turn it into daily tasks that suit you, so we haven’t made a plan.`,
      }
    case 'consent-required':
      return {
        title: t`This book needs AI`,
        message: t`It has no standard plan, so AI would write one for you. Nothing is sent until you agree.`,
      }
    case 'book-limit':
      return {
        title: t`One book at a time`,
        message: t`The free plan holds one book. Finish or stop your current one, or subscribe to add this.`,
      }
    case 'generation-limit':
      return {
        title: t`That’s all we can write today`,
        message: t`You can try again tomorrow. ${reassurance}`,
      }
    case 'offline':
      return {
        title: t`You’re offline`,
        message: t`Starting a book needs a connection. ${reassurance}`,
      }
    case 'timeout':
      return { title, message: t`It took longer than a minute. ${reassurance}` }
    default:
      return { title, message: reassurance }
  }
}
