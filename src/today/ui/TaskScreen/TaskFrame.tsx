import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice, useErrorToast } from '@/feedback'
import type { StackNavigation } from '@/routes'
import { useSession } from '@/session'
import { hideToast, Screen, showToast, TextLink } from '@/ui'
import type { TaskDetail } from '../../operations/getTaskDetail'
import { skipTask } from '../../operations/skipTask'

function SkipLink({ task }: Pick<TaskDetail, 'task'>): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation<StackNavigation>()
  const skip = useMutation({
    mutationFn: () => skipTask(session, task),
    onSuccess({ isBookFinished }) {
      hideToast()
      if (isBookFinished) return navigation.replace('BookCompletion', { planId: task.planId })
      navigation.goBack()
      showToast({ message: t`Skipped. You can still do it from your plan.` })
    },
    onError: useErrorToast(),
  })
  return (
    <TextLink color="primary" label={t`Skip`} isDisabled={skip.isPending} onPress={skip.mutate} />
  )
}

interface TaskFrameProps {
  detail: TaskDetail
  footer: ReactNode
  children: ReactNode
}

export function TaskFrame({ detail, footer, children }: TaskFrameProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { task, bookTitle, chapterOrder } = detail
  const canSkip = !task.doneAt && !task.skippedAt
  return (
    <Screen
      navigationBar={{
        onBack: navigation.goBack,
        caption: t`${bookTitle} · Chapter ${chapterOrder}`,
        action: canSkip && <SkipLink task={task} />,
      }}
      contentStyle={styles.content}
      footer={footer}
    >
      <OfflineNotice />
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.md, paddingTop: theme.space.xxs },
}))
