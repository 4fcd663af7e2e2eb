import { useLingui } from '@lingui/react/macro'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useRef } from 'react'
import { type LayoutChangeEvent, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { CrisisCard, Divider, Notice } from '@/ui'
import { getChatAnswerId, getChatMessageId } from '@domain/api'
import type { Mentor } from '@domain/mentors'
import type { UnsentMessage } from '../../operations/unsentMessages'
import { AiDisclosure } from './AiDisclosure'
import { AllowanceCard } from './AllowanceCard'
import type { ThreadRow } from './createThreadRows'
import { MentorMessageRow, ThinkingRow } from './MentorMessageRow'
import { SendFailure } from './SendFailure'
import { UserMessageRow } from './UserMessageRow'

const ANCHOR_TO_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
}

interface ThreadListProps {
  mentor: Mentor
  rows: ThreadRow[]
  /** The `messageId` of the last message sent since the screen opened. */
  latestMessageId: string | undefined
  onRetry: (message: UnsentMessage) => void
  onStartReached: () => void
}

export function ThreadList({
  mentor,
  rows,
  latestMessageId,
  onRetry,
  onStartReached,
}: ThreadListProps): ReactElement {
  const { t } = useLingui()
  const listRef = useRef<FlashListRef<ThreadRow>>(null)
  const heightRef = useRef(0)
  const { shortName } = mentor
  const newAnswerId = latestMessageId && getChatAnswerId(latestMessageId)
  const sentRecordId = latestMessageId && getChatMessageId(latestMessageId)
  const sentRowKey = rows.find((row) => row.key === sentRecordId)?.key

  // Sending a message leaves the history that the user had scrolled back to.
  useEffect(() => {
    void listRef.current?.scrollToEnd({ animated: false })
  }, [sentRowKey])

  /** Keeps the latest message visible when the keyboard opens or the composer grows. */
  function scrollToEndOnShrink({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current) void listRef.current?.scrollToEnd({ animated: false })
    heightRef.current = layout.height
  }

  function renderRow(row: ThreadRow): ReactElement {
    switch (row.type) {
      case 'disclosure':
        return <AiDisclosure mentor={mentor} />
      case 'date':
        return <Divider label={row.label} />
      case 'user':
        return <UserMessageRow text={row.message.text} />
      case 'mentor':
        return <MentorMessageRow message={row.message} isNew={row.key === newAnswerId} />
      case 'thinking':
        return <ThinkingRow mentor={mentor} />
      case 'failure':
        return <SendFailure message={row.message} error={row.error} onRetry={onRetry} />
      case 'crisis':
        return <CrisisCard />
      case 'break':
        return (
          <Notice
            icon="coffee"
            title={t`Time for a break?`}
            message={t`You’ve been chatting for a while. ${shortName} is an AI, not a person, and this thread will keep.`}
          />
        )
      case 'allowance':
        return <AllowanceCard mentor={mentor} allowance={row.allowance} />
    }
  }

  return (
    <View onLayout={scrollToEndOnShrink} style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        maintainVisibleContentPosition={ANCHOR_TO_BOTTOM}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        testID="chat-thread"
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  list: { flex: 1 },
  row: { paddingVertical: theme.space.xs, paddingHorizontal: theme.space.screenGutter },
}))
