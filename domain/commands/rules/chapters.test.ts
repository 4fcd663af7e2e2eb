import {
  completeTasks,
  createTestAccount,
  openNextChapter,
  readAgenda,
  readRecord,
  sealDates,
  sealToday,
  type TestDevice,
} from '@test/harness'

async function createFreeAccount(bookIds = ['book']) {
  const device = await createTestAccount({ localTime: '2027-02-01 09:00', bookIds })
  device.setLocalTime('2027-03-01 09:00')
  return device
}

async function openTwoChapters(device: TestDevice, date: string) {
  device.setLocalTime(`${date} 09:00`)
  await openNextChapter(device)
  await openNextChapter(device)
}

const readOpenTaskIds = async (device: TestDevice) =>
  (await readAgenda(device)).openTasks.map((task) => task.id)

test('when a chapter opens, releases all its tasks', async () => {
  const device = await createFreeAccount()

  await openNextChapter(device)

  expect(await readOpenTaskIds(device)).toEqual(['task:book:1:1', 'task:book:1:2'])
})

test('when a chapter is not the next one, refuses it', async () => {
  const device = await createTestAccount()
  const payload = { chapterId: 'chapter:book:2', date: '2027-03-01', allowanceDate: '2027-03-01' }

  await expect(device.run({ type: 'openChapter', payload })).rejects.toMatchObject({
    code: 'chapter-locked',
  })
})

test('when a free user opens a second chapter, refuses it', async () => {
  const device = await createFreeAccount()

  await expect(openTwoChapters(device, '2027-03-01')).rejects.toMatchObject({
    code: 'chapter-limit-free',
  })
})

test('when a free user backdates a chapter, refuses it', async () => {
  const device = await createFreeAccount()
  await openNextChapter(device)
  const payload = { chapterId: 'chapter:book:2', date: '2027-02-20', allowanceDate: '2027-02-20' }

  await expect(device.run({ type: 'openChapter', payload })).rejects.toMatchObject({
    code: 'chapter-limit-free',
  })
})

test('when a paid user opens a third chapter, refuses it', async () => {
  const device = await createTestAccount()
  await openTwoChapters(device, '2027-03-01')

  await expect(openNextChapter(device)).rejects.toMatchObject({ code: 'chapter-limit-paid' })
})

describe('after two chapters on 1, 2 and 3 March', () => {
  async function useTwoChapterDays() {
    const device = await createTestAccount()
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
      await openTwoChapters(device, date)
    }
    return device
  }

  test('refuses a second chapter on 7 March', async () => {
    await expect(openTwoChapters(await useTwoChapterDays(), '2027-03-07')).rejects.toMatchObject({
      code: 'chapter-limit-paid',
    })
  })

  test('allows a second chapter on 8 March', async () => {
    const device = await useTwoChapterDays()

    await openTwoChapters(device, '2027-03-08')

    expect((await readAgenda(device)).sections).toHaveLength(2)
  })
})

describe('between midnight and 05:00', () => {
  test('when the effective date has no chapter, counts the chapter on it', async () => {
    const device = await createFreeAccount()
    device.setLocalTime('2027-03-02 01:00')

    await openNextChapter(device)

    expect((await readRecord(device, 'chapter', 'chapter:book:1')).openedOn).toBe('2027-03-01')
  })

  async function openAfterMidnight() {
    const device = await createFreeAccount()
    await completeTasks(device)
    device.setLocalTime('2027-03-02 01:00')
    await openNextChapter(device)
    return device
  }

  test('when the effective date has a chapter, counts it on the new date and shows it', async () => {
    const device = await openAfterMidnight()

    expect((await readRecord(device, 'chapter', 'chapter:book:2')).openedOn).toBe('2027-03-02')
    expect(await readOpenTaskIds(device)).toEqual(['task:book:2:1', 'task:book:2:2'])
  })

  test('when the new date’s chapter is finished before 05:00, that date can be sealed', async () => {
    const device = await openAfterMidnight()
    await completeTasks(device)
    device.setLocalTime('2027-03-02 20:00')

    await sealToday(device)

    expect((await readAgenda(device)).day).toMatchObject({ date: '2027-03-02', sealed: true })
  })
})

test('when a day is sealed, hides the next tasks until 05:00', async () => {
  const device = await createFreeAccount()
  await sealDates(device, '2027-03-01', '2027-03-01')

  device.setLocalTime('2027-03-02 04:59')
  expect(await readOpenTaskIds(device)).toEqual([])
  device.setLocalTime('2027-03-02 05:00')
  expect(await readOpenTaskIds(device)).toEqual(['task:book:2:1', 'task:book:2:2'])
})

test('when a task is scheduled for tomorrow, refuses to complete it', async () => {
  const device = await createFreeAccount()
  await sealDates(device, '2027-03-01', '2027-03-01')
  const payload = { taskId: 'task:book:2:2', date: '2027-03-01' }

  await expect(device.run({ type: 'completeTask', payload })).rejects.toMatchObject({
    code: 'task-hidden',
  })
})

test('when the seal’s chapter is refused, keeps the seal', async () => {
  const device = await createFreeAccount()
  await completeTasks(device)

  const payload = { date: '2027-03-01', nextChapterId: 'chapter:book:9' }
  await device.run({ type: 'sealDay', payload })

  expect((await readAgenda(device)).day.sealed).toBe(true)
})

test('when the user did nothing for days, shows the unfinished chapter', async () => {
  const device = await createFreeAccount()
  await sealDates(device, '2027-03-01', '2027-03-01')

  device.setLocalTime('2027-03-06 09:00')

  expect(await readOpenTaskIds(device)).toEqual(['task:book:2:1', 'task:book:2:2'])
})

test('when a later chapter is open, lists older unfinished tasks as earlier', async () => {
  const device = await createFreeAccount()
  await openNextChapter(device)
  device.setLocalTime('2027-03-02 09:00')

  await openNextChapter(device)

  expect((await readAgenda(device)).earlierTaskIds).toEqual(['task:book:1:1', 'task:book:1:2'])
})

test('when a book is stopped after the seal, gives tomorrow’s allowance back', async () => {
  const device = await createFreeAccount(['book', 'other'])
  await completeTasks(device)
  const payload = { date: '2027-03-01', nextChapterId: 'chapter:book:2' }
  await device.run({ type: 'sealDay', payload })

  await device.run({ type: 'stopBook', payload: { planId: 'plan:book' } })
  device.setLocalTime('2027-03-02 09:00')
  await openNextChapter(device)

  expect(await readOpenTaskIds(device)).toEqual(['task:other:1:1', 'task:other:1:2'])
})

test('when a free user resumes a book beside an active one, refuses it', async () => {
  const device = await createFreeAccount(['book', 'other'])
  await device.run({ type: 'stopBook', payload: { planId: 'plan:book' } })

  await expect(
    device.run({ type: 'resumeBook', payload: { planId: 'plan:book' } }),
  ).rejects.toMatchObject({ code: 'book-limit' })
})

test('when the last chapter’s tasks are done or skipped, finishes the book', async () => {
  const device = await createTestAccount({ chapterCount: 1 })
  await openNextChapter(device)

  await device.run(
    { type: 'skipTask', payload: { taskId: 'task:book:1:1', date: '2027-03-01' } },
    { type: 'completeTask', payload: { taskId: 'task:book:1:2', date: '2027-03-01' } },
  )

  expect((await readRecord(device, 'plan', 'plan:book')).finishedOn).toBe('2027-03-01')
  expect((await readRecord(device, 'library', 'library')).activePlanIds).toEqual([])
})
