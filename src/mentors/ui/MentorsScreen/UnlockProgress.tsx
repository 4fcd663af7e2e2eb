import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { type ColorName, Divider, Icon, ListRow, ProgressRing } from '@/ui'
import type { UnlockRule } from '@domain/mentors'
import { getLevel, POINTS_PER_LEVEL } from '@domain/progress'
import type { Progress } from '@domain/records'
import { useLevelCondition } from '../useLevelCondition'

interface ConditionRowProps {
  title: string
  value: string
  /** 1 or more when the condition is met. */
  ratio: number
  color: ColorName
}

function ConditionRow({ title, value, ratio, color }: ConditionRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      titleVariant="labelLg"
      value={value}
      leading={
        <ProgressRing size={40} progress={Math.min(ratio, 1)} initialProgress={0} color={color}>
          {ratio >= 1 && <Icon name="check" size={18} color={color} />}
        </ProgressRing>
      }
    />
  )
}

interface UnlockProgressProps {
  rule: UnlockRule
  progress: Progress
}

export function UnlockProgress({ rule, progress }: UnlockProgressProps): ReactElement {
  const { t } = useLingui()
  const levelCondition = useLevelCondition(rule)
  const { stat, minLevel, minDays } = rule
  const { points, activeDayCount } = progress
  const level = getLevel(points[stat])
  return (
    <View style={styles.conditions}>
      <ConditionRow
        title={levelCondition}
        value={t`Now level ${level}`}
        ratio={points[stat] / ((minLevel - 1) * POINTS_PER_LEVEL)}
        color={stat}
      />
      {minDays > 0 && (
        <>
          <Divider />
          <ConditionRow
            title={t`${minDays} active days`}
            value={t`Now ${activeDayCount}`}
            ratio={activeDayCount / minDays}
            color="accent"
          />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  conditions: { gap: theme.space.xs, paddingTop: theme.space.sm, paddingRight: theme.space.xs },
}))
