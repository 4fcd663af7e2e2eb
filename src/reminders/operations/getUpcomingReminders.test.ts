import { getMentor } from '@domain/mentors'
import { getDayId, getUser } from '@domain/records'
import { countGraphemes } from '@domain/text'
import { findSealQuestion } from '@domain/today'
import { completeTasks, createTestAccount, readAgenda, sealToday, writeNote } from '@test/harness'
import { getUpcomingReminders } from './getUpcomingReminders'

const NEUTRAL_TEXT = { title: 'A few minutes for you', body: 'Today is ready when you are.' }

async function createDevice(settings = {}, options = {}) {
  const device = await createTestAccount(options)
  await device.run({ type: 'updateSettings', payload: { reminderTime: '20:00', ...settings } })
  return device
}

const readReminders = (device) => device.read(getUpcomingReminders)

const readTimes = async (device) =>
  (await readReminders(device)).map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16))

describe('times', () => {
  test('when the reminder is off, returns none', async () => {
    expect(await readReminders(await createTestAccount())).toEqual([])
  })

  test.each([
    ['19:59', '2027-03-02T01:00'],
    ['20:00', '2027-03-03T01:00'],
  ])('when it is %s, returns 14 reminders from %sZ', async (time, expectedFirstTime) => {
    const times = await readTimes(await createDevice({}, { localTime: `2027-03-01 ${time}` }))

    expect(times).toHaveLength(14)
    expect(times[0]).toBe(expectedFirstTime)
  })

  test('when the day is sealed at 18:00, returns none for that evening', async () => {
    const device = await createDevice({}, { localTime: '2027-03-01 18:00' })
    await completeTasks(device)
    await sealToday(device)

    expect((await readTimes(device))[0]).toBe('2027-03-03T01:00')
  })

  test('when the time is before 05:00, skips the night that ends a sealed date', async () => {
    const device = await createDevice({ reminderTime: '01:00' })
    await completeTasks(device)
    await sealToday(device)

    expect((await readTimes(device))[0]).toBe('2027-03-03T06:00')
  })

  test('when daylight saving time starts, keeps the local time', async () => {
    const device = await createDevice({}, { localTime: '2027-03-13 09:00' })

    expect((await readTimes(device)).slice(0, 2)).toEqual(['2027-03-14T01:00', '2027-03-15T00:00'])
  })

  test('when the device moves to London, keeps the local time', async () => {
    const device = await createDevice()
    device.setLocalTime('2027-06-09 09:00', 'Europe/London')

    expect((await readTimes(device))[0]).toBe('2027-06-09T19:00')
  })
})

describe('text', () => {
  test('when there is nothing to quote, is neutral', async () => {
    expect((await readReminders(await createDevice()))[0]).toMatchObject(NEUTRAL_TEXT)
  })

  test('when a note is quoted, says when it was written as of each reminder', async () => {
    const device = await createDevice()
    await completeTasks(device, 'The sofa.')

    expect((await readReminders(device)).slice(0, 3)).toMatchObject([
      { title: 'Earlier today you wrote', body: '“The sofa.”' },
      { title: 'Yesterday you wrote', body: '“The sofa.”' },
      { title: 'On 1 March you wrote', body: '“The sofa.”' },
    ])
  })

  test('when the day was sealed with a note, quotes that note', async () => {
    const device = await createDevice()
    await completeTasks(device)
    await sealToday(device)
    const target = { type: 'day', id: getDayId('2027-03-01') }
    await device.run({ type: 'saveNote', payload: { target, text: 'Slept.', date: '2027-03-01' } })

    expect((await readReminders(device))[0]).toMatchObject({
      title: 'Last night you wrote',
      body: '“Slept.”',
    })
  })

  test('when the note is long and has line breaks, quotes one short line', async () => {
    const device = await createDevice()
    await completeTasks(device, 'Café 👩‍👩‍👧\n\n'.repeat(100))

    const [{ body }] = await readReminders(device)
    expect(body).toMatch(/^“Café 👩‍👩‍👧 Café .*…”$/)
    expect(countGraphemes(body)).toBeLessThanOrEqual(142)
  })

  test('when the note has crisis wording, is neutral', async () => {
    const device = await createDevice()
    await completeTasks(device, 'I want to kill myself.')

    expect((await readReminders(device))[0]).toMatchObject(NEUTRAL_TEXT)
  })

  test('when the source is the mentor and the seal note has crisis wording, is neutral', async () => {
    const device = await createDevice({ reminderSource: 'mentor' })
    await completeTasks(device)
    await sealToday(device)
    await writeNote(device, { type: 'day', id: getDayId('2027-03-01') }, 'I want to kill myself.')

    expect((await readReminders(device))[0]).toMatchObject(NEUTRAL_TEXT)
  })

  test('when the user is under 18, is neutral by default', async () => {
    const device = await createDevice({}, { profile: { age: 17 } })
    await completeTasks(device)

    expect((await readReminders(device))[0]).toMatchObject(NEUTRAL_TEXT)
  })

  test('when the source is the mentor, quotes the seal question and labels it as AI', async () => {
    const device = await createDevice({ reminderSource: 'mentor' })
    await completeTasks(device)
    await sealToday(device)
    await device.sync()

    const { day } = await readAgenda(device)
    const question = await device.read(({ records }) => findSealQuestion(records, day))
    const { activeMentorId } = await device.read(({ records }) => getUser(records))
    expect((await readReminders(device))[0]).toMatchObject({
      title: `${getMentor(activeMentorId).displayName} (AI) asks`,
      body: question.text,
    })
  })

  test('when the source is the mentor but AI replies are off, quotes the note', async () => {
    const device = await createDevice({ reminderSource: 'mentor', aiRepliesEnabled: false })
    await completeTasks(device, 'The sofa.')
    await sealToday(device)

    expect((await readReminders(device))[0].body).toBe('“The sofa.”')
  })
})
