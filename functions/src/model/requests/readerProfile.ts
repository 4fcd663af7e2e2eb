import type { Book, Goal } from '@domain/books'
import { getLifeCircumstances, LIFE_QUESTION_ID, type LifeCircumstance } from '@domain/plans'
import type { Answer, Questionnaire, User } from '@domain/records'
import { detectCrisisLanguage } from '@domain/safety'

/** All that a model learns about the user, apart from notes and chat. It holds no identifier. */
export interface ReaderProfile {
  age: number
  goals: Goal[]
  circumstances: LifeCircumstance[]
  answers: { question: string; answer: string | string[] }[]
}

export type BookReference = Pick<Book, 'title' | 'author'>

export function toBookReference({ title, author }: Book): BookReference {
  return { title, author }
}

/** Only typed answers are checked. A chosen option is not the user's wording. */
export function isCrisisAnswer(answer: Answer, { questions }: Questionnaire): boolean {
  const question = questions.find(({ id }) => id === answer.questionId)
  return question?.kind === 'text' && detectCrisisLanguage(String(answer.value))
}

function listAnswers(questionnaire: Questionnaire): ReaderProfile['answers'] {
  return questionnaire.questions.flatMap((question) => {
    const answer = questionnaire.answers.find(({ questionId }) => questionId === question.id)
    if (!answer || answer.value.length === 0) return []
    if (question.id === LIFE_QUESTION_ID || isCrisisAnswer(answer, questionnaire)) return []
    return { question: question.text, answer: answer.value }
  })
}

export function createReaderProfile(
  user: Pick<User, 'age' | 'goals'>,
  questionnaire: Questionnaire | null,
): ReaderProfile {
  return {
    age: user.age,
    goals: user.goals,
    circumstances: getLifeCircumstances(questionnaire?.answers ?? []),
    answers: questionnaire ? listAnswers(questionnaire) : [],
  }
}
