import type { Day, Progress, Streak, User } from './accountRecords'
import type { Manifest, Usage } from './journalRecords'
import type { Library } from './planRecords'
import { getDayId, getUsageId } from './recordIds'
import type { RecordSet } from './RecordSet'
import { ZERO_POINTS } from './stats'

/** The records that every account has from its creation. */
export const ACCOUNT_RECORD_IDS = ['user', 'progress', 'streak', 'library', 'manifest']

export const getUser = (records: RecordSet): Promise<User> => records.get('user', 'user')

export const getProgress = (records: RecordSet): Promise<Progress> =>
  records.get('progress', 'progress')

export const getStreak = (records: RecordSet): Promise<Streak> => records.get('streak', 'streak')

export const getLibrary = (records: RecordSet): Promise<Library> =>
  records.get('library', 'library')

export const getManifest = (records: RecordSet): Promise<Manifest> =>
  records.get('manifest', 'manifest')

/** Returns an empty day when nothing is stored for `date`. */
export async function getDay(records: RecordSet, date: string): Promise<Day> {
  const id = getDayId(date)
  return (
    (await records.find('day', id)) ?? {
      type: 'day',
      id,
      date,
      sealed: false,
      sealedAt: null,
      chapterIds: [],
      completedTaskIds: [],
      hasTaskOnLocalDate: false,
      checkOffCount: 0,
      points: ZERO_POINTS,
      taskNoteIds: [],
      sealNoteId: null,
      aiSettingVersion: null,
    }
  )
}

/** Returns zero counts when nothing is stored for `localDate`. */
export async function getUsage(records: RecordSet, localDate: string): Promise<Usage> {
  const id = getUsageId(localDate)
  return (
    (await records.find('usage', id)) ?? {
      type: 'usage',
      id,
      date: localDate,
      chatCount: 0,
      replyCount: 0,
      questionnaireCount: 0,
      planCount: 0,
    }
  )
}
