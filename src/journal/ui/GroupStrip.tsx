import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useRef } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable, space, Text, useReducedMotion } from '@/ui'
import type { JournalGroup } from '../operations/listJournalGroups'
import { GroupIcon } from './GroupIcon'

const LIST_STYLE = { paddingHorizontal: space.screenGutter }
const MAX_TAB_WIDTH = 240
/** The strip does not scroll with the notes, so its text must leave room for them. */
const MAX_FONT_SCALE = 1.5

interface GroupTabProps {
  group: JournalGroup
  isSelected: boolean
  onSelect: (groupId: string) => void
}

function GroupTab({ group, isSelected, onSelect }: GroupTabProps): ReactElement {
  const { t } = useLingui()
  const { noteCount } = group
  const book = group.kind === 'book' ? group.book : null
  const isSeal = group.kind === 'seal'
  const title = book?.title ?? (isSeal ? t`Seal notes` : t`Practices`)
  const countLabel = plural(noteCount, { one: '# note', other: '# notes' })

  return (
    <Pressable
      role="tab"
      aria-label={`${title}, ${countLabel}`}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onSelect(group.id)}
      style={styles.tab(isSelected)}
    >
      <GroupIcon book={book} isSeal={isSeal} width={32} />
      <View style={styles.text}>
        <Text
          variant="labelMd"
          color={isSelected ? 'primary' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {countLabel}
        </Text>
      </View>
    </Pressable>
  )
}

interface GroupStripProps {
  groups: JournalGroup[]
  selectedGroupId: string
  onSelect: (groupId: string) => void
  onEndReached: () => void
}

export function GroupStrip({
  groups,
  selectedGroupId,
  onSelect,
  onEndReached,
}: GroupStripProps): ReactElement {
  const listRef = useRef<FlashListRef<JournalGroup>>(null)
  const isMotionReduced = useReducedMotion()

  function selectGroup(groupId: string): void {
    const index = groups.findIndex((group) => group.id === groupId)
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced })
    onSelect(groupId)
  }

  return (
    <View role="tablist">
      <FlashList
        ref={listRef}
        horizontal
        data={groups}
        keyExtractor={(group) => group.id}
        contentContainerStyle={LIST_STYLE}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        renderItem={({ item }) => (
          <GroupTab group={item} isSelected={item.id === selectedGroupId} onSelect={selectGroup} />
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  tab: (isSelected: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    maxWidth: MAX_TAB_WIDTH,
    // The margins keep the list from clipping the shadow.
    marginTop: theme.space.xs,
    marginBottom: theme.space.md,
    marginRight: theme.space.xs,
    padding: theme.space.xs,
    paddingRight: theme.space.md,
    borderRadius: theme.cornerRadius.md,
    ...(isSelected && {
      backgroundColor: theme.color.surface.raised,
      boxShadow: theme.shadow.card,
    }),
  }),
  text: { flexShrink: 1 },
}))
