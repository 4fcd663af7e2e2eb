import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatLongDate } from '@/intl'
import { NoteDraftField, NoteDraftProvider, NoteSubmitButton } from '@/notes'
import { useSession } from '@/session'
import { StreakCarePanel } from '@/streak'
import { BookCover, Contour, Option, Screen, SectionHeading, Text } from '@/ui'
import type { PlanChapter } from '@domain/today'
import type { SealSummary } from '../../operations/getSealSummary'
import { getSealDraftKey, sealDay } from '../../operations/sealDay'

interface BookChoiceProps {
  choices: PlanChapter[]
  selectedChapterId: string | null
  onSelect: (chapterId: string) => void
}

function BookChoice({ choices, selectedChapterId, onSelect }: BookChoiceProps): ReactElement {
  const { t } = useLingui()
  return (
    <View role="radiogroup" aria-label={t`Tomorrow’s book`} style={styles.choices}>
      <SectionHeading size="small" title={t`Which book comes tomorrow?`} />
      {choices.map(({ plan, chapter: { id, order, title } }) => (
        <Option
          key={id}
          label={plan.book.title}
          description={t`Chapter ${order} · ${title}`}
          leading={<BookCover book={plan.book} width={28} />}
          isSelected={id === selectedChapterId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  )
}

interface SealNoteStepProps {
  summary: SealSummary
  onSealed: (noteText: string) => void
}

export function SealNoteStep({ summary, onSealed }: SealNoteStepProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const { day, isLate, nextChapters } = summary
  const [chosenChapterId, setChosenChapterId] = useState<string | null>(null)
  const nextChapterId = chosenChapterId ?? nextChapters[0]?.chapter.id ?? null

  async function seal(noteText: string): Promise<void> {
    await sealDay(session, { date: day.date, nextChapterId }, noteText)
    onSealed(noteText)
  }

  return (
    <NoteDraftProvider draftKey={getSealDraftKey(day.date)}>
      <Screen
        navigationBar={{ onClose: navigation.goBack }}
        backdrop={
          <View style={styles.contour}>
            <Contour size={230} ringCount={9} />
          </View>
        }
        contentStyle={styles.content}
        footer={
          <NoteSubmitButton
            label={isLate ? t`Seal yesterday` : t`Seal Day`}
            isNoteOptional
            onSubmit={seal}
          />
        }
      >
        <View style={styles.heading}>
          <Text variant="labelMd" color="accent">
            {formatLongDate(day.date)}
          </Text>
          <Text variant="displayMd" isHeading>
            {isLate ? t`Anything to keep from yesterday?` : t`Anything to keep from today?`}
          </Text>
          <Text variant="bodySm" color="secondary">
            {isLate
              ? t`Optional. It goes in your Journal.`
              : t`Optional. You’ll see it in the morning.`}
          </Text>
        </View>
        <NoteDraftField label={t`Your note`} placeholder={t`One line is enough.`} />
        {nextChapters.length > 1 && (
          <BookChoice
            choices={nextChapters}
            selectedChapterId={nextChapterId}
            onSelect={setChosenChapterId}
          />
        )}
        {!isLate && <StreakCarePanel summary={summary.streak} />}
      </Screen>
    </NoteDraftProvider>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md },
  contour: { position: 'absolute', top: 44, right: -128, opacity: 0.55 },
  heading: { gap: theme.space.xxs, maxWidth: 280 },
  choices: { gap: theme.space.xs },
}))
