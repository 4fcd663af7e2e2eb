import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SelectionMark, Spinner, Text } from '@/ui'
import type { Plan } from '@domain/records'

const MARK_SIZE = 22

function getStepIndex(plan: Plan | null): number {
  if (!plan) return 0
  return plan.chapterCount === 0 ? 1 : 2
}

/** `plan` is null until the server has stored the answers and started. */
export function GenerationSteps({ plan }: { plan: Plan | null }): ReactElement {
  const { t } = useLingui()
  const stepIndex = getStepIndex(plan)
  const { generatedChapterCount = 0, chapterCount = 0 } = plan ?? {}
  const labels = [
    t`Reading your answers`,
    t`Setting the chapters in order`,
    chapterCount === 0
      ? t`Writing your tasks`
      : t`Writing chapters, ${generatedChapterCount} of ${chapterCount}`,
  ]

  return (
    <View accessible role="progressbar" aria-label={labels[stepIndex]} style={styles.steps}>
      {labels.map((label, index) => (
        <View key={index} style={styles.step}>
          {index === stepIndex ? (
            <Spinner size={MARK_SIZE} />
          ) : (
            <SelectionMark kind="check" size={MARK_SIZE} isSelected={index < stepIndex} />
          )}
          <Text
            variant={index === stepIndex ? 'labelLg' : 'bodyMd'}
            color={index === stepIndex ? 'primary' : 'secondary'}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  steps: { gap: theme.space.sm, minWidth: 256, maxWidth: '100%', paddingTop: theme.space.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm, minHeight: 24 },
  label: { flexShrink: 1 },
}))
