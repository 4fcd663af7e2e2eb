'use no memo'

import type { ReactElement } from 'react'
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget'
import type { WidgetTask } from '@domain/widget'
import { createIconSvg, getColor, PADDING, TEXT_STYLES, type ThemeName } from './widgetTheme'

export const COMPLETE_TASK_ACTION = 'COMPLETE_TASK'

const BUTTON_SIZE = 48
const CONTOURS_SIZE = 112

interface TaskLayoutProps {
  task: WidgetTask
  date: string
  isWide: boolean
  themeName: ThemeName
}

function KindBadge({ task, themeName }: TaskLayoutProps): ReactElement {
  const isDoTask = task.kind === 'do'
  const color = getColor(isDoTask ? 'textAccent' : 'textPrimary', themeName)
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: 12,
        backgroundColor: getColor(isDoTask ? 'surfaceAccent' : 'surfaceSunken', themeName),
      }}
    >
      <SvgWidget
        svg={createIconSvg(isDoTask ? 'zap' : 'feather', color)}
        style={{ width: 14, height: 14, marginRight: 4 }}
      />
      <TextWidget text={task.kindLabel} maxLines={1} style={{ ...TEXT_STYLES.label, color }} />
    </FlexWidget>
  )
}

function ActionButton({ task, date, themeName }: TaskLayoutProps): ReactElement {
  const isDoTask = task.kind === 'do'
  return (
    <FlexWidget
      clickAction={isDoTask ? COMPLETE_TASK_ACTION : 'OPEN_URI'}
      clickActionData={isDoTask ? { taskId: task.id, date } : { uri: task.url }}
      accessibilityLabel={task.actionLabel}
      style={{
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        borderRadius: BUTTON_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: getColor('textPrimary', themeName),
      }}
    >
      <SvgWidget
        svg={createIconSvg(isDoTask ? 'check' : 'edit', getColor('textOnPrimary', themeName))}
        style={{ width: 22, height: 22 }}
      />
    </FlexWidget>
  )
}

function NarrowTaskLayout(props: TaskLayoutProps): ReactElement {
  const color = getColor('textPrimary', props.themeName)
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', padding: 12 }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ flex: 1 }}>
          <KindBadge {...props} />
        </FlexWidget>
        <ActionButton {...props} />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, justifyContent: 'flex-end', padding: 4 }}>
        <TextWidget
          text={props.task.title}
          maxLines={3}
          truncate="END"
          style={{ ...TEXT_STYLES.titleSm, color }}
        />
      </FlexWidget>
    </FlexWidget>
  )
}

function WideTaskLayout(props: TaskLayoutProps): ReactElement {
  const { task, themeName } = props
  const captionStyle = { ...TEXT_STYLES.caption, color: getColor('textSecondary', themeName) }
  const contoursStyle = { width: CONTOURS_SIZE, height: CONTOURS_SIZE }
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <FlexWidget style={{ flex: 1, height: 'match_parent', padding: PADDING, paddingRight: 0 }}>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          <KindBadge {...props} />
          <TextWidget text={task.positionLabel} style={{ ...captionStyle, marginLeft: 8 }} />
        </FlexWidget>
        <FlexWidget style={{ flex: 1, justifyContent: 'flex-end' }}>
          <TextWidget
            text={task.title}
            maxLines={2}
            truncate="END"
            style={{ ...TEXT_STYLES.titleMd, color: getColor('textPrimary', themeName) }}
          />
          <TextWidget
            text={task.why}
            maxLines={2}
            truncate="END"
            style={{ ...captionStyle, marginTop: 4 }}
          />
        </FlexWidget>
      </FlexWidget>
      <OverlapWidget style={contoursStyle}>
        <ImageWidget
          image={require('../../../../assets/widget/contours.png')}
          imageWidth={CONTOURS_SIZE}
          imageHeight={CONTOURS_SIZE}
        />
        <FlexWidget style={{ ...contoursStyle, alignItems: 'center', justifyContent: 'center' }}>
          <ActionButton {...props} />
        </FlexWidget>
      </OverlapWidget>
    </FlexWidget>
  )
}

export function TaskLayout(props: TaskLayoutProps): ReactElement {
  return props.isWide ? <WideTaskLayout {...props} /> : <NarrowTaskLayout {...props} />
}
