import { getUsage } from '@domain/records'
import { countWords } from '@domain/text'
import { createModelAccount, CRISIS_TEXT } from '@test/model/createModelAccount'
import { createUnconfiguredGenerator } from '../model'
import { RESERVATION_TTL_MS } from '../reservations'
import { commitRecords } from '../store'
import { DAILY_REPLY_LIMIT } from './mentorReply'

const OUTPUT = { isCrisis: false, text: 'I see the sofa.', checklist: ['Stand up', 'Unplug it'] }

let account
let noteId

beforeEach(async () => {
  account = await createModelAccount()
  await account.startBook()
  noteId = await account.saveNote('The sofa, by the charger.')
})

const requestReply = () => account.call('mentorReply', { noteId })

const respondWith = (changes) =>
  account.model.setResponder(() => ({ output: { ...OUTPUT, ...changes } }))

const getNextTask = () => account.list('task')[1]

async function expectNoReply() {
  expect(account.list('message')).toEqual([])
  expect((await account.getNote(noteId)).replyStatus).toBe('none')
}

test('when a note is pending, stores the reply', async () => {
  respondWith({})

  await requestReply()

  expect(account.list('message')).toMatchObject([
    { noteId, kind: 'reply', role: 'mentor', mentorId: account.mentorId, text: OUTPUT.text },
  ])
  expect((await account.getNote(noteId)).replyStatus).toBe('replied')
})

test('when the next task is a Do task, stores the reply’s checklist on it', async () => {
  respondWith({})

  await requestReply()

  expect(getNextTask().mentorChecklist).toMatchObject({
    noteId,
    items: [{ text: 'Stand up' }, { text: 'Unplug it' }],
  })
})

test('when the checklist assumes a partner, stores the reply without it', async () => {
  respondWith({ checklist: ['Tell your wife', 'Unplug it'] })

  await requestReply()

  expect(account.list('message')).toHaveLength(1)
  expect(getNextTask().mentorChecklist).toBeNull()
})

test('when an item is ticked during generation, keeps the generic checklist', async () => {
  const payload = { taskId: 'task:book:1:2', source: 'generic', index: 0, checked: true }
  account.onNextRequest(() => account.run('setChecklistItem', payload))

  await requestReply()

  expect(getNextTask()).toMatchObject({ isChecklistStarted: true, mentorChecklist: null })
})

test('when the reply exceeds 80 words, keeps the whole sentences that fit', async () => {
  respondWith({ text: 'One two three four five six seven. '.repeat(20) })

  await requestReply()

  expect(countWords(account.list('message')[0].text)).toBe(77)
})

test('when a replied note is edited and requested again, calls the model once', async () => {
  await requestReply()
  await account.editNote(noteId, 'The kitchen, in fact.')
  await requestReply()

  expect(account.model.requests).toHaveLength(1)
})

test('when two devices request at once, calls the model once', async () => {
  await Promise.allSettled([requestReply(), requestReply()])

  expect(account.model.requests).toHaveLength(1)
})

test('when the model is down, throws and leaves the note pending', async () => {
  account.model.setResponder(() => ({ status: 500 }))

  await expect(requestReply()).rejects.toMatchObject({ code: 'generation-failed' })
  expect((await account.getNote(noteId)).replyStatus).toBe('pending')
})

test('when a call crashed, a retry replies once its reservation expires', async () => {
  await account.abandonCall(requestReply)
  account.clock.advanceTime(RESERVATION_TTL_MS)

  await requestReply()

  expect(account.list('message')).toHaveLength(1)
})

test('when the output is invalid twice, ends the pending state', async () => {
  respondWith({ text: ' ' })

  await requestReply()

  await expectNoReply()
})

test('when no model is configured, ends the pending state', async () => {
  account.server.services.contentGenerator = createUnconfiguredGenerator()

  await requestReply()

  await expectNoReply()
})

test('when the daily limit is reached, ends the pending state without a model call', async () => {
  await commitRecords(account.server.store, account.userId, async (records) =>
    records.put({ ...(await getUsage(records, account.getDate())), replyCount: DAILY_REPLY_LIMIT }),
  )

  await requestReply()

  await expectNoReply()
  expect(account.model.requests).toEqual([])
})

test('when AI replies were switched off and on again, never sends the pending note', async () => {
  await account.setAiReplies(false)
  await account.setAiReplies(true)

  await requestReply()

  await expectNoReply()
  expect(account.model.requests).toEqual([])
})

test('when the note has crisis wording, calls no model', async () => {
  noteId = await account.saveNote(CRISIS_TEXT)

  await requestReply()

  expect(account.model.requests).toEqual([])
})

test('when the model flags a crisis, marks the note and stores no reply', async () => {
  respondWith({ isCrisis: true })

  await requestReply()

  await expectNoReply()
  expect((await account.getNote(noteId)).isCrisis).toBe(true)
})

test('when the note is deleted during generation, stores no reply or checklist', async () => {
  account.onNextRequest(() => account.deleteNote(noteId))

  await requestReply()

  expect([...account.list('note'), ...account.list('message')]).toEqual([])
  expect(getNextTask().mentorChecklist).toBeNull()
})

test('when AI replies are switched off during generation, stores no reply', async () => {
  account.onNextRequest(() => account.setAiReplies(false))

  await requestReply()

  await expectNoReply()
})

test('when the note is edited into crisis wording during generation, stores no reply', async () => {
  account.onNextRequest(() => account.editNote(noteId, CRISIS_TEXT))

  await requestReply()

  await expectNoReply()
})

test('when the note is edited during generation, keeps the edit', async () => {
  account.onNextRequest(() => account.editNote(noteId, 'The kitchen, in fact.'))

  await requestReply()

  expect(await account.getNote(noteId)).toMatchObject({
    text: 'The kitchen, in fact.',
    replyStatus: 'replied',
  })
})
