import { AppError } from '@domain/errors'
import type { Answer, Question } from '@domain/records'

/** An empty value is a skipped question. */
function isValidValue({ kind, options }: Question, value: Answer['value']): boolean {
  if (value.length === 0) return true
  if (Array.isArray(value)) {
    const isUnique = new Set(value).size === value.length
    return kind === 'multi' && isUnique && value.every((option) => options.includes(option))
  }
  return kind === 'text' || (kind === 'single' && options.includes(value))
}

export function assertValidAnswers(questions: Question[], answers: Answer[]): void {
  answers.forEach(({ questionId, value }, index) => {
    const question = questions.find(({ id }) => id === questionId)
    const isRepeated = answers.findIndex((answer) => answer.questionId === questionId) !== index
    if (!question || isRepeated || !isValidValue(question, value)) {
      throw new AppError('invalid-input', `Invalid value at answers.${index}`)
    }
  })
}
