import { getChapterAllowance, getChatAllowance } from '@domain/access'
import { getReleaseTime } from '@domain/calendar'
import { findMilestone } from '@domain/progress'
import {
  completeTasks,
  createTestAccount,
  openNextChapter,
  readAgenda,
  readPoints,
  readStreak,
  sealDates,
  sealToday,
  type TestDevice,
} from '@test/harness'

async function createStreak(firstDate: string, lastDate: string, timeZone: string) {
  const device = await createTestAccount({ localTime: `${firstDate} 09:00`, timeZone })
  await sealDates(device, firstDate, lastDate)
  return device
}

async function readReleaseTime(device: TestDevice) {
  const { day } = await readAgenda(device)
  return getReleaseTime(day.date, device.services.clock.getTimeZone()).toISOString()
}

const rescue = (device: TestDevice, missedDate: string) =>
  device.run({ type: 'rescueStreak', payload: { missedDate } })

describe('travel', () => {
  test('when the user flies west between the task and the seal, seals the same date', async () => {
    const device = await createStreak('2027-05-04', '2027-05-09', 'America/New_York')
    device.setLocalTime('2027-05-10 08:00')
    await completeTasks(device)
    device.setLocalTime('2027-05-10 21:30', 'America/Los_Angeles')
    await sealToday(device)
    await device.sync()

    const streak = await readStreak(device)
    expect(streak).toMatchObject({ current: 7, lastSealedDate: '2027-05-10' })
    expect(findMilestone(streak.current)?.id).toBe('flame')
    expect(await readReleaseTime(device)).toBe('2027-05-11T12:00:00.000Z')
  })

  test('when the process resumes in a zone where it is past 05:00, shows the new tasks', async () => {
    const device = await createStreak('2027-06-08', '2027-06-08', 'America/New_York')
    device.services.clock.setTime('2027-06-09T05:00:00Z')
    expect((await readAgenda(device)).openTasks).toHaveLength(0)

    device.services.clock.setTimeZone('Europe/London')

    expect((await readAgenda(device)).openTasks).toHaveLength(2)
  })

  test('when the date line repeats a sealed date, keeps it sealed with no second point', async () => {
    const device = await createStreak('2027-07-20', '2027-07-20', 'Pacific/Auckland')
    device.setLocalTime('2027-07-20 14:00', 'America/Los_Angeles')
    await sealToday(device)
    await device.sync()

    expect((await readAgenda(device)).day.sealed).toBe(true)
    expect((await readPoints(device)).spirit).toBe(1)
    await expect(openNextChapter(device)).rejects.toMatchObject({ code: 'day-sealed' })
    expect(await readReleaseTime(device)).toBe('2027-07-21T12:00:00.000Z')
  })

  test('when the date line skips a date, keeps the streak without a rescue', async () => {
    const device = await createStreak('2027-07-02', '2027-07-10', 'America/Los_Angeles')
    device.setLocalTime('2027-07-12 21:00', 'Pacific/Auckland')
    expect(await readStreak(device)).toMatchObject({ current: 9, rescuableDate: null })

    await completeTasks(device)
    await sealToday(device)
    await device.sync()

    expect(await readStreak(device)).toMatchObject({
      current: 10,
      rescuableDate: null,
      nextRescueDate: null,
    })
  })

  test('when the user flies west after working on a date, stays on that date', async () => {
    const device = await createStreak('2027-07-20', '2027-07-20', 'Pacific/Auckland')
    device.setLocalTime('2027-07-21 07:00')
    await completeTasks(device)
    device.setLocalTime('2027-07-20 23:00', 'America/Los_Angeles')
    await sealToday(device)
    await device.sync()

    expect(await readStreak(device)).toMatchObject({ current: 2, lastSealedDate: '2027-07-21' })
  })
})

describe('late nights', () => {
  async function sealAfterMidnight() {
    const device = await createStreak('2027-02-03', '2027-02-08', 'America/Chicago')
    device.setLocalTime('2027-02-09 22:00')
    await completeTasks(device)
    device.setLocalTime('2027-02-10 00:30')
    await sealToday(device)
    await device.sync()
    return device
  }

  test('when the seal comes at 00:30, closes the evening before', async () => {
    const device = await sealAfterMidnight()

    expect(await readStreak(device)).toMatchObject({ current: 7, lastSealedDate: '2027-02-09' })
    expect(await readReleaseTime(device)).toBe('2027-02-10T11:00:00.000Z')
  })

  test('when the seal came at 00:30, allows another seal that evening', async () => {
    const device = await sealAfterMidnight()

    await sealDates(device, '2027-02-10', '2027-02-10')

    expect((await readStreak(device)).current).toBe(8)
  })

  test('when a free user returns at 00:30 after sealing, opens no chapter and no chat', async () => {
    const device = await createTestAccount({ localTime: '2027-01-01 09:00' })
    await sealDates(device, '2027-02-09', '2027-02-09')
    device.setLocalTime('2027-02-10 00:30')

    const { chapter, chat } = await device.read(async ({ records, date, moment }) => ({
      chapter: await getChapterAllowance(records, date, moment),
      chat: await getChatAllowance(records, moment),
    }))

    expect(chapter.refusal).toBe('day-sealed')
    expect(chat).toMatchObject({ needsTask: true, remainingCount: 0 })
  })
})

describe('missed days', () => {
  test('when three dates were missed, reads 0 offline and offers no rescue', async () => {
    const device = await createStreak('2027-01-23', '2027-02-01', 'America/New_York')
    device.services.connectivity.setConnected(false)
    device.setLocalTime('2027-02-05 09:00')

    expect(await readStreak(device)).toMatchObject({ current: 0, best: 10, rescuableDate: null })
  })

  async function rescueInTokyo() {
    const device = await createStreak('2027-03-25', '2027-04-05', 'Asia/Tokyo')
    device.setLocalTime('2027-04-07 06:00')
    await rescue(device, '2027-04-06')
    await device.sync()
    return device
  }

  test('when a date is rescued, adds 0 and continues with the next seal', async () => {
    const device = await rescueInTokyo()
    expect((await readStreak(device)).current).toBe(12)

    await sealDates(device, '2027-04-07', '2027-04-07')

    expect(await readStreak(device)).toMatchObject({ current: 13, nextRescueDate: '2027-05-07' })
  })

  test('when 29 days have passed since a rescue, refuses another', async () => {
    const device = await rescueInTokyo()
    await sealDates(device, '2027-05-04', '2027-05-04')
    device.setLocalTime('2027-05-06 09:00')

    await expect(rescue(device, '2027-05-05')).rejects.toMatchObject({ code: 'rescue-unavailable' })
  })

  test('when 30 days have passed since a rescue, offers another', async () => {
    const device = await rescueInTokyo()
    await sealDates(device, '2027-05-05', '2027-05-05')
    device.setLocalTime('2027-05-07 09:00')

    expect((await readStreak(device)).rescuableDate).toBe('2027-05-06')
  })

  test('when the day after a miss is already sealed, still offers the rescue', async () => {
    const device = await createStreak('2027-03-01', '2027-03-03', 'Europe/Paris')
    await sealDates(device, '2027-03-05', '2027-03-05')

    expect(await readStreak(device)).toMatchObject({ current: 4, rescuableDate: '2027-03-04' })
  })

  test('when the rescue is not taken, restarts the streak the next day', async () => {
    const device = await createStreak('2027-03-01', '2027-03-03', 'Europe/Paris')
    await sealDates(device, '2027-03-05', '2027-03-05')
    device.setLocalTime('2027-03-06 09:00')

    expect(await readStreak(device)).toMatchObject({ current: 1, best: 3, rescuableDate: null })
  })

  test('when yesterday is sealed late, repairs the streak and schedules nothing', async () => {
    const device = await createStreak('2027-03-01', '2027-03-01', 'Europe/Paris')
    device.setLocalTime('2027-03-02 12:00')
    await completeTasks(device)
    device.setLocalTime('2027-03-03 09:00')

    const payload = { date: '2027-03-02', nextChapterId: 'chapter:book:3' }
    await device.run({ type: 'sealDay', payload })
    await device.sync()

    expect(await readStreak(device)).toMatchObject({ current: 2, rescuableDate: null })
    expect((await readAgenda(device)).day.chapterIds).toEqual([])
  })
})
