import { useLingui } from '@lingui/react/macro'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { useSession } from '@/session'
import { Card, Icon, Switch, Text } from '@/ui'
import { MAX_PRACTICE_COUNT } from '@domain/commands'
import { AppError } from '@domain/errors'
import { getPracticeId, type Task } from '@domain/records'
import { keepPractice } from '../operations/keepPractice'
import { practicesQuery } from '../operations/listPractices'
import { removePractice } from '../operations/removePractice'
import { PracticeLimitSheet } from './PracticeLimitSheet'

export function KeepPracticeToggle({ task }: { task: Pick<Task, 'id' | 'title'> }): ReactNode {
  const { t } = useLingui()
  const session = useSession()
  const showError = useErrorToast()
  const { data: summaries } = useQuery(practicesQuery(session))
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false)
  const practiceId = getPracticeId(task.id)
  const addition = useMutation({
    mutationFn: (replacedId: string | null) => keepPractice(session, task.id, replacedId),
    onError(error) {
      if (error instanceof AppError && error.code === 'practice-limit') setIsLimitSheetOpen(true)
      else showError(error)
    },
  })
  const removal = useMutation({
    mutationFn: () => removePractice(session, practiceId),
    onError: showError,
  })
  if (!summaries) return null

  const label = t`Keep in Manifest`
  const practiceCount = summaries.length
  const isKept = summaries.some(({ practice }) => practice.id === practiceId)
  return (
    <Card surface={isKept ? 'accent' : 'sunken'} style={styles.card}>
      <Icon name="bookmark" size={20} color="accent" />
      <View style={styles.text}>
        <Text variant="labelLg">{label}</Text>
        <Text variant="caption" color="secondary">
          {isKept
            ? t`Kept as a daily practice · ${practiceCount} of ${MAX_PRACTICE_COUNT}`
            : t`Make this a daily practice`}
        </Text>
      </View>
      <Switch
        label={label}
        isOn={isKept}
        onChange={(isOn) => (isOn ? addition.mutate(null) : removal.mutate())}
      />
      <PracticeLimitSheet
        isOpen={isLimitSheetOpen}
        taskTitle={task.title}
        summaries={summaries}
        onReplace={addition.mutate}
        onClose={() => setIsLimitSheetOpen(false)}
      />
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.xs,
    paddingHorizontal: theme.space.md,
  },
  text: { flex: 1, paddingVertical: theme.space.xxs },
}))
