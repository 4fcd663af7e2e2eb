import { useLingui } from '@lingui/react/macro'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSession } from '@/session'
import { Button, EmptyState, IconButton, Screen, Text } from '@/ui'
import { type JournalGroup, journalGroupsQuery } from '../operations/listJournalGroups'
import { ExportJournalButton } from './ExportJournalButton'
import { GroupStrip } from './GroupStrip'
import { JournalNotices } from './JournalNotices'
import { NoteList } from './NoteList'
import { useJournalEntries } from './useJournalEntries'

function EmptyJournal(): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const openToday = (): void => navigation.navigate('Tabs', { screen: 'Today' })
  return (
    <Screen
      isTab
      contentStyle={styles.emptyContent}
      footer={<Button label={t`Write my first note`} onPress={openToday} />}
    >
      <Text variant="displayMd" isHeading>{t`Journal`}</Text>
      <JournalNotices />
      <EmptyState
        icon="feather"
        title={t`The first page is yours`}
        message={t`The notes you write will gather here, by book and by chapter.`}
      />
    </Screen>
  )
}

interface GroupedNotesProps {
  groups: JournalGroup[]
  groupId: string
  onSelectGroup: (groupId: string) => void
  onLoadGroups: () => void
}

function GroupedNotes({
  groups,
  groupId,
  onSelectGroup,
  onLoadGroups,
}: GroupedNotesProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const journal = useJournalEntries({ groupId })
  const hiddenCount = journal?.hiddenCount ?? 0

  return (
    <Screen isTab isScrollable={false} hasGutter={false}>
      <View style={styles.titleRow}>
        <Text variant="displayMd" isHeading style={styles.title}>{t`Journal`}</Text>
        <ExportJournalButton variant="icon" />
        <IconButton
          icon="search"
          label={t`Search your notes`}
          onPress={() => navigation.navigate('JournalSearch')}
        />
      </View>
      <GroupStrip
        groups={groups.map((group) =>
          group.id === groupId ? { ...group, noteCount: group.noteCount - hiddenCount } : group,
        )}
        selectedGroupId={groupId}
        onSelect={onSelectGroup}
        onEndReached={onLoadGroups}
      />
      {journal && (
        <NoteList
          key={groupId}
          journal={journal}
          header={<JournalNotices />}
          emptyMessage={t`No notes are left here.`}
        />
      )}
    </Screen>
  )
}

export function JournalScreen(): ReactElement {
  const session = useSession()
  const isFocused = useIsFocused()
  const [selectedGroupId, setSelectedGroupId] = useState<string | null>(null)
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...journalGroupsQuery(session),
    enabled: isFocused,
  })
  if (!data) return <Screen isTab />

  const groups = data.pages.flatMap((page) => page.items)
  const selectedGroup = groups.find((group) => group.id === selectedGroupId) ?? groups[0]
  if (!selectedGroup) return <EmptyJournal />

  function loadGroups(): void {
    if (isFocused && hasNextPage) void fetchNextPage({ cancelRefetch: false })
  }

  return (
    <GroupedNotes
      groups={groups}
      groupId={selectedGroup.id}
      onSelectGroup={setSelectedGroupId}
      onLoadGroups={loadGroups}
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  emptyContent: { gap: theme.space.xs, paddingTop: theme.space.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: theme.space.xxs,
    paddingLeft: theme.space.screenGutter,
    paddingRight: theme.space.sm,
  },
  title: { flex: 1 },
}))
