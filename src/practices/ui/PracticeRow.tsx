import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable, Text, useStatNames } from '@/ui'
import type { PracticeSummary } from '../operations/getPracticeSummary'
import { CheckOffButton } from './CheckOffButton'
import { WeekMarks } from './WeekMarks'

export function PracticeRow({ summary }: { summary: PracticeSummary }): ReactElement {
  const navigation = useNavigation()
  const statNames = useStatNames()
  const { id, title, why, stat } = summary.practice
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Practice', { practiceId: id })}
        style={styles.text}
      >
        <Text variant="titleMd">{title}</Text>
        <Text variant="bodySm" color="secondary">
          {why}
        </Text>
        <View style={styles.week}>
          <WeekMarks marks={summary.weekMarks} stat={stat} size="small" />
          <Text variant="labelSm" color={stat}>
            {statNames[stat]}
          </Text>
        </View>
      </Pressable>
      <CheckOffButton summary={summary} />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  text: { flex: 1, gap: 2, paddingVertical: theme.space.lg },
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.sm,
    paddingTop: theme.space.xs,
  },
}))
