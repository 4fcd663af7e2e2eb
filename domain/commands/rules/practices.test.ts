import {
  completeTasks,
  createTestAccount,
  readAgenda,
  readPoints,
  readRecord,
  sealDates,
  sealToday,
  type TestDevice,
  writeNote,
} from '@test/harness'

const PRACTICE_ID = 'practice:task:book:1:2'

function keep(device: TestDevice, chapterOrder: number, replacedPracticeId: string | null = null) {
  const payload = { taskId: `task:book:${chapterOrder}:2`, replacedPracticeId }
  return device.run({ type: 'keepPractice', payload })
}

const setCheckOff = (device: TestDevice, checked: boolean) =>
  device.run({
    type: 'setCheckOff',
    payload: { practiceId: PRACTICE_ID, date: '2027-03-02', checked },
  })

/** Keeps the first Do task on 1 March, and moves to the next morning. */
async function createPractice(chapterCount = 5) {
  const device = await createTestAccount({ chapterCount })
  await completeTasks(device)
  await keep(device, 1)
  device.setLocalTime('2027-03-02 09:00')
  return device
}

async function createFullManifest() {
  const device = await createTestAccount()
  await sealDates(device, '2027-03-01', '2027-03-06')
  for (const chapterOrder of [1, 2, 3, 4, 5]) await keep(device, chapterOrder)
  return device
}

test('when five practices are kept, refuses a sixth', async () => {
  await expect(keep(await createFullManifest(), 6)).rejects.toMatchObject({
    code: 'practice-limit',
  })
})

test('when a sixth practice names one to remove, replaces it', async () => {
  const device = await createFullManifest()

  await keep(device, 6, PRACTICE_ID)

  const { practiceIds } = await readRecord(device, 'manifest', 'manifest')
  expect(practiceIds).toEqual([2, 3, 4, 5, 6].map((order) => `practice:task:book:${order}:2`))
})

test('when a practice is checked off, adds 2 to its task’s stat', async () => {
  const device = await createPractice()

  await setCheckOff(device, true)

  expect((await readPoints(device)).body).toBe(4 + 2)
})

test('when a check-off is undone, removes its points and its active day', async () => {
  const device = await createPractice()
  await setCheckOff(device, true)

  await setCheckOff(device, false)

  expect(await readRecord(device, 'progress', 'progress')).toMatchObject({
    points: { body: 4 },
    activeDayCount: 1,
  })
})

test('when a removed practice is kept again, earns nothing twice', async () => {
  const device = await createPractice()
  await setCheckOff(device, true)
  await device.run({ type: 'removePractice', payload: { practiceId: PRACTICE_ID } })

  await keep(device, 1)
  await setCheckOff(device, true)

  expect((await readRecord(device, 'practice', PRACTICE_ID)).checkOffCount).toBe(1)
})

test('when a practice gets two notes on one date, earns one note point', async () => {
  const device = await createPractice()

  await writeNote(device, { type: 'practice', id: PRACTICE_ID }, 'Morning.')
  await writeNote(device, { type: 'practice', id: PRACTICE_ID }, 'Evening.')

  expect((await readAgenda(device)).day.points.mind).toBe(1)
})

test('when a book has tasks left, a check-off is not enough to seal', async () => {
  const device = await createPractice()
  await setCheckOff(device, true)

  await expect(sealToday(device)).rejects.toMatchObject({ code: 'day-incomplete' })
})

test('when the user is between books, a check-off is enough to seal', async () => {
  const device = await createPractice(1)
  await setCheckOff(device, true)

  await sealToday(device)

  expect((await readAgenda(device)).day.sealed).toBe(true)
})
