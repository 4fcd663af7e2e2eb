import { plural } from '@lingui/core/macro'
import { Trans, useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Divider, Pressable, SelectionMark, Sheet, Stamp, Text } from '@/ui'
import { countDaysBetween } from '@domain/calendar'
import type { PracticeSummary } from '../operations/getPracticeSummary'

/** From this many days without a check-off, a practice is described by its last one. */
const INACTIVE_DAY_COUNT = 7

function describeActivity({
  practice: { checkOffs, checkOffCount },
  date,
}: PracticeSummary): string {
  const elapsedDayCount = countDaysBetween(checkOffs.at(-1) ?? date, date)
  if (elapsedDayCount >= INACTIVE_DAY_COUNT) {
    return plural(elapsedDayCount, { one: 'Last done # day ago', other: 'Last done # days ago' })
  }
  return plural(checkOffCount, { 0: 'Not done yet', one: 'Done once', other: 'Done # times' })
}

interface PracticeOptionProps {
  summary: PracticeSummary
  isSelected: boolean
  onPress: () => void
}

function PracticeOption({ summary, isSelected, onPress }: PracticeOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.optionText}>
        <Text variant="titleSm">{summary.practice.title}</Text>
        <Text variant="caption" color="secondary">
          {describeActivity(summary)}
        </Text>
      </View>
      <SelectionMark kind="radio" isSelected={isSelected} />
    </Pressable>
  )
}

interface PracticeLimitSheetProps {
  isOpen: boolean
  taskTitle: string
  summaries: PracticeSummary[]
  onReplace: (practiceId: string) => void
  onClose: () => void
}

/** Asks which practice makes room for a new one. */
export function PracticeLimitSheet({
  isOpen,
  taskTitle,
  summaries,
  onReplace,
  onClose,
}: PracticeLimitSheetProps): ReactElement {
  const { t } = useLingui()
  const [selectedId, setSelectedId] = useState<string | null>(null)

  function closeSheet(): void {
    setSelectedId(null)
    onClose()
  }

  function replacePractice(): void {
    if (selectedId) onReplace(selectedId)
    closeSheet()
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      actions={
        <>
          <Button
            label={t`Remove and add the new one`}
            isDisabled={selectedId === null}
            onPress={replacePractice}
          />
          <Button variant="text" label={t`Keep my five`} onPress={closeSheet} />
        </>
      }
    >
      <View style={styles.stamps}>
        {summaries.map(({ practice }) => (
          <Stamp key={practice.id} size={24} seed={practice.id} />
        ))}
      </View>
      <Text variant="titleLg" isHeading>{t`You keep five already`}</Text>
      <Text variant="bodySm" color="secondary">
        <Trans>
          To add <Text variant="labelMd">{taskTitle}</Text>, choose one to remove. Its notes stay in
          your Journal.
        </Trans>
      </Text>
      <View role="radiogroup" aria-label={t`Practice to remove`}>
        {summaries.map((summary, index) => (
          <View key={summary.practice.id}>
            {index > 0 && <Divider />}
            <PracticeOption
              summary={summary}
              isSelected={summary.practice.id === selectedId}
              onPress={() => setSelectedId(summary.practice.id)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create((theme) => ({
  stamps: { flexDirection: 'row', gap: theme.space.xxs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.componentSize.optionMinHeight,
    paddingVertical: theme.space.xs,
  },
  optionText: { flex: 1 },
}))
