export * from './ui/WidgetSynchronizer'
