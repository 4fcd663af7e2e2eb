import type { Answer } from '@domain/records'

export interface AnswersDraft {
  questionIndex: number
  answers: Answer[]
}

export const getAnswersDraftKey = (bookId: string): string => `draft:answers:${bookId}`
