import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { getErrorMessage } from '@/intl'
import { useSession } from '@/session'
import { Notice, showToast, TextLink } from '@/ui'
import { hasErrorCode } from '@domain/errors'
import { discardChatMessage, restoreChatMessage } from '../../operations/sendChatMessage'
import type { UnsentMessage } from '../../operations/unsentMessages'

interface SendFailureProps {
  message: UnsentMessage
  error: Error | null
  onRetry: (message: UnsentMessage) => void
}

export function SendFailure({ message, error, onRetry }: SendFailureProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const showError = useErrorToast()

  function describeError(): string {
    if (!error) return t`Your message is saved on this phone.`
    if (hasErrorCode(error, 'generation-failed')) {
      return t`No answer came, so it doesn’t count toward today’s messages.`
    }
    return getErrorMessage(error)
  }

  async function deleteMessage(): Promise<void> {
    await discardChatMessage(session, message)
    showToast({
      message: t`Message deleted.`,
      action: {
        label: t`Undo`,
        onPress: () => void restoreChatMessage(session, message).catch(showError),
      },
    })
  }

  return (
    <View>
      <Notice kind="error" title={t`Not sent.`} message={describeError()} />
      <View style={styles.actions}>
        <TextLink
          label={t`Delete`}
          color="secondary"
          onPress={() => void deleteMessage().catch(showError)}
        />
        <TextLink label={t`Try again`} leadingIcon="refresh-cw" onPress={() => onRetry(message)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: theme.space.xl,
  },
}))
