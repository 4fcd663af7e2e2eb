import type { ReactElement } from 'react'
import type { RouteProps } from '@/routes'
import { useUser } from '@/session'
import { getMentor } from '@domain/mentors'
import { AiRepliesOffScreen } from '../AiRepliesOffScreen'
import { Conversation } from './Conversation'

export function ChatScreen({ navigation, route }: RouteProps<'Chat'>): ReactElement {
  const { aiRepliesEnabled, activeMentorId } = useUser()
  if (!aiRepliesEnabled) return <AiRepliesOffScreen />

  const mentor = getMentor(route.params?.mentorId ?? activeMentorId)
  return (
    <Conversation
      key={mentor.id}
      mentor={mentor}
      inReplyToId={route.params?.inReplyToId ?? null}
      onClearReply={() => navigation.setParams({ inReplyToId: undefined })}
    />
  )
}
