export * from './selectWidgetContent'
export * from './widgetTap'
export type * from './WidgetTimeline'
