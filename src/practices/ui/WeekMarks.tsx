import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatNarrowWeekday, formatWeekday } from '@/intl'
import { Text } from '@/ui'
import type { Stat } from '@domain/records'
import type { WeekMark } from '../operations/getPracticeSummary'

const MARK_SIZES = { small: 12, large: 20 }

/** Returns what a screen reader says in place of the marks. */
function useWeekLabel(marks: WeekMark[]): string {
  const { t } = useLingui()
  const weekdays = marks
    .filter((mark) => mark.state === 'done')
    .map((mark) => formatWeekday(mark.date))
    .join(', ')
  return weekdays ? t`Done this week: ${weekdays}` : t`Not done yet this week`
}

interface WeekMarksProps {
  marks: WeekMark[]
  stat: Stat
  /** `large` fills its parent's width and names the weekdays. */
  size: 'small' | 'large'
}

export function WeekMarks({ marks, stat, size }: WeekMarksProps): ReactElement {
  const label = useWeekLabel(marks)
  return (
    <View accessible role="img" aria-label={label} style={styles.row(size === 'small')}>
      {marks.map(({ date, isToday, state }) => (
        <View key={date} style={styles.day}>
          {size === 'large' && (
            <Text
              variant={isToday ? 'labelSm' : 'caption'}
              color={isToday ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.5}
            >
              {formatNarrowWeekday(date)}
            </Text>
          )}
          <View style={styles.mark(state, stat, MARK_SIZES[size])} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: (hasGap: boolean) => ({
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: hasGap ? theme.space.xs : 0,
  }),
  day: { alignItems: 'center', gap: theme.space.xxs },
  mark: (state: WeekMark['state'], stat: Stat, size: number) => {
    const isStatColored = state === 'done' || state === 'due'
    const color = isStatColored ? theme.color.stat[stat] : theme.color.stroke.divider
    return {
      width: size,
      height: size,
      borderRadius: theme.cornerRadius.full,
      borderWidth: theme.strokeWidth.control,
      borderColor: color,
      backgroundColor: state === 'done' || state === 'missed' ? color : 'transparent',
    }
  },
}))
