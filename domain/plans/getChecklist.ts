import { isQuotable } from '../notes'
import { type ChecklistItem, getUser, type RecordSet, type Task } from '../records'
import { getOpeningSentence, truncateText } from '../text'

const MAX_ITEM_COUNT = 5
const MAX_QUOTE_GRAPHEMES = 80

export type ChecklistSource = 'generic' | 'recall' | 'mentor'

export interface ChecklistRow extends ChecklistItem {
  /** With `index`, names the stored item for `setChecklistItem`. */
  source: ChecklistSource
  index: number
}

export interface Checklist {
  /** The opening sentence of the note that the checklist was built from. */
  noteQuote: string | null
  /** The text of a `recall` row is `noteQuote`. */
  rows: ChecklistRow[]
}

function toRows(items: ChecklistItem[], source: ChecklistSource): ChecklistRow[] {
  return items.map((item, index) => ({ ...item, source, index }))
}

/** Derives a Do task's checklist. The quote is never stored, so it goes when its note goes. */
export async function getChecklist(records: RecordSet, task: Task): Promise<Checklist> {
  const genericRows = toRows(task.checklist, 'generic')
  const previousTask = await records.find('task', task.previousTaskId)
  const note = await records.find('note', previousTask?.noteId ?? null)
  if (!isQuotable(note)) return { noteQuote: null, rows: genericRows }

  const noteQuote = truncateText(getOpeningSentence(note.text), MAX_QUOTE_GRAPHEMES)
  const { aiRepliesEnabled } = await getUser(records)
  if (aiRepliesEnabled && task.mentorChecklist?.noteId === note.id && !task.isChecklistStarted) {
    return { noteQuote, rows: toRows(task.mentorChecklist.items, 'mentor') }
  }

  const recallRows = toRows([{ text: noteQuote, checked: task.isRecallItemChecked }], 'recall')
  return { noteQuote, rows: [...recallRows, ...genericRows].slice(0, MAX_ITEM_COUNT) }
}
