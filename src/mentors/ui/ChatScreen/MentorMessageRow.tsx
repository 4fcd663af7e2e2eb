import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { motion, Reveal, Spinner, Text, useAnnouncement } from '@/ui'
import type { Mentor } from '@domain/mentors'
import type { ThreadMessage } from '../../operations/getThreadPage'
import { MentorMedallion } from '../MentorMedallion'
import { ReportMessageButton } from '../ReportMessageButton'

const MEDALLION_SIZE = 28

interface MentorMessageRowProps {
  message: ThreadMessage
  /** Fades the paragraphs in, one after another. */
  isNew: boolean
}

export function MentorMessageRow({ message, isNew }: MentorMessageRowProps): ReactElement {
  const { t } = useLingui()
  const { id, kind, isFallback, isReported } = message
  const labels: Record<ThreadMessage['kind'], string> = {
    chat: t`AI reply`,
    reply: t`AI reply to your note`,
    sealQuestion: t`AI question on sealing the day`,
    morning: t`AI morning line`,
  }
  const label = labels[kind]

  function renderParagraph(paragraph: string, index: number): ReactElement {
    const text = (
      <Text key={index} variant="mentorMd" selectable>
        {paragraph}
      </Text>
    )
    return isNew ? (
      <Reveal key={index} delayMs={index * motion.durationMs.fade}>
        {text}
      </Reveal>
    ) : (
      text
    )
  }

  return (
    <View style={styles.row}>
      <MentorMedallion mentorId={message.mentorId} size={MEDALLION_SIZE} />
      <View style={styles.body}>
        <View style={styles.paragraphs}>{message.text.split(/\n+/).map(renderParagraph)}</View>
        <View style={styles.footer}>
          <Text variant="caption" color="secondary" style={styles.label}>
            {isReported ? t`${label} · Reported` : label}
          </Text>
          {!isFallback && !isReported && <ReportMessageButton key={id} messageId={id} />}
        </View>
      </View>
    </View>
  )
}

export function ThinkingRow({ mentor: { shortName } }: { mentor: Mentor }): ReactElement {
  const { t } = useLingui()
  const activity = t`${shortName} is thinking`
  useAnnouncement(activity)
  return (
    <View style={styles.thinking}>
      <Spinner size={MEDALLION_SIZE} />
      <Text variant="bodySm" color="secondary" style={styles.label}>
        {activity}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.sm },
  body: { flex: 1 },
  paragraphs: { gap: theme.space.xs },
  // The negative margins keep the 44-point report button from spacing the messages apart.
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.componentSize.minTouchTarget,
    marginTop: -theme.space.xs,
    marginBottom: -theme.space.xs,
  },
  label: { flexShrink: 1 },
  thinking: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
}))
