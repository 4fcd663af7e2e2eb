import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { getPlanState, YourBooksSheet } from '@/books'
import type { StackNavigation } from '@/routes'
import { Button, IconButton, Screen, space, Text, TextLink } from '@/ui'
import type { Plan } from '@domain/records'
import type { ChapterSummary } from '../../operations/getPlanOverview'
import { ChapterOpeningSheet } from '../chapterOpening/ChapterOpeningSheet'
import { useChapterOpening } from '../chapterOpening/useChapterOpening'
import { ChapterRow } from './ChapterRow'
import { ChapterTasksSheet } from './ChapterTasksSheet'
import { PlanAction } from './PlanAction'
import { PlanHeader } from './PlanHeader'
import { StopBookSheet } from './StopBookSheet'

/** With more rows than this before it, the current chapter would start out of view. */
const MAX_EARLIER_ROW_COUNT = 3
/** The scroll offset at which the header's title has left the screen. */
const TITLE_OFFSET = 48
const LIST_STYLE = { paddingBottom: space.xs }

interface ReadyPlanProps {
  plan: Plan
  chapters: ChapterSummary[]
  isDaySealed: boolean
}

export function ReadyPlan({ plan, chapters, isDaySealed }: ReadyPlanProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  const opening = useChapterOpening()
  const [isExpanded, setIsExpanded] = useState(false)
  const [openSheet, setOpenSheet] = useState<'books' | 'stop' | null>(null)
  const [selectedChapterId, setSelectedChapterId] = useState<string | null>(null)
  const [isTitleHidden, setIsTitleHidden] = useState(false)
  const isActive = getPlanState(plan) === 'active'
  const currentChapter = isActive ? findCurrentChapter(plan, chapters) : undefined
  const earlierRowCount = currentChapter ? chapters.indexOf(currentChapter) : 0
  const hiddenCount =
    isExpanded || earlierRowCount <= MAX_EARLIER_ROW_COUNT ? 0 : earlierRowCount - 1
  const closeSheet = (): void => setOpenSheet(null)

  function getPressHandler({ chapter, state }: ChapterSummary): (() => void) | undefined {
    if (state === 'open' || state === 'done') return () => setSelectedChapterId(chapter.id)
    if (state === 'available' && isActive) return () => opening.request(chapter)
  }

  function addBook(): void {
    closeSheet()
    navigation.popTo('BookSearch')
  }

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      // The header scrolls inside the list. An empty one gives the navigation bar its surface.
      header={<View />}
      navigationBar={{
        onBack: navigation.goBack,
        content: (
          <Text variant="titleSm" numberOfLines={1}>
            {isTitleHidden ? plan.book.title : null}
          </Text>
        ),
        action: (
          <View style={styles.actions}>
            {isActive && (
              <IconButton
                icon="pause-circle"
                iconSize={20}
                label={t`Stop this book`}
                onPress={() => setOpenSheet('stop')}
              />
            )}
            <TextLink label={t`Your books`} color="primary" onPress={() => setOpenSheet('books')} />
          </View>
        ),
      }}
      footer={<PlanAction plan={plan} currentChapter={currentChapter} isDaySealed={isDaySealed} />}
    >
      <FlashList
        data={chapters.slice(hiddenCount)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ chapter }) => chapter.id}
        getItemType={({ state }) => state}
        contentContainerStyle={LIST_STYLE}
        bounces={false}
        ListHeaderComponent={
          <>
            <PlanHeader plan={plan} />
            {hiddenCount > 0 && (
              <Button
                variant="text"
                icon="chevron-down"
                label={t`Show chapters 1 to ${hiddenCount}`}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        }
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_OFFSET)}
        renderItem={({ item }) => (
          <ChapterRow
            summary={item}
            isCurrent={item === currentChapter}
            onPress={getPressHandler(item)}
          />
        )}
      />
      <ChapterOpeningSheet opening={opening} />
      <ChapterTasksSheet
        summary={chapters.find(({ chapter }) => chapter.id === selectedChapterId)}
        isDaySealed={isDaySealed}
        onClose={() => setSelectedChapterId(null)}
      />
      <StopBookSheet plan={plan} isOpen={openSheet === 'stop'} onClose={closeSheet} />
      <YourBooksSheet
        isOpen={openSheet === 'books'}
        onClose={closeSheet}
        onOpenPlan={(planId) => planId !== plan.id && navigation.replace('Plan', { planId })}
        actions={<Button icon="plus" label={t`Add a book`} onPress={addBook} />}
      />
    </Screen>
  )
}

/** Returns the last opened chapter until it is done, and then the available one. */
function findCurrentChapter(plan: Plan, chapters: ChapterSummary[]): ChapterSummary | undefined {
  return chapters.find(
    ({ chapter, state }) => chapter.order >= plan.openedChapterCount && state !== 'done',
  )
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xxs },
}))
