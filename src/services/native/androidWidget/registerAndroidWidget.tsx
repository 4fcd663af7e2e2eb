import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget'
import { parseWidgetTap, selectWidgetContent, type WidgetContent } from '@domain/widget'
import { readTimeZone } from '../createDeviceClock'
import { createKeyValueWidgetStorage } from '../createKeyValueWidgetStorage'
import { COMPLETE_TASK_ACTION } from './TaskLayout'
import { TodayWidget } from './TodayWidget'

/** The widget's `name` in app.config.ts. */
const WIDGET_NAME = 'Today'

export const androidWidgetStorage = createKeyValueWidgetStorage(AsyncStorage, () =>
  requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderTodayWidget }),
)

async function readContent(): Promise<WidgetContent | null> {
  const timelineJson = await androidWidgetStorage.readTimeline()
  if (timelineJson === null) return null
  const taps = (await androidWidgetStorage.readTaps()).flatMap((tap) => parseWidgetTap(tap) ?? [])
  return selectWidgetContent(JSON.parse(timelineJson), taps, new Date())
}

async function renderTodayWidget({ width }: WidgetInfo): Promise<WidgetRepresentation> {
  const content = await readContent()
  return {
    light: <TodayWidget content={content} width={width} themeName="light" />,
    dark: <TodayWidget content={content} width={width} themeName="dark" />,
  }
}

async function handleWidgetTask(props: WidgetTaskHandlerProps): Promise<void> {
  if (props.clickAction === COMPLETE_TASK_ACTION) {
    const tap = { ...props.clickActionData, timestampMs: Date.now(), timeZone: readTimeZone() }
    await androidWidgetStorage.queueTap(JSON.stringify(tap))
  }
  props.renderWidget(await renderTodayWidget(props.widgetInfo))
}

/** Registers the headless task that draws the widget and queues its taps. Unused on iOS. */
export function registerAndroidWidget(): void {
  registerWidgetTaskHandler(handleWidgetTask)
}
