import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatLongDate, getFirstWeekday } from '@/intl'
import { MentorMedallion } from '@/mentors'
import { useUser } from '@/session'
import { DayMarkerRow } from '@/streak'
import { IconButton, Pressable, Text } from '@/ui'
import { getWeekDates } from '@domain/calendar'
import { getMentor } from '@domain/mentors'
import type { Today } from '../../operations/getToday'

/** Below this width the larger greeting would wrap. */
const NARROW_WIDTH = 360

export function TodayHeader({ today }: { today: Today }): ReactElement {
  const { t } = useLingui()
  const { width } = useWindowDimensions()
  const navigation = useNavigation()
  const { aiRepliesEnabled, activeMentorId } = useUser()
  const { day, openTasks, completedTasks } = today.agenda
  const { current: streakLength, rescuableDate } = today.streak
  const { displayName } = getMentor(activeMentorId)
  const greetings = {
    morning: t`Good morning`,
    afternoon: t`Good afternoon`,
    evening: t`Good evening`,
  }
  const taskCount = completedTasks.length + openTasks.length

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="caption" color="secondary">
            {formatLongDate(day.date)}
            {streakLength > 0 && (
              <>
                {' · '}
                <Text variant="labelSm" color="accent">
                  {rescuableDate ? t`Streak on hold` : t`${streakLength}-day streak`}
                </Text>
              </>
            )}
          </Text>
          <Text variant={width < NARROW_WIDTH ? 'titleLg' : 'displayMd'} isHeading>
            {day.sealed ? t`Rest now` : greetings[today.partOfDay]}
          </Text>
        </View>
        <IconButton
          icon="settings"
          label={t`Settings`}
          onPress={() => navigation.navigate('Settings')}
        />
        {aiRepliesEnabled && (
          <Pressable
            accessibilityRole="button"
            aria-label={t`Chat with ${displayName}`}
            onPress={() => navigation.navigate('Chat')}
            style={styles.mentorButton}
          >
            <MentorMedallion mentorId={activeMentorId} size={38} />
          </Pressable>
        )}
      </View>
      <DayMarkerRow
        dates={getWeekDates(day.date, getFirstWeekday())}
        summary={today.streak}
        todayProgress={taskCount === 0 ? 0 : completedTasks.length / taskCount}
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: 2 },
  mentorButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: theme.componentSize.minTouchTarget,
    height: theme.componentSize.minTouchTarget,
  },
}))
