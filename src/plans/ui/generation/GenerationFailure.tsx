import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { AiConsentSheet } from '@/mentors'
import type { StackNavigation } from '@/routes'
import { Button, type ButtonProps, playHaptic } from '@/ui'
import type { Book } from '@domain/books'
import { AppError, type ErrorCode } from '@domain/errors'
import type { GenerationRequest } from '../../operations/generationOptions'
import { GenerationLayout } from './GenerationLayout'
import { type GenerationSubject, useFailureText } from './useFailureText'

export function getErrorCode(error: Error): ErrorCode {
  return error instanceof AppError ? error.code : 'generation-failed'
}

interface GenerationFailureProps {
  book: Book
  subject: GenerationSubject
  errorCode: ErrorCode
  onRetry: (request: GenerationRequest) => void
}

export function GenerationFailure({
  book,
  subject,
  errorCode,
  onRetry,
}: GenerationFailureProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  const [isAskingConsent, setIsAskingConsent] = useState(false)
  const { title, message } = useFailureText(subject, errorCode)

  useEffect(() => playHaptic('warning'), [])

  function listActions(): ButtonProps[] {
    const retry: ButtonProps = {
      label: t`Try again`,
      icon: 'refresh-cw',
      onPress: () => onRetry({ useFallback: false }),
    }
    const fallback = {
      label: subject === 'plan' ? t`Use the standard plan` : t`Use the standard questions`,
      onPress: () => onRetry({ useFallback: true }),
    }
    const search = { label: t`Choose another book`, onPress: () => navigation.popTo('BookSearch') }
    const alternative = book.source === 'catalog' ? fallback : search

    switch (errorCode) {
      case 'book-unknown':
      case 'book-unsuitable':
        return [search]
      case 'consent-required':
        return [{ label: t`See what is sent`, onPress: () => setIsAskingConsent(true) }, search]
      case 'book-limit': {
        const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'book' })
        return [{ label: t`See subscriptions`, onPress: openPaywall }, retry]
      }
      case 'generation-limit':
        return [alternative]
      case 'offline':
        return [retry]
      default:
        return [retry, alternative]
    }
  }

  return (
    <GenerationLayout
      book={book}
      progress={0.2}
      isStopped
      title={title}
      message={message}
      footer={
        <View>
          {listActions().map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'text'} {...action} />
          ))}
        </View>
      }
    >
      <AiConsentSheet
        isOpen={isAskingConsent}
        purpose="plan"
        onAccept={() => {
          setIsAskingConsent(false)
          onRetry({ useFallback: false })
        }}
        onClose={() => setIsAskingConsent(false)}
      />
    </GenerationLayout>
  )
}
