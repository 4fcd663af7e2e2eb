import { addHours } from 'date-fns/addHours'
import { FULL_ACCESS_DAYS } from '@domain/access'
import { type CallableRequest, createAccountSchema } from '@domain/api'
import { AppError } from '@domain/errors'
import { selectFirstMentor } from '@domain/mentors'
import { type StoredRecord, type User, ZERO_POINTS } from '@domain/records'
import type { Handler } from '../callables/Handler'
import { type AccountDocument, getAccountPath, writeRevision } from '../store'

const ADULT_AGE = 18

function createAccountRecords(
  request: CallableRequest<'createAccount'>,
  authProvider: User['authProvider'],
  now: Date,
): StoredRecord[] {
  const mentorId = selectFirstMentor(request.goals).id
  return [
    {
      type: 'user',
      id: 'user',
      authProvider,
      createdAt: now.toISOString(),
      age: request.age,
      goals: [...new Set(request.goals)],
      timezone: request.timeZone,
      fullAccessUntil: addHours(now, FULL_ACCESS_DAYS * 24).toISOString(),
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

/** Only creates: a repeated call changes nothing, so it never extends full access. */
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
      if (account) return
      writeRevision(
        transaction,
        userId,
        1,
        createAccountRecords(request, authProvider, clock.now()),
      )
    })
    return null
  },
}
