import { useNavigation } from '@react-navigation/native'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useSession, useUser } from '@/session'
import { Screen, useAnnouncement } from '@/ui'
import { getChatAnswerId } from '@domain/api'
import type { Mentor } from '@domain/mentors'
import { chatAllowanceQuery } from '../../operations/chatAllowanceQuery'
import { type ThreadMessage, threadQuery } from '../../operations/getThreadPage'
import { messageQuery } from '../../operations/messageQuery'
import type { UnsentMessage } from '../../operations/unsentMessages'
import { useChatSender } from '../../operations/useChatSender'
import { GoToTasksButton } from './AllowanceCard'
import { ChatInfoButton } from './ChatInfoButton'
import { ChatTitle } from './ChatTitle'
import { Composer } from './Composer'
import { createThreadRows } from './createThreadRows'
import { EmptyThread } from './EmptyThread'
import { ReplyQuote } from './ReplyQuote'
import { ThreadList } from './ThreadList'

interface ConversationProps {
  mentor: Mentor
  /** The reply or seal question that the user chose to answer. */
  inReplyToId: string | null
  onClearReply: () => void
}

/** A message that follows a note's reply or a stored seal question answers it. */
function getImplicitReplyId(lastMessage: ThreadMessage | undefined): string | null {
  return lastMessage && lastMessage.kind !== 'chat' && !lastMessage.isFallback
    ? lastMessage.id
    : null
}

export function Conversation({
  mentor,
  inReplyToId,
  onClearReply,
}: ConversationProps): ReactElement {
  const session = useSession()
  const navigation = useNavigation()
  const { age } = useUser()
  const { data: allowance } = useQuery(chatAllowanceQuery(session))
  const { data: quotedMessage } = useQuery(messageQuery(session, inReplyToId))
  const {
    data: messages,
    hasNextPage,
    fetchNextPage,
  } = useInfiniteQuery(threadQuery(session, mentor.id))
  const { attempts, sendMessage, latestMessageId } = useChatSender(mentor.id)
  const newAnswerId = latestMessageId && getChatAnswerId(latestMessageId)
  useAnnouncement(messages?.find(({ id }) => id === newAnswerId)?.text)

  const navigationBar = {
    onBack: navigation.goBack,
    content: <ChatTitle mentor={mentor} />,
    action: <ChatInfoButton mentor={mentor} />,
    hasDivider: true,
  }
  if (!allowance || !messages) return <Screen navigationBar={navigationBar} />

  const isEmpty = messages.length === 0
  const lastMessage = messages.at(-1)
  const rows = createThreadRows({ messages, attempts, allowance, age, isComplete: !hasNextPage })

  function sendNewMessage(message: UnsentMessage): void {
    onClearReply()
    sendMessage(message)
  }

  return (
    <Screen
      navigationBar={navigationBar}
      isScrollable={false}
      hasGutter={false}
      footer={
        <>
          {isEmpty && allowance.needsTask && <GoToTasksButton />}
          {quotedMessage && quotedMessage.id !== lastMessage?.id && (
            <ReplyQuote text={quotedMessage.text} onRemove={onClearReply} />
          )}
          <Composer
            mentor={mentor}
            allowance={allowance}
            inReplyToId={inReplyToId ?? getImplicitReplyId(lastMessage)}
            isAwaitingAnswer={rows.some((row) => row.type === 'thinking')}
            onSend={sendNewMessage}
          />
        </>
      }
    >
      {isEmpty && (allowance.needsTask || allowance.remainingCount > 0) ? (
        <EmptyThread mentor={mentor} needsTask={allowance.needsTask} />
      ) : (
        <ThreadList
          mentor={mentor}
          rows={rows}
          latestMessageId={latestMessageId}
          onRetry={sendMessage}
          onStartReached={() => void fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </Screen>
  )
}
