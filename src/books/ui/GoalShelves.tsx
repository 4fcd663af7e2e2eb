import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { FlatList, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useUser } from '@/session'
import { BookCover, Button, goalIcons, Pressable, SectionHeading, space } from '@/ui'
import { type Book, getBooksForGoal, type Goal, GOALS } from '@domain/books'

const MIN_SHELF_COUNT = 3
const COVER_WIDTH = 116
// The vertical padding keeps the covers' shadows from being clipped.
const SHELF_STYLE = {
  gap: space.md,
  paddingHorizontal: space.screenGutter,
  paddingTop: space.sm,
  paddingBottom: space.xl,
}

/** One shelf for each of the user's goals. The other goals follow on request. */
export function GoalShelves({ onOpenBook }: { onOpenBook: (book: Book) => void }): ReactElement {
  const { t } = useLingui()
  const { goals } = useUser()
  const [isExpanded, setIsExpanded] = useState(false)
  const orderedGoals = [...new Set([...goals, ...GOALS])]
  const shelfCount = isExpanded ? orderedGoals.length : Math.max(goals.length, MIN_SHELF_COUNT)
  const shelfTitles: Record<Goal, string> = {
    habits: t`For your habits`,
    stoicism: t`For Stoic philosophy`,
    career: t`For your career`,
    relationships: t`For your relationships`,
    focus: t`For focus`,
    confidence: t`For confidence`,
    calm: t`For calm`,
    health: t`For your health`,
    money: t`For your money`,
    creativity: t`For creativity`,
    purpose: t`For purpose`,
    leadership: t`For leadership`,
  }

  return (
    <View>
      {orderedGoals.slice(0, shelfCount).map((goal) => (
        <View key={goal}>
          <SectionHeading icon={goalIcons[goal]} title={shelfTitles[goal]} />
          <View style={styles.shelf}>
            <FlatList
              horizontal
              data={getBooksForGoal(goal)}
              initialNumToRender={4}
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={SHELF_STYLE}
              renderItem={({ item: book }) => (
                <Pressable
                  role="button"
                  aria-label={`${book.title}, ${book.author}`}
                  pressedOpacity={0.8}
                  onPress={() => onOpenBook(book)}
                >
                  <BookCover book={book} width={COVER_WIDTH} />
                </Pressable>
              )}
            />
          </View>
        </View>
      ))}
      {!isExpanded && (
        <Button variant="outline" label={t`Show every shelf`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  shelf: { marginHorizontal: -theme.space.screenGutter },
}))
