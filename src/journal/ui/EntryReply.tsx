import { useLingui } from '@lingui/react/macro'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SupportLink } from '@/feedback'
import { MentorMedallion } from '@/mentors'
import type { NoteReply } from '@/notes'
import { useIsOnline } from '@/session'
import { Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import { CollapsibleText } from './CollapsibleText'

const MAX_REPLY_GRAPHEMES = 100

interface MentorRowProps {
  mentorId: string
  caption: string
  children: ReactNode
}

function MentorRow({ mentorId, caption, children }: MentorRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <MentorMedallion mentorId={mentorId} size={28} />
      <View style={styles.text}>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        {children}
      </View>
    </View>
  )
}

function PendingReply({ mentorId }: { mentorId: string }): ReactElement {
  const { t } = useLingui()
  const isOnline = useIsOnline()
  const { shortName } = getMentor(mentorId)
  return (
    <MentorRow mentorId={mentorId} caption={t`Reply pending`}>
      <Text variant="bodySm" color="secondary">
        {isOnline
          ? t`${shortName} is reading your note.`
          : t`${shortName} answers when you reconnect.`}
      </Text>
    </MentorRow>
  )
}

/** The compact form of `MentorReply`, for a list. */
export function EntryReply({ reply }: { reply: NoteReply }): ReactNode {
  const { t } = useLingui()
  switch (reply.status) {
    case 'none':
      return null
    case 'crisis':
      return <SupportLink label={t`Talk to a real person`} />
    case 'pending':
      return <PendingReply mentorId={reply.mentorId} />
    case 'replied': {
      const { mentorId, text } = reply.message
      const { displayName } = getMentor(mentorId)
      return (
        <MentorRow mentorId={mentorId} caption={t`${displayName} · AI interpretation`}>
          <CollapsibleText
            variant="mentorSm"
            color="secondary"
            text={text}
            maxGraphemes={MAX_REPLY_GRAPHEMES}
          />
        </MentorRow>
      )
    }
  }
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.sm, paddingTop: theme.space.xs },
  text: { flex: 1, gap: 2 },
}))
