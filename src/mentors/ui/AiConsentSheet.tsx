import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { getErrorMessage } from '@/intl'
import { useSession } from '@/session'
import { Button, Notice, playHaptic, Sheet } from '@/ui'
import { grantAiConsent } from '../operations/grantAiConsent'

interface AiConsentSheetProps {
  isOpen: boolean
  /** `replies` also switches AI replies on. */
  purpose: 'replies' | 'plan'
  /** Called once the consent is stored. The caller closes the sheet. */
  onAccept: () => void
  onClose: () => void
}

export function AiConsentSheet({
  isOpen,
  purpose,
  onAccept,
  onClose,
}: AiConsentSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { aiProviderName } = session.services.configuration
  const isForReplies = purpose === 'replies'
  const consent = useMutation({
    mutationFn: () => grantAiConsent(session, { enablesReplies: isForReplies }),
    onSuccess: onAccept,
    onError: () => playHaptic('warning'),
  })

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={isForReplies ? t`Let a mentor reply?` : t`Write a plan for you?`}
      message={
        isForReplies
          ? t`Your goals, age, answers, and the notes and messages you write from now on go to ${aiProviderName}, an AI service. Notes written with replies off are never sent.`
          : t`Your goals, age and answers go to ${aiProviderName}, an AI service, to write your questions and tasks. Your notes are not sent.`
      }
      actions={
        <>
          <Button
            label={isForReplies ? t`Turn on AI replies` : t`Allow and continue`}
            isLoading={consent.isPending}
            onPress={consent.mutate}
          />
          <Button variant="text" label={t`Not now`} onPress={onClose} />
        </>
      }
    >
      {isForReplies && (
        <Notice
          title={t`Mentors are AI interpretations,`}
          message={t`not the real people and not endorsements. They give no medical, legal or financial advice.`}
        />
      )}
      {consent.isError && <Notice kind="error" message={getErrorMessage(consent.error)} />}
    </Sheet>
  )
}
