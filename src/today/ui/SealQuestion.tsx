import { useLingui } from '@lingui/react/macro'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { MentorByline, MentorPending } from '@/mentors'
import { useIsOnline } from '@/session'
import { Reveal, Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import type { MentorLine } from '@domain/today'

/** How long to wait for the server's question before showing the fallback. */
const PENDING_TIMEOUT_MS = 8000

interface SealQuestionProps {
  question: MentorLine
  isPending: boolean
  /** Follows the question. */
  children?: ReactNode
}

export function SealQuestion({ question, isPending, children }: SealQuestionProps): ReactElement {
  const { t } = useLingui()
  const isOnline = useIsOnline()
  const [hasTimedOut, setHasTimedOut] = useState(false)
  const { shortName } = getMentor(question.mentorId)

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), PENDING_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [])

  if (isPending && isOnline && !hasTimedOut) {
    const activity = t`${shortName} is thinking of a question`
    return <MentorPending mentorId={question.mentorId} activity={activity} />
  }
  return (
    <Reveal>
      <View style={styles.question}>
        <MentorByline mentorId={question.mentorId} messageId={question.messageId} />
        <Text variant="mentorMd">{question.text}</Text>
        {children}
      </View>
    </Reveal>
  )
}

const styles = StyleSheet.create((theme) => ({ question: { gap: theme.space.xs } }))
