import { useLingui } from '@lingui/react/macro'
import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { NoteReply } from '@/notes'
import { CrisisCard, motion, Reveal, Text, useAnnouncement } from '@/ui'
import { getMentor } from '@domain/mentors'
import type { MentorMessage } from '@domain/records'
import { MentorByline } from './MentorByline'
import { MentorPending } from './MentorPending'

function ReplyText({ message, isNew }: { message: MentorMessage; isNew: boolean }): ReactElement {
  useAnnouncement(isNew ? message.text : null)
  return (
    <View style={styles.reply}>
      <MentorByline mentorId={message.mentorId} messageId={message.id} medallionSize={38} />
      {message.text.split(/\n+/).map((paragraph, index) => (
        <Reveal key={index} delayMs={isNew ? index * motion.durationMs.fade : 0}>
          <Text variant="mentorMd" selectable>
            {paragraph}
          </Text>
        </Reveal>
      ))}
    </View>
  )
}

/** A note's reply, its pending state, or the fixed support message. */
export function MentorReply({ reply }: { reply: NoteReply }): ReactNode {
  const { t } = useLingui()
  const [wasPending] = useState(reply.status === 'pending')

  switch (reply.status) {
    case 'none':
      return null
    case 'crisis':
      return <CrisisCard />
    case 'pending': {
      const { shortName } = getMentor(reply.mentorId)
      const activity = t`${shortName} is reading your note`
      return <MentorPending mentorId={reply.mentorId} activity={activity} />
    }
    case 'replied':
      return <ReplyText message={reply.message} isNew={wasPending} />
  }
}

const styles = StyleSheet.create((theme) => ({ reply: { gap: theme.space.sm } }))
