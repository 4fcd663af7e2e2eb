import { addHours } from 'date-fns/addHours'
import { FULL_ACCESS_DAYS } from '@domain/access'
import { type CallableRequest, createAccountSchema } from '@domain/api'
import { AppError } from '@domain/errors'
import { selectFirstMentor } from '@domain/mentors'
import { type StoredRecord, type User, ZERO_POINTS } from '@domain/records'
import { ADULT_AGE } from '@domain/safety'
import type { Handler } from '../callables/Handler'
import { type AccountDocument, getAccountPath, readRecords, writeRevision } from '../store'

const FIRST_REVISION = 1

function createAccountRecords(
  request: CallableRequest<'createAccount'>,
  authProvider: User['authProvider'],
  createdAt: Date,
): StoredRecord[] {
  const mentorId = selectFirstMentor(request.goals).id
  return [
    {
      type: 'user',
      id: 'user',
      authProvider,
      createdAt: createdAt.toISOString(),
      age: request.age,
      goals: [...new Set(request.goals)],
      timezone: request.timeZone,
      fullAccessUntil: addHours(createdAt, FULL_ACCESS_DAYS * 24).toISOString(),
      proActive: false,
      proPlan: null,
      proRenewsAt: null,
      proWillRenew: false,
      aiConsent: request.aiConsent,
      aiRepliesEnabled: request.aiConsent,
      aiSettingVersion: 0,
      activeMentorId: mentorId,
      reminderTime: null,
      reminderSource: 'own',
      reminderHidesText: request.age < ADULT_AGE,
      reminderOffered: false,
    },
    {
      type: 'progress',
      id: 'progress',
      points: ZERO_POINTS,
      activeDayCount: 0,
      latestDate: null,
      unlockedMentorIds: [mentorId],
      celebratedMentorIds: [mentorId],
      recentNoteIds: [],
    },
    {
      type: 'streak',
      id: 'streak',
      sealedRanges: [],
      rescuedDates: [],
      dateLineDates: [],
      lastSealUtcOffsetMinutes: 0,
    },
    {
      type: 'library',
      id: 'library',
      activePlanIds: [],
      lastChapterDate: null,
      secondChapterDates: [],
    },
    { type: 'manifest', id: 'manifest', practiceIds: [] },
  ]
}

/**
 * A repeated call never extends full access. While the account is unused it takes the new choices,
 * because a user whose first attempt seemed to fail may have withdrawn their consent.
 */
export const createAccount: Handler<'createAccount'> = {
  schema: createAccountSchema,
  timeoutSeconds: 30,

  async handle({ authDirectory, clock, store, userId }, request) {
    // A deleted user's ID token stays valid for up to an hour.
    const authProvider = await authDirectory.getAuthProvider(userId)
    if (!authProvider) throw new AppError('account-deleted', 'The auth user does not exist')

    await store.runTransaction(async (transaction) => {
      const [document] = await transaction.getAll([getAccountPath(userId)])
      const account = document as AccountDocument | undefined
      if (account?.deletedAt) throw new AppError('account-deleted', 'The account is being deleted')
      if (account && account.revision > FIRST_REVISION) return
      const user = await readRecords(transaction, userId).find('user', 'user')
      const createdAt = user ? new Date(user.createdAt) : clock.now()
      const records = createAccountRecords(request, authProvider, createdAt)
      writeRevision(transaction, userId, FIRST_REVISION, records)
    })
    return null
  },
}
