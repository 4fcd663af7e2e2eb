import { createTestAccount, openNextChapter, sealToday } from '@test/harness'
import { resolveDeepLink } from './resolveDeepLink'

const TODAY_LINK = { type: 'today' }

let device

const resolveLink = (link) => device.read((reader) => resolveDeepLink(reader, link))

const createTaskLink = (taskId) => ({ type: 'task', taskId })

async function sealWithDoTask() {
  await device.run({
    type: 'completeTask',
    payload: { taskId: 'task:book:1:2', date: '2027-03-01' },
  })
  await sealToday(device)
}

beforeEach(async () => {
  device = await createTestAccount()
  await openNextChapter(device)
})

test.each([createTaskLink('task:book:1:1'), { type: 'chat' }])(
  'when the destination of %j is visible, keeps the link',
  async (link) => {
    expect(await resolveLink(link)).toEqual(link)
  },
)

test.each(['task:other:1:1', 'user', "' or 1=1", 'task:book:5:1'])(
  'when the task %p is unknown or locked, returns Today',
  async (taskId) => {
    expect(await resolveLink(createTaskLink(taskId))).toEqual(TODAY_LINK)
  },
)

test.each(['task:book:1:1', 'task:book:2:1'])(
  'when the day is sealed and %s is unfinished, returns Today',
  async (taskId) => {
    await sealWithDoTask()

    expect(await resolveLink(createTaskLink(taskId))).toEqual(TODAY_LINK)
  },
)

test('when the day is sealed and the task is done, keeps the link', async () => {
  await sealWithDoTask()

  expect(await resolveLink(createTaskLink('task:book:1:2'))).toEqual(
    createTaskLink('task:book:1:2'),
  )
})

test('when AI replies are off, a chat link returns Today', async () => {
  await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

  expect(await resolveLink({ type: 'chat' })).toEqual(TODAY_LINK)
})
