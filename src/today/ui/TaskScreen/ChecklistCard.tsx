import { useLingui } from '@lingui/react/macro'
import { useMutation, useQuery } from '@tanstack/react-query'
import { memo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { useSession } from '@/session'
import { Card, Pressable, ProgressRing, SelectionMark, Text } from '@/ui'
import type { ChecklistRow } from '@domain/plans'
import { checklistQuery } from '../../operations/getTaskDetail'
import { setChecklistItem } from '../../operations/setChecklistItem'

const ItemRow = memo(function ItemRow({ taskId, row }: { taskId: string; row: ChecklistRow }) {
  const { t } = useLingui()
  const session = useSession()
  const { source, index, text, checked } = row
  const toggle = useMutation({
    mutationFn: () => setChecklistItem(session, { taskId, source, index, checked: !checked }),
    onError: useErrorToast(),
  })
  const color = checked ? 'secondary' : 'primary'
  const isRecall = source === 'recall'

  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      haptic="selection"
      onPress={() => toggle.mutate()}
      style={styles.item}
    >
      <SelectionMark kind="check" isSelected={checked} size={26} />
      <Text color={color} style={styles.fill}>
        {isRecall ? t`Start from what you wrote:` : text}
        {isRecall && <Text variant="readerMd" color={color}>{` “${text}”`}</Text>}
      </Text>
    </Pressable>
  )
})

function ChecklistProgress({ rows }: { rows: ChecklistRow[] }): ReactElement {
  const { t } = useLingui()
  const itemCount = rows.length
  const checkedCount = rows.filter((row) => row.checked).length
  return (
    <View accessible role="img" aria-label={t`${checkedCount} of ${itemCount} steps done`}>
      <ProgressRing size={48} progress={checkedCount / itemCount}>
        <Text variant="labelSm" maxFontSizeMultiplier={1.2}>{`${checkedCount}/${itemCount}`}</Text>
      </ProgressRing>
    </View>
  )
}

export function ChecklistCard({ taskId }: { taskId: string }): ReactNode {
  const { t } = useLingui()
  const { data: checklist } = useQuery(checklistQuery(useSession(), taskId))
  if (!checklist || checklist.rows.length === 0) return null
  const { noteQuote, rows } = checklist
  // A recall row holds the quote itself.
  const headerQuote = rows[0]?.source === 'mentor' ? noteQuote : null

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="labelSm" color="accent">
            {noteQuote ? t`Built from your note` : t`Step by step`}
          </Text>
          {headerQuote ? (
            <Text variant="readerMd">{t`“${headerQuote}”`}</Text>
          ) : (
            <Text variant="bodySm" color="secondary">{t`Tick what helps.`}</Text>
          )}
        </View>
        <ChecklistProgress rows={rows} />
      </View>
      {rows.map((row) => (
        <ItemRow key={`${row.source}:${row.index}`} taskId={taskId} row={row} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingBottom: theme.space.xxs, paddingHorizontal: theme.space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingBottom: theme.space.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.componentSize.buttonHeight,
    paddingVertical: theme.space.xs,
    borderTopWidth: theme.strokeWidth.divider,
    borderTopColor: theme.color.stroke.divider,
  },
  fill: { flex: 1 },
}))
