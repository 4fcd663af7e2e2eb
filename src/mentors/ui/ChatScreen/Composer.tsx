import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Keyboard, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice, useErrorToast } from '@/feedback'
import { useDraft } from '@/notes'
import { useIsOnline, useSession } from '@/session'
import { DotMeter, IconButton, Notice, Text } from '@/ui'
import type { ChatAllowance } from '@domain/access'
import type { Mentor } from '@domain/mentors'
import { detectCrisisLanguage } from '@domain/safety'
import { CHAT_MESSAGE_LIMIT, countGraphemes, isWithinLimit } from '@domain/text'
import {
  getChatDraftKey,
  submitChatDraft,
  type UnsentMessage,
} from '../../operations/unsentMessages'
import { ChatInput, type ChatInputAppearance } from './ChatInput'
import { HelpLink } from './HelpLink'

function RemainingCount({ allowance }: { allowance: ChatAllowance }): ReactElement {
  const { t } = useLingui()
  const { isPaid, limit, remainingCount } = allowance
  return (
    <View style={styles.count}>
      {!isPaid && <DotMeter filledCount={remainingCount} totalCount={limit} />}
      <Text variant="caption" color="secondary" style={styles.countText}>
        {t`${remainingCount} of ${limit} messages left today`}
      </Text>
    </View>
  )
}

function LengthError({ text }: { text: string }): ReactElement {
  const { t } = useLingui()
  const excessCount = countGraphemes(text) - CHAT_MESSAGE_LIMIT.maxGraphemes
  const message =
    excessCount > 0
      ? t`${plural(excessCount, { one: '# character', other: '# characters' })} over the limit. Shorten it to send.`
      : t`That’s too long. Shorten it to send.`
  return <Notice kind="error" icon={null} message={message} />
}

interface ComposerProps {
  mentor: Mentor
  allowance: ChatAllowance
  inReplyToId: string | null
  isAwaitingAnswer: boolean
  onSend: (message: UnsentMessage) => void
}

export function Composer({
  mentor,
  allowance,
  inReplyToId,
  isAwaitingAnswer,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const isOnline = useIsOnline()
  const draft = useDraft(getChatDraftKey(mentor.id), '')
  const text = draft.value.trim()
  const submission = useMutation({
    mutationFn: () => submitChatDraft(session, { mentorId: mentor.id, text, inReplyToId }),
    onSuccess(message) {
      if (message.isCrisis) Keyboard.dismiss()
      onSend(message)
      return draft.clear()
    },
    onError: useErrorToast(),
  })

  const { shortName } = mentor
  const hasAllowance = allowance.remainingCount > 0
  const isBlocked = !hasAllowance || !isOnline
  const isTooLong = !isWithinLimit(text, CHAT_MESSAGE_LIMIT)
  const isAnswerable = !isBlocked && !isTooLong && !isAwaitingAnswer
  // The device answers crisis wording itself, so nothing holds such a message back.
  const canSend = text !== '' && (isAnswerable || detectCrisisLanguage(text))

  function getPlaceholder(): string {
    if (allowance.needsTask) return t`Opens after one task`
    if (!hasAllowance) return t`No messages left today`
    return isOnline ? t`Write to ${shortName}` : t`Waiting for a connection`
  }

  function getAppearance(): ChatInputAppearance {
    if (isBlocked) return 'blocked'
    return isTooLong ? 'invalid' : 'default'
  }

  return (
    <>
      {hasAllowance && <OfflineNotice message={t`Chat needs a connection.`} />}
      {isTooLong && <LengthError text={text} />}
      {!isBlocked && !isTooLong && <RemainingCount allowance={allowance} />}
      {draft.error ? (
        <Notice kind="error" message={t`Your draft isn’t saved yet. Keep this screen open.`} />
      ) : null}
      <View style={styles.inputRow}>
        <ChatInput
          label={t`Your message`}
          value={draft.value}
          placeholder={getPlaceholder()}
          appearance={getAppearance()}
          // Offline it stays editable, so that a lost connection does not interrupt a sentence.
          isEditable={draft.isLoaded && hasAllowance}
          onChangeText={draft.setValue}
        />
        <IconButton
          variant="primary"
          icon={isBlocked && !canSend ? 'lock' : 'arrow-up'}
          label={t`Send`}
          isDisabled={!canSend || submission.isPending}
          onPress={submission.mutate}
        />
      </View>
      {isBlocked && <HelpLink />}
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
  },
  countText: { flexShrink: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space.xs },
}))
