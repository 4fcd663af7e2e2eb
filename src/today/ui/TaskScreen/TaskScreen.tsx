import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Button, EmptyState, Screen } from '@/ui'
import { taskDetailQuery } from '../../operations/getTaskDetail'
import { DoneTask } from './DoneTask'
import { OpenDoTask } from './OpenDoTask'
import { OpenReflectTask } from './OpenReflectTask'

export function TaskScreen({ navigation, route }: RouteProps<'Task'>): ReactElement {
  const { t } = useLingui()
  const { taskId } = route.params
  const { data: detail } = useQuery(taskDetailQuery(useSession(), taskId))
  const navigationBar = { onBack: navigation.goBack }

  if (detail === undefined) return <Screen navigationBar={navigationBar} />
  if (detail === null) {
    const openToday = (): void => navigation.popTo('Tabs', { screen: 'Today' })
    return (
      <Screen
        navigationBar={navigationBar}
        footer={<Button label={t`Back to Today`} onPress={openToday} />}
      >
        <EmptyState
          icon="sunrise"
          title={t`This task waits for the morning`}
          message={t`It will be on Today when its time comes, with anything you had typed.`}
        />
      </Screen>
    )
  }

  if (detail.task.doneAt) return <DoneTask key={taskId} detail={detail} />
  if (detail.task.kind === 'do') return <OpenDoTask key={taskId} detail={detail} />
  return <OpenReflectTask key={taskId} detail={detail} />
}
