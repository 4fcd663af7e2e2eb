import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, TextLink } from '@/ui'
import type { TaskDetail } from '../../operations/getTaskDetail'
import { TaskBadgeRow } from '../TaskBadgeRow'

/** A Reflect task's brief is smaller, to leave room for the note above the keyboard. */
export function TaskBrief({ task }: Pick<TaskDetail, 'task'>): ReactElement {
  const { t } = useLingui()
  const [isShortened, setIsShortened] = useState(false)
  const isCompact = task.kind === 'reflect'
  const bodyVariant = isCompact ? 'bodySm' : 'bodyMd'

  return (
    <View style={styles.brief}>
      <TaskBadgeRow task={task} />
      <Text variant={isCompact ? 'titleLg' : 'displayMd'} isHeading>
        {task.title}
      </Text>
      <Text variant={bodyVariant} aria-live="polite">
        {isShortened ? task.shortInstruction : task.instruction}
      </Text>
      <Text variant={bodyVariant} color="secondary">
        {task.why}
      </Text>
      <View style={styles.sizeLink}>
        <TextLink
          leadingIcon={isShortened ? 'maximize-2' : 'minimize-2'}
          label={isShortened ? t`Show the full task` : t`Make it smaller`}
          onPress={() => setIsShortened(!isShortened)}
        />
        {isShortened && (
          <Text variant="caption" color="secondary">{t`Two minutes, same points`}</Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  brief: { gap: theme.space.xs },
  sizeLink: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -theme.space.xs,
  },
}))
