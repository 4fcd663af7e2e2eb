export * from './ui/chapterOpening/OpenChapterButton'
export * from './ui/completion/BookCompletionScreen'
export * from './ui/plan/PlanScreen'
export * from './ui/questionnaire/QuestionnaireScreen'
