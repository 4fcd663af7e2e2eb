// The widget library calls components as plain functions, which React Compiler's output cannot be.
'use no memo'

import type { ReactElement } from 'react'
import { OverlapWidget } from 'react-native-android-widget'
import { TODAY_URL } from '@domain/links'
import type { WidgetContent, WidgetMessage } from '@domain/widget'
import { MessageLayout } from './MessageLayout'
import { TaskLayout } from './TaskLayout'
import { getColor, type ThemeName } from './widgetTheme'

const WIDE_MIN_WIDTH = 250
const NO_ACCOUNT_MESSAGE: WidgetMessage = { kind: 'prompt', title: 'Heartwood', detail: null }

interface TodayWidgetProps {
  /** Null while the app has written no timeline. */
  content: WidgetContent | null
  /** In density-independent pixels. */
  width: number
  themeName: ThemeName
}

export function TodayWidget({ content, width, themeName }: TodayWidgetProps): ReactElement {
  const task = content?.task
  const message = content?.entry.message ?? NO_ACCOUNT_MESSAGE
  const surface = !task && message.kind === 'sealed' ? 'surfaceInverse' : 'surfaceScreen'
  const labels = task ? [task.kindLabel, task.title] : [message.title, message.detail]

  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: task?.url ?? TODAY_URL }}
      accessibilityLabel={labels.filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: 22,
        overflow: 'hidden',
        backgroundColor: getColor(surface, themeName),
      }}
    >
      {content && task ? (
        <TaskLayout
          task={task}
          date={content.entry.date}
          isWide={width >= WIDE_MIN_WIDTH}
          themeName={themeName}
        />
      ) : (
        <MessageLayout message={message} themeName={themeName} />
      )}
    </OverlapWidget>
  )
}
