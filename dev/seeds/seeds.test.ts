import { hasPaidAccess } from '@domain/access'
import { getStreakStatus } from '@domain/progress'
import { getManifest, getPracticeId, getStreak, getUser } from '@domain/records'
import { getAgenda } from '@domain/today'
import { readRecords } from '@functions/store'
import { buildHistory } from './buildHistory'
import type { SeedName } from './seedNames'
import { SEEDS } from './seeds'

const DATE = '2027-03-20'
const END_TIME = new Date('2027-03-20T15:00:00Z')

async function buildSeed(seedName: SeedName, endTime = END_TIME) {
  const options = { userId: 'reader', endTime, timeZone: 'America/New_York' }
  const history = await buildHistory({ ...SEEDS[seedName], ...options })
  const records = readRecords(history.store, 'reader')
  return {
    allRecords: history.records,
    agenda: await getAgenda(records, DATE),
    manifest: await getManifest(records),
    streak: getStreakStatus(await getStreak(records), DATE, -240),
    user: await getUser(records),
  }
}

it('when day1 is built, opens the first chapter with no task done', async () => {
  const { agenda } = await buildSeed('day1')

  expect(agenda.sections).toMatchObject([{ chapter: { order: 1 } }])
  expect(agenda.completedTasks).toEqual([])
})

it('when a seed ends before its usual morning time, dates nothing in the future', async () => {
  const endTime = new Date('2027-03-20T09:05:00Z')
  const { user } = await buildSeed('day1', endTime)

  expect(user.createdAt).toBe(endTime.toISOString())
})

it('when streak6 is built, has a streak of 6', async () => {
  expect((await buildSeed('streak6')).streak).toMatchObject({ current: 6, rescuableDate: null })
})

it('when missedDay is built, offers to rescue yesterday', async () => {
  expect((await buildSeed('missedDay')).streak.rescuableDate).toBe('2027-03-19')
})

it('when freeTier is built, has no paid access and one chapter opened today', async () => {
  const { user, agenda } = await buildSeed('freeTier')

  expect(hasPaidAccess(user, END_TIME)).toBe(false)
  expect(agenda.day.chapterIds).toHaveLength(1)
})

it('when fivePractices is built, has a full Manifest and an open Do task outside it', async () => {
  const { manifest, agenda } = await buildSeed('fivePractices')
  const unkeptTasks = agenda.openTasks.filter(
    (task) => task.kind === 'do' && !manifest.practiceIds.includes(getPracticeId(task.id)),
  )

  expect(manifest.practiceIds).toHaveLength(5)
  expect(unkeptTasks).not.toEqual([])
})

it('when lastChapter is built, has open tasks and no chapter after them', async () => {
  const { agenda } = await buildSeed('lastChapter')

  expect(agenda.openTasks).not.toEqual([])
  expect(agenda.nextChapters).toEqual([])
})

it('when day120 is built, has finished books and chat, and owes no reply', async () => {
  const { allRecords } = await buildSeed('day120')

  expect(allRecords.filter((record) => record.type === 'plan' && record.finishedOn)).toHaveLength(
    10,
  )
  expect(allRecords).toContainEqual(expect.objectContaining({ kind: 'chat', role: 'mentor' }))
  expect(allRecords).not.toContainEqual(expect.objectContaining({ replyStatus: 'pending' }))
})
