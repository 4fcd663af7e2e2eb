import { createGeneratedBook, searchBooks } from '@domain/books'
import type { TaskContent } from '@domain/plans'
import type {
  BookReference,
  ChapterData,
  ChapterOutput,
  OutlineData,
  OutlineOutput,
  QuestionnaireData,
  QuestionnaireOutput,
} from '@functions/model'
import { GENERATED_BOOK_CHAPTERS } from './generatedBookChapters'
import { lowercaseFirst, toSecondPerson } from './phrases'

const MAX_PERSONAL_INSTRUCTION_LENGTH = 260

const TIME_ANSWER =
  /^(Just (after|before)|Around|Early|Late|Before|After) (waking|bed|lunch|morning|afternoon|evening)$/

const TIME_WORD = /\b(now|next|today|tonight|tomorrow|morning|evening|bed|when|before|after)\b/i

const GENERATED_BOOK_QUESTIONS: QuestionnaireOutput['questions'] = [
  {
    text: 'What drew you to this book?',
    kind: 'single',
    options: ['A change I want to make', 'Feeling stuck', 'A recommendation', 'Plain curiosity'],
  },
  {
    text: 'When do you have ten minutes to yourself?',
    kind: 'single',
    options: ['Just after waking', 'Around lunch', 'Early evening', 'Just before bed'],
  },
  {
    text: 'What usually gets in your way?',
    kind: 'multi',
    options: ['I forget', 'I run out of energy', 'My phone', 'I aim too high'],
  },
  { text: 'What would you like to be different in a month?', kind: 'text', options: [] },
]

/** Compares titles only, since a user may type the author in any form. */
function isIndexedBook({ title }: BookReference): boolean {
  const { catalogBooks, generationCandidates } = searchBooks(title)
  const getTitleKey = (bookTitle: string): string => createGeneratedBook(bookTitle, '').id
  return [...catalogBooks, ...generationCandidates].some(
    (book) => getTitleKey(book.title) === getTitleKey(title),
  )
}

export function composeQuestionnaire(data: QuestionnaireData): QuestionnaireOutput {
  const { book, exampleQuestions } = data
  if (exampleQuestions.length > 0) return { bookStatus: 'known', questions: exampleQuestions }
  return isIndexedBook(book)
    ? { bookStatus: 'known', questions: GENERATED_BOOK_QUESTIONS }
    : { bookStatus: 'unknown', questions: [] }
}

export function composeOutline({ book }: OutlineData): OutlineOutput {
  return isIndexedBook(book)
    ? { bookStatus: 'known', chapterTitles: GENERATED_BOOK_CHAPTERS.map(({ title }) => title) }
    : { bookStatus: 'unknown', chapterTitles: [] }
}

/** Returns a sentence that ties a task to an answer, where one fits the task. */
function recallAnswer(
  kind: TaskContent['kind'],
  instruction: string,
  data: ChapterData,
): string | null {
  const answers = data.reader.answers.flatMap(({ answer }) => answer)
  const { order } = data.chapter
  const isStatement = (answer: string): boolean => /^I\b/.test(answer)

  if (kind === 'reflect') {
    const [answer] = answers
    if (order > 1 || !answer) return null
    const phrase = lowercaseFirst(toSecondPerson(answer))
    return `You ${isStatement(answer) ? 'said' : 'mentioned'} ${phrase}, so you might start there.`
  }
  if (order % 2 === 1) {
    const obstacle = answers.find(isStatement)
    return order > 1 && obstacle ? `You said ${toSecondPerson(obstacle)}, so keep it small.` : null
  }
  const time = answers.find((answer) => TIME_ANSWER.test(answer))
  return time && !TIME_WORD.test(instruction)
    ? `Your best time may be ${lowercaseFirst(time)}.`
    : null
}

function personalizeInstruction(
  kind: TaskContent['kind'],
  instruction: string,
  data: ChapterData,
): string {
  const sentence = recallAnswer(kind, instruction, data)
  const personalInstruction = `${instruction} ${sentence}`
  return sentence && personalInstruction.length <= MAX_PERSONAL_INSTRUCTION_LENGTH
    ? personalInstruction
    : instruction
}

export function composeChapter(data: ChapterData): ChapterOutput {
  const { order, taskSlots } = data.chapter
  const genericChapter = GENERATED_BOOK_CHAPTERS[(order - 1) % GENERATED_BOOK_CHAPTERS.length]!
  const tasks = taskSlots.map(({ kind, fallbackTask }) => {
    const task: Omit<TaskContent, 'kind' | 'stat'> = fallbackTask ?? genericChapter[kind]
    return {
      title: task.title,
      instruction: personalizeInstruction(kind, task.instruction, data),
      shortInstruction: task.shortInstruction,
      why: task.why,
      stem: task.stem ?? null,
      checklist: task.checklist ?? [],
    }
  })
  return { tasks }
}
