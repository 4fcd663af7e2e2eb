import { getFallbackMorningLine, getFallbackQuestion } from '@domain/mentors'
import { getDayId } from '@domain/records'
import { createModelAccount, CRISIS_TEXT } from '@test/model/createModelAccount'

const GENERATED_TEXT = 'What did the quiet give you?'

let account
let dayId

beforeEach(async () => {
  account = await createModelAccount()
  await account.startBook()
  await account.saveNote('The sofa, by the charger.')
  dayId = getDayId(account.getDate())
  account.model.setResponder(() => ({ output: { isCrisis: false, text: GENERATED_TEXT } }))
})

/** Returns the seal note's id. */
async function sealWithNote(text = 'A quiet evening.') {
  await account.run('sealDay', { nextChapterId: null })
  return account.saveNote(text, { type: 'day', id: dayId })
}

test('when the day is sealed, sealDay returns its points and question', async () => {
  await sealWithNote()

  expect(await account.call('sealDay', { dayId })).toEqual({
    points: { body: 0, mind: 5, soul: 0, spirit: 1 },
    question: GENERATED_TEXT,
  })
})

describe.each([
  ['sealDay', 'sealQuestion', getFallbackQuestion],
  ['morningLine', 'morning', getFallbackMorningLine],
])('%s', (name, kind, getFallbackText) => {
  const requestMessage = () => account.call(name, { dayId })

  function expectFallbackText() {
    const text = getFallbackText(account.mentorId, account.getDate())
    expect(account.list('message')).toMatchObject([{ kind, text }])
  }

  test('when the day has notes, sends the seal note and the task note', async () => {
    await sealWithNote()

    await requestMessage()

    expect(account.model.requests[0].data).toMatchObject({
      note: 'A quiet evening.',
      earlierNotes: [{ text: 'The sofa, by the charger.' }],
    })
  })

  test('when called at once and again later, generates one message', async () => {
    await sealWithNote()

    await Promise.all([requestMessage(), requestMessage()])
    await requestMessage()

    expect(account.list('message')).toMatchObject([{ kind, text: GENERATED_TEXT }])
    expect(account.model.requests).toHaveLength(1)
  })

  test('when the day is not sealed, refuses', async () => {
    await expect(requestMessage()).rejects.toMatchObject({ code: 'day-incomplete' })
  })

  test('when the model is down, stores the fallback text', async () => {
    await sealWithNote()
    account.model.setResponder(() => ({ status: 500 }))

    await requestMessage()

    expectFallbackText()
  })

  test('when the seal note has crisis wording, stores the fallback text without a model call', async () => {
    await sealWithNote(CRISIS_TEXT)

    await requestMessage()

    expectFallbackText()
    expect(account.model.requests).toEqual([])
  })

  test('when the model flags a crisis, marks the seal note', async () => {
    const noteId = await sealWithNote()
    account.model.setResponder(() => ({ output: { isCrisis: true, text: '' } }))

    await requestMessage()

    expect((await account.getNote(noteId)).isCrisis).toBe(true)
    expectFallbackText()
  })

  test('when the day was sealed with AI replies off, sends nothing after they are on', async () => {
    await account.setAiReplies(false)
    await sealWithNote()
    await account.setAiReplies(true)

    await requestMessage()

    expect([...account.model.requests, ...account.list('message')]).toEqual([])
  })

  test('when AI replies are switched off during generation, stores nothing', async () => {
    await sealWithNote()
    account.onNextRequest(() => account.setAiReplies(false))

    await requestMessage()

    expect(account.list('message')).toEqual([])
  })

  test('when the note is deleted during generation, stores the fallback text', async () => {
    const noteId = await sealWithNote()
    account.onNextRequest(() => account.deleteNote(noteId))

    await requestMessage()

    expectFallbackText()
  })

  test('when the message was removed with its note, does not call the model again', async () => {
    const noteId = await sealWithNote()
    await requestMessage()
    await account.deleteNote(noteId)

    await requestMessage()

    expectFallbackText()
    expect(account.model.requests).toHaveLength(1)
  })
})
