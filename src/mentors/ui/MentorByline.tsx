import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import { MentorMedallion } from './MentorMedallion'
import { ReportMessageButton } from './ReportMessageButton'

interface MentorBylineProps {
  mentorId: string
  /** The stored message that the byline introduces, which can then be reported. */
  messageId?: string | null
  medallionSize?: number
}

export function MentorByline({
  mentorId,
  messageId,
  medallionSize = 32,
}: MentorBylineProps): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.byline}>
      <MentorMedallion mentorId={mentorId} size={medallionSize} />
      <View style={styles.names}>
        <Text variant="labelMd">{getMentor(mentorId).displayName}</Text>
        <Text variant="caption" color="secondary">{t`AI interpretation`}</Text>
      </View>
      {messageId ? (
        <View style={styles.report}>
          <ReportMessageButton messageId={messageId} />
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.xs,
  },
  report: { marginVertical: -theme.space.xs, marginHorizontal: -theme.space.sm },
}))
