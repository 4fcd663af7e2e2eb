import { getFallbackMorningLine, getFallbackQuestion } from '@domain/mentors'
import { countWords } from '@domain/text'
import type {
  ChatData,
  MessageOutput,
  ReplyData,
  ReplyOutput,
  SealedDayData,
} from '@functions/model'
import { MENTOR_STYLES, type MentorStyle } from './mentorStyles'
import { capitalizeFirst, getOpeningClause, selectItem, toSecondPerson } from './phrases'
import { selectTopic } from './topics'

const MAX_CHECKLIST_ITEM_COUNT = 4
const MAX_DETAIL_WORD_COUNT = 9

function getStyle(mentorId: string): MentorStyle {
  const style = MENTOR_STYLES[mentorId]
  if (!style) throw new Error(`No style for mentorId ${mentorId}`)
  return style
}

function createOutput(...paragraphs: (string | null)[][]): MessageOutput {
  const text = paragraphs.map((sentences) => sentences.filter(Boolean).join(' ')).join('\n\n')
  return { isCrisis: false, text }
}

/** Returns the user's words after the task's stem, when they fit in a checklist item. */
function findNoteDetail({ note, task }: ReplyData): string | null {
  const ownText = task?.stem && note.startsWith(task.stem) ? note.slice(task.stem.length) : note
  const detail = toSecondPerson(ownText.trim().split(/[,.;\n]/)[0] ?? '')
  const wordCount = countWords(detail)
  return wordCount > 1 && wordCount <= MAX_DETAIL_WORD_COUNT ? detail : null
}

function composeChecklist(data: ReplyData): string[] {
  if (!data.nextTask) return []
  const detail = findNoteDetail(data)
  const items = [
    detail ? `Keep in mind: ${detail}` : 'Start from what you wrote',
    selectTopic(data.note).checklistItem,
  ].filter((item) => item !== null)
  const { genericChecklist } = data.nextTask
  const noteItemCount = Math.max(1, MAX_CHECKLIST_ITEM_COUNT - genericChecklist.length)
  return [...items.slice(0, noteItemCount), ...genericChecklist].slice(0, 5)
}

export function composeReply(data: ReplyData): ReplyOutput {
  const { frameClause, remarks } = getStyle(data.mentorId)
  const topic = selectTopic(data.note)
  const clause = getOpeningClause(data.note)
  const output = createOutput(
    [clause && frameClause(clause), selectItem(topic.observations, data.note)],
    [selectItem(remarks, data.note), selectItem(topic.questions, data.note)],
  )
  return { ...output, checklist: composeChecklist(data) }
}

export function composeSealQuestion({ mentorId, date, note }: SealedDayData): MessageOutput {
  if (note === null) return createOutput([getFallbackQuestion(mentorId, date)])
  const clause = getOpeningClause(note)
  // The offset avoids the question that ended the reply to the same note.
  const question = selectItem(selectTopic(note).questions, note, 1)
  return createOutput([clause && `${capitalizeFirst(clause)}.`, question])
}

export function composeMorningLine({ mentorId, date, note }: SealedDayData): MessageOutput {
  if (note === null) return createOutput([getFallbackMorningLine(mentorId, date)])
  return createOutput([selectTopic(note).morningLine])
}

export function composeChatAnswer(data: ChatData): MessageOutput {
  const { mentorId, message, history, earlierNotes } = data
  const { frameClause, remarks } = getStyle(mentorId)
  const topic = selectTopic(message, earlierNotes.at(-1)?.text ?? '')
  const clause = getOpeningClause(message)
  const findUnused = (sentences: string[]): string | null =>
    sentences.find((sentence) => !history.some(({ text }) => text.includes(sentence))) ?? null

  const advice = findUnused([topic.suggestion, ...topic.observations]) ?? topic.suggestion
  const question = findUnused(topic.questions) ?? 'What will you try first?'
  return createOutput([clause && frameClause(clause), advice], [findUnused(remarks), question])
}
