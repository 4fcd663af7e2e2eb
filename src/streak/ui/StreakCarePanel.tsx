import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { formatWeekday } from '@/intl'
import { useSession } from '@/session'
import { Button, InversePanel, playHaptic, showToast, Text } from '@/ui'
import { addDays } from '@domain/calendar'
import type { StreakSummary } from '../operations/getStreakSummary'
import { rescueStreak } from '../operations/rescueStreak'
import { DayMarkerRow } from './DayMarkerRow'

const MARKER_COUNT = 7

export function needsStreakCare(summary: StreakSummary): boolean {
  return summary.lateSealDate !== null || summary.rescuableDate !== null
}

interface StreakCarePanelProps {
  summary: StreakSummary
  /** Adds the last seven days, for a screen that does not show them already. */
  hasMarkers?: boolean
}

/** Offers to seal yesterday if its work was done, and otherwise to rescue it. */
export function StreakCarePanel({ summary, hasMarkers = false }: StreakCarePanelProps): ReactNode {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { date, current, lateSealDate, rescuableDate } = summary
  const weekday = formatWeekday(addDays(date, -1))
  const rescue = useMutation({
    mutationFn: (missedDate: string) => rescueStreak(session, missedDate),
    onSuccess() {
      playHaptic('success')
      showToast({ message: t`${weekday} is rescued. Your streak carries on.` })
    },
    onError: useErrorToast(),
  })
  if (!needsStreakCare(summary)) return null

  const dates = Array.from({ length: MARKER_COUNT }, (_, index) =>
    addDays(date, index + 1 - MARKER_COUNT),
  )
  return (
    <InversePanel style={styles.panel}>
      <Text variant="titleLg" color="onInverse" isHeading>
        {lateSealDate ? t`Yesterday is still open` : t`Yesterday slipped by`}
      </Text>
      <Text variant="bodySm" color="onInverseSecondary">
        {lateSealDate
          ? t`You did the work. Seal it now and it counts as usual.`
          : t`Rescue it and your ${current}-day streak carries on. You can do this once every 30 days.`}
      </Text>
      {hasMarkers && <DayMarkerRow dates={dates} summary={summary} isOnInverse />}
      {lateSealDate ? (
        <Button
          variant="onInverse"
          label={t`Seal yesterday`}
          onPress={() => navigation.navigate('SealDay', { date: lateSealDate })}
        />
      ) : (
        <Button
          variant="onInverse"
          label={t`Rescue ${weekday}`}
          onPress={() => rescuableDate && rescue.mutate(rescuableDate)}
        />
      )}
    </InversePanel>
  )
}

const styles = StyleSheet.create((theme) => ({
  panel: { gap: theme.space.sm, paddingVertical: theme.space.lg },
}))
