import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Chip, goalIcons, Screen, Text } from '@/ui'
import { MAX_GOAL_COUNT } from '@domain/api'
import { type Goal, GOALS } from '@domain/books'
import { STEP_COUNT, StepHeading } from './StepHeading'

interface GoalsScreenProps {
  goals: Goal[]
  onChange: (goals: Goal[]) => void
  onBack: () => void
  onContinue: () => void
}

export function GoalsScreen({
  goals,
  onChange,
  onBack,
  onContinue,
}: GoalsScreenProps): ReactElement {
  const { t } = useLingui()
  const goalCount = goals.length
  const goalNames: Record<Goal, string> = {
    habits: t`Habits`,
    stoicism: t`Stoic philosophy`,
    career: t`Career`,
    relationships: t`Relationships`,
    focus: t`Focus`,
    confidence: t`Confidence`,
    calm: t`Calm`,
    health: t`Health`,
    money: t`Money`,
    creativity: t`Creativity`,
    purpose: t`Purpose`,
    leadership: t`Leadership`,
  }

  function toggleGoal(goal: Goal): void {
    onChange(goals.includes(goal) ? goals.filter((item) => item !== goal) : [...goals, goal])
  }

  return (
    <Screen
      navigationBar={{ onBack, steps: { current: 1, total: STEP_COUNT } }}
      footer={
        <>
          <Text variant="caption" color="secondary" align="center" aria-live="polite">
            {t`${goalCount} of ${MAX_GOAL_COUNT} chosen`}
          </Text>
          <Button label={t`Continue`} isDisabled={goalCount === 0} onPress={onContinue} />
        </>
      }
    >
      <StepHeading
        title={t`What would you like to grow?`}
        message={t`Choose up to five. They shape your first books and your first mentor.`}
      />
      <View style={styles.goals}>
        {GOALS.map((goal, index) => (
          <Chip
            key={goal}
            label={goalNames[goal]}
            icon={goalIcons[goal]}
            isSelected={goals.includes(goal)}
            isDisabled={goalCount === MAX_GOAL_COUNT && !goals.includes(goal)}
            onPress={() => toggleGoal(goal)}
            style={styles.chip(index % 2 === 0)}
          />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  goals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.space.xs,
    rowGap: theme.space.sm,
    paddingTop: theme.space.sm,
  },
  // The second column has the longer names. A chip that outgrows its column takes a whole row.
  chip: (isFirstColumn: boolean) => ({
    flexGrow: 1,
    minWidth: isFirstColumn ? '41%' : '56%',
    maxWidth: '100%',
  }),
}))
