export * from './ui/QuestionnaireScreen'
export * from './ui/PlanScreen'
export * from './ui/BookCompletionScreen'
export * from './ui/OpenChapterButton'
