import { useLingui } from '@lingui/react/macro'
import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { MentorMedallion } from '@/mentors'
import type { NoteReply } from '@/notes'
import { useIsOnline } from '@/session'
import { Button, CrisisCard, Sheet, Text, TextLink } from '@/ui'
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

function SupportLink(): ReactElement {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <TextLink
        leadingIcon="life-buoy"
        label={t`Talk to a real person`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        actions={<Button variant="text" label={t`Close`} onPress={closeSheet} />}
      >
        <CrisisCard />
      </Sheet>
    </>
  )
}

/** The compact form of `MentorReply`, for a list. */
export function EntryReply({ reply }: { reply: NoteReply }): ReactNode {
  const { t } = useLingui()
  switch (reply.status) {
    case 'none':
      return null
    case 'crisis':
      return <SupportLink />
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
