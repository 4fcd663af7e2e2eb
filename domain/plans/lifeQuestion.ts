import type { Answer, Question } from '../records'

export const LIFE_QUESTION_ID = 'life'

export const LIFE_OPTIONS = {
  job: 'A job',
  studies: 'Studies',
  partner: 'A partner',
  children: 'Children',
  /** Excludes every other option. */
  none: 'None of these',
} as const

export type LifeCircumstance = Exclude<keyof typeof LIFE_OPTIONS, 'none'>

const LIFE_CIRCUMSTANCES: LifeCircumstance[] = ['job', 'studies', 'partner', 'children']

/** Part of every questionnaire. Only a ticked option allows a task to assume it. */
export const LIFE_QUESTION: Question = {
  id: LIFE_QUESTION_ID,
  text: 'Which of these are part of your life right now?',
  kind: 'multi',
  options: Object.values(LIFE_OPTIONS),
}

/** Returns the circumstances ticked in the answer to `LIFE_QUESTION`. */
export function getLifeCircumstances(answers: Answer[]): LifeCircumstance[] {
  const value = answers.find((answer) => answer.questionId === LIFE_QUESTION_ID)?.value
  const selectedOptions = Array.isArray(value) ? value : []
  return LIFE_CIRCUMSTANCES.filter((key) => selectedOptions.includes(LIFE_OPTIONS[key]))
}
