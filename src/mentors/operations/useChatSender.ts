import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query'
import { useSession } from '@/session'
import { playHaptic } from '@/ui'
import { sendChatMessage } from './sendChatMessage'
import type { UnsentMessage } from './unsentMessages'

export type SendAttempt = MutationState<void, Error, UnsentMessage>

interface ChatSender {
  /** Oldest first. It includes attempts that began before the screen was last opened. */
  attempts: SendAttempt[]
  sendMessage: (message: UnsentMessage) => void
  /** The `messageId` of the last message sent since the screen opened. */
  latestMessageId: string | undefined
}

export function useChatSender(mentorId: string): ChatSender {
  const session = useSession()
  const mutationKey = ['sendChatMessage', mentorId]
  const { mutate, variables } = useMutation({
    mutationKey,
    mutationFn: (message: UnsentMessage) => sendChatMessage(session, message),
    onError(_error, message) {
      if (!message.isCrisis) playHaptic('warning')
    },
  })
  const attempts = useMutationState<SendAttempt>({ filters: { mutationKey } })
  return { attempts, sendMessage: mutate, latestMessageId: variables?.messageId }
}
