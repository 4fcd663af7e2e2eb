import { recordsTable } from '@/data'
import { readLocal } from '@/session'
import { countOutboxEntries } from '@/sync'
import { FREE_CHAT_LIMIT, MAX_TWO_CHAPTER_DAYS, PAID_CHAT_LIMIT } from '@domain/access'
import { addDays, countDaysBetween, getLatestDates } from '@domain/calendar'
import { MAX_PRACTICE_COUNT } from '@domain/commands'
import { POINTS, RESCUE_INTERVAL_DAYS, sumPoints } from '@domain/progress'
import type { RecordOfType, RecordType, StoredRecord } from '@domain/records'
import { listNotes } from '../harness'
import type { SimulatedAccount, SimulatedDevice } from './createSimulatedDevice'
import type { TextLedger } from './createTextLedger'

const MAX_RECORD_COUNT = 10_000

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

const indexById = (records: StoredRecord[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]))

function filterByType<Type extends RecordType>(records: StoredRecord[], type: Type) {
  return records.filter((record): record is RecordOfType<Type> => record.type === type)
}

export async function listServerRecords({ backend, userId }: SimulatedAccount) {
  return (await backend.listRecords(userId, null, MAX_RECORD_COUNT)).map(({ record }) => record)
}

/** Holds after every step: a text stays among its device's notes until the server has it. */
export async function expectTextsVisible(
  account: SimulatedAccount,
  device: SimulatedDevice,
  ledger: TextLedger,
) {
  const notes = await listNotes({ read: (read) => readLocal(device.session, read) })
  const absentTexts = [...ledger.authorsByText]
    .filter(([text, author]) => author === device && !notes.some((note) => note.text === text))
    .map(([text]) => text)
  if (absentTexts.length === 0) return
  const serverNotes = filterByType(await listServerRecords(account), 'note')
  expect(serverNotes.map((note) => note.text)).toEqual(expect.arrayContaining(absentTexts))
}

/** Each text exists exactly once, and no replaced or deleted text has returned. */
export function expectTextsStored(records: StoredRecord[], ledger: TextLedger) {
  const texts = filterByType(records, 'note').map((note) => note.text)
  expect(texts.sort()).toEqual([...ledger.authorsByText.keys()].sort())
}

export async function expectDeviceEqualsServer(device: SimulatedDevice, records: StoredRecord[]) {
  const { database } = device.session
  const rows = await database.read((connection) => connection.select().from(recordsTable))
  expect(await database.read(countOutboxEntries)).toBe(0)
  expect(rows.filter((row) => row.isDirty)).toEqual([])
  expect(indexById(rows.map((row) => row.data))).toEqual(indexById(records))
}

/** Recomputes the totals from the tasks, days and practices that earned them. */
export function expectAwardsCountedOnce(records: StoredRecord[]) {
  const [progress] = filterByType(records, 'progress')
  const [streak] = filterByType(records, 'streak')
  const days = filterByType(records, 'day')
  const awards = filterByType(records, 'award')
  const sealedDates = days.filter((day) => day.sealed).map((day) => day.date)
  const doneTasks = filterByType(records, 'task').filter((task) => task.doneOn)
  const checkOffs = filterByType(records, 'practice').flatMap((practice) => practice.checkOffs)
  const expectedPoints =
    sum(doneTasks.map((task) => task.points)) +
    sealedDates.length * POINTS.seal +
    checkOffs.length * POINTS.checkOff +
    awards.filter((award) => award.id.startsWith('award:note:')).length * POINTS.note

  expect(sumPoints(progress.points)).toBe(expectedPoints)
  expect(sum(awards.map((award) => award.points))).toBe(expectedPoints)
  expect(sum(days.map((day) => sumPoints(day.points)))).toBe(expectedPoints)
  expect(getLatestDates(streak.sealedRanges, Infinity)).toEqual(sealedDates.sort())
  expect(progress.activeDayCount).toBe(
    days.filter((day) => day.completedTaskIds.length + day.checkOffCount > 0).length,
  )
}

function expectChaptersWithinAllowance(records: StoredRecord[], lastPaidDate: string, now: Date) {
  const dates = filterByType(records, 'chapter').flatMap((chapter) => chapter.openedOn ?? [])
  const countChapters = (date: string) => dates.filter((other) => other === date).length
  const twoChapterDates = [...new Set(dates)].filter((date) => countChapters(date) > 1)
  // The easternmost zone is one date ahead of UTC, and a seal schedules the date after that.
  const latestDate = addDays(now.toISOString().slice(0, 10), 2)

  expect(dates.filter((date) => date > latestDate)).toEqual([])
  for (const date of twoChapterDates) {
    const windowDates = twoChapterDates.filter((other) => other >= date && other < addDays(date, 7))
    expect(countChapters(date)).toBe(date <= lastPaidDate ? 2 : 1)
    expect(windowDates.length).toBeLessThanOrEqual(MAX_TWO_CHAPTER_DAYS)
  }
}

export function expectAllowancesRespected(records: StoredRecord[], now: Date) {
  const [user] = filterByType(records, 'user')
  const lastPaidDate = addDays(user.fullAccessUntil.slice(0, 10), 1)
  expectChaptersWithinAllowance(records, lastPaidDate, now)

  const usages = filterByType(records, 'usage')
  const answers = filterByType(records, 'message').filter(
    ({ kind, role }) => kind === 'chat' && role === 'mentor',
  )
  expect(answers.length).toBeLessThanOrEqual(sum(usages.map((usage) => usage.chatCount)))
  for (const { date, chatCount } of usages) {
    expect(chatCount).toBeLessThanOrEqual(date <= lastPaidDate ? PAID_CHAT_LIMIT : FREE_CHAT_LIMIT)
  }

  const practices = filterByType(records, 'practice').filter((practice) => !practice.removedAt)
  expect(practices.length).toBeLessThanOrEqual(MAX_PRACTICE_COUNT)

  const [{ rescuedDates }] = filterByType(records, 'streak')
  for (const [index, date] of rescuedDates.slice(1).entries()) {
    expect(countDaysBetween(rescuedDates[index], date)).toBeGreaterThanOrEqual(RESCUE_INTERVAL_DAYS)
  }
}
