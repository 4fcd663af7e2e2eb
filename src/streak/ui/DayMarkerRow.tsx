import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatLongDate, formatNarrowWeekday } from '@/intl'
import { DayMarker, type DayMarkerState, Text } from '@/ui'
import { getDateStatus } from '@domain/progress'
import type { StreakSummary } from '../operations/getStreakSummary'

interface DayMarkerRowProps {
  dates: string[]
  summary: StreakSummary
  /** The fraction of today's tasks that is finished. */
  todayProgress?: number
  isOnInverse?: boolean
}

function getMarkerState(summary: StreakSummary, date: string): DayMarkerState {
  const status = getDateStatus(summary.streak, date)
  if (status !== 'unsealed') return status
  if (date === summary.date) return 'today'
  if (date === summary.rescuableDate) return 'rescuable'
  return date > summary.date || date < summary.firstDate ? 'future' : 'missed'
}

export function DayMarkerRow({
  dates,
  summary,
  todayProgress = 0,
  isOnInverse = false,
}: DayMarkerRowProps): ReactElement {
  const { t } = useLingui()
  const stateNames: Record<DayMarkerState, string> = {
    sealed: t`sealed`,
    rescued: t`rescued`,
    rescuable: t`can be rescued`,
    missed: t`not sealed`,
    today: t`today`,
    future: '',
  }
  const secondaryColor = isOnInverse ? 'onInverseSecondary' : 'secondary'

  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const state = getMarkerState(summary, date)
        const isEmphasized = date === summary.date && !isOnInverse
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={[formatLongDate(date), stateNames[state]].filter(Boolean).join(', ')}
            style={styles.day}
          >
            <Text
              variant={isEmphasized ? 'labelSm' : 'caption'}
              color={isEmphasized ? 'primary' : secondaryColor}
              maxFontSizeMultiplier={1.5}
            >
              {formatNarrowWeekday(date)}
            </Text>
            <DayMarker
              state={state}
              dayOfMonth={Number(date.slice(-2))}
              progress={todayProgress}
              isOnInverse={isOnInverse}
            />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: theme.space.xxs },
}))
