import { getPlanId, type Note, parseTaskId, type StoredRecord } from '@domain/records'
import { normalizeText } from '@domain/text'

/** The `parentId` of notes written at a seal. */
export const SEAL_NOTES_PARENT_ID = 'sealNotes'

export interface IndexColumns {
  parentId: string | null
  sortKey: string | null
  timelineKey: string | null
  searchText: string | null
  isReplyPending: boolean
}

const NO_INDEX: IndexColumns = {
  parentId: null,
  sortKey: null,
  timelineKey: null,
  searchText: null,
  isReplyPending: false,
}

/** Drops apostrophes, as `findMatchRanges` does, so that "dont" finds "don’t". */
export function getSearchText(text: string): string {
  return normalizeText(text).replaceAll("'", '')
}

/** Task notes belong to their plan and sort by chapter; practice notes belong to their practice. */
function getNoteColumns(note: Note): IndexColumns {
  const task = note.taskId === null ? null : parseTaskId(note.taskId)
  const chapterKey = String(task?.chapterOrder ?? 0).padStart(3, '0')
  return {
    parentId: task ? getPlanId(task.bookId) : (note.practiceId ?? SEAL_NOTES_PARENT_ID),
    sortKey: `${chapterKey} ${note.createdAt} ${note.id}`,
    timelineKey: `${note.createdAt} ${note.id}`,
    searchText: getSearchText(note.text),
    isReplyPending: note.replyStatus === 'pending',
  }
}

export function getIndexColumns(record: StoredRecord): IndexColumns {
  switch (record.type) {
    case 'note':
      return getNoteColumns(record)
    case 'message':
      // A morning line stays out of the mentor's thread, as it is stored before it is shown.
      if (record.kind === 'morning') return NO_INDEX
      return { ...NO_INDEX, parentId: record.mentorId, sortKey: `${record.createdAt} ${record.id}` }
    case 'plan':
      return { ...NO_INDEX, sortKey: `${record.lastWorkedAt ?? record.createdAt} ${record.id}` }
    default:
      return NO_INDEX
  }
}
