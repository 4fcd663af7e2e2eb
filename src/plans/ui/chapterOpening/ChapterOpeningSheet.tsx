import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice } from '@/feedback'
import { formatTime, formatWeekday } from '@/intl'
import { getMoment, useIsOnline, useSession } from '@/session'
import { Button, Card, DotMeter, Sheet, Text } from '@/ui'
import { MAX_TWO_CHAPTER_DAYS } from '@domain/access'
import { addDays, getReleaseTime } from '@domain/calendar'
import { ChapterHeading } from '../ChapterHeading'
import type { ChapterOpening, ChapterPrompt } from './useChapterOpening'

export function ChapterOpeningSheet({ opening }: { opening: ChapterOpening }): ReactElement {
  const { prompt, dismiss } = opening
  return (
    <Sheet
      isOpen={prompt !== null}
      onClose={dismiss}
      actions={prompt && <PromptActions prompt={prompt} opening={opening} />}
    >
      {prompt && <PromptContent {...prompt} />}
    </Sheet>
  )
}

function PromptContent({ chapter, allowance }: ChapterPrompt): ReactElement {
  const { t } = useLingui()
  const { timeZone } = getMoment(useSession())
  const { allowanceDate, refusal, remainingTwoChapterDayCount: remainingDayCount } = allowance

  function getMessage(): string {
    const weekday = formatWeekday(addDays(allowanceDate, 1))
    const time = formatTime(getReleaseTime(allowanceDate, timeZone), timeZone)
    if (refusal === 'day-sealed')
      return t`Today is sealed. Your next chapter can open from ${time}.`
    if (refusal) return t`That’s all the chapters for today. You can open this one on ${weekday}.`
    return t`This will be your second chapter today. You can open two on three days in any week.`
  }

  return (
    <View style={styles.content}>
      <ChapterHeading chapter={chapter} state="available" />
      <Text color="secondary">{getMessage()}</Text>
      {refusal !== 'day-sealed' && (
        <Card surface="sunken" accessible style={styles.allowance}>
          <Text variant="labelMd" style={styles.label}>{t`Two-chapter days left`}</Text>
          <View style={styles.meter}>
            <DotMeter
              filledCount={remainingDayCount}
              totalCount={MAX_TWO_CHAPTER_DAYS}
              dotSize={22}
            />
            <Text variant="labelMd">{t`${remainingDayCount} of ${MAX_TWO_CHAPTER_DAYS}`}</Text>
          </View>
        </Card>
      )}
      {!refusal && <OfflineNotice message={t`A second chapter needs a connection.`} />}
    </View>
  )
}

function PromptActions({
  prompt: { chapter, allowance },
  opening: { confirm, dismiss, isPending },
}: {
  prompt: ChapterPrompt
  opening: ChapterOpening
}): ReactElement {
  const { t } = useLingui()
  const isOnline = useIsOnline()
  const { order } = chapter

  if (allowance.refusal) return <Button label={t`Got it`} onPress={dismiss} />
  return (
    <View>
      <Button
        label={t`Open chapter ${order}`}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={() => confirm(chapter)}
      />
      <Button variant="text" label={t`Leave it for tomorrow`} onPress={dismiss} />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xs },
  allowance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.xs,
    marginTop: theme.space.sm,
    paddingHorizontal: theme.space.md,
  },
  meter: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  label: { flexGrow: 1, flexShrink: 1 },
}))
