import { AppError } from '@domain/errors'
import { LIFE_OPTIONS, LIFE_QUESTION_ID } from '@domain/plans'
import { getUsage, STATS } from '@domain/records'
import { addTestBook } from '@test/harness/addTestBook'
import { CRISIS_TEXT, DAY_MS } from '@test/model/createModelAccount'
import { createPlanAccount, INDEXED_BOOK } from '@test/model/planActions'
import { findCatalogContent } from '../catalog'
import { commitRecords } from '../store'
import { DAILY_GENERATION_LIMIT } from './generationRules'

const { chapters } = findCatalogContent('deep-work')

test('when a catalog plan is generated, stores the catalog’s chapters in order', async () => {
  const account = await createPlanAccount()

  await account.generatePlan()

  expect(account.getPlan()).toMatchObject({ status: 'ready', isPersonal: true })
  expect(account.list('chapter').map(({ title }) => title)).toEqual(
    chapters.map(({ title }) => title),
  )
})

test('when a chapter is requested, sends its key concept with the reader’s profile', async () => {
  const account = await createPlanAccount({ lifeOptions: [LIFE_OPTIONS.studies] })

  await account.generatePlan()

  expect(account.model.requests.find(({ data }) => data.chapter.order === 1).data).toMatchObject({
    book: { title: 'Deep Work' },
    chapter: { keyConcept: chapters[0].keyConcept },
    reader: { age: 34, circumstances: ['studies'], answers: [{ answer: 'Tea at seven' }] },
  })
})

test('when a generated book has only two chapters, still reaches all four stats', async () => {
  const account = await createPlanAccount({ bookId: INDEXED_BOOK.id })
  const output = { bookStatus: 'known', chapterTitles: ['One', 'Two'] }
  account.model.setResponder(({ name }) => (name === 'outline' ? { output } : {}))

  await account.generatePlan()

  expect(new Set(account.list('task').map(({ stat }) => stat))).toEqual(new Set(STATS))
})

test('when chapters finish, stores the progress but no task before the last one', async () => {
  const account = await createPlanAccount()
  account.server.services.modelConcurrency = 1
  let snapshot
  account.model.setResponder(() => {
    snapshot = { plan: account.getPlan(), tasks: account.list('task') }
    return {}
  })

  await account.generatePlan()

  expect(snapshot).toMatchObject({
    plan: { status: 'generating', chapterCount: 7, generatedChapterCount: 6 },
    tasks: [],
  })
})

test('when a plan has 53 chapters, commits at most 14 revisions', async () => {
  const account = await createPlanAccount({ bookId: 'the-enchiridion' })
  const getRevision = () =>
    Math.max(...account.server.listRecordDocuments(account.userId).map(({ revision }) => revision))
  const initialRevision = getRevision()

  await account.generatePlan()

  expect(getRevision() - initialRevision).toBeLessThanOrEqual(14)
})

test('when a progress write meets contention, still completes the plan', async () => {
  const account = await createPlanAccount()
  account.server.services.modelConcurrency = 1
  account.onNextRequest(async () =>
    jest
      .spyOn(account.server.store, 'runTransaction')
      .mockRejectedValueOnce(new AppError('unavailable')),
  )

  await account.generatePlan()

  expect(account.getPlan().status).toBe('ready')
})

test('when the plan is ready, a retry changes nothing', async () => {
  const account = await createPlanAccount()
  const response = await account.generatePlan()
  const documents = account.server.listRecordDocuments(account.userId)

  expect(await account.generatePlan({ answers: account.answers.slice(0, 1) })).toEqual(response)
  expect(account.server.listRecordDocuments(account.userId)).toEqual(documents)
})

test('when a retry arrives during generation, refuses it with generation-in-progress', async () => {
  const account = await createPlanAccount()

  const results = await Promise.allSettled([account.generatePlan(), account.generatePlan()])

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'generation-in-progress' } },
  ])
})

test('when useFallback arrives during generation, the fallback plan is the only one', async () => {
  const account = await createPlanAccount()
  account.server.services.modelConcurrency = 1
  account.onNextRequest(() => account.generatePlan({ useFallback: true }))

  await account.generatePlan()

  expect(account.getPlan()).toMatchObject({ status: 'ready', isPersonal: false })
  expect(account.list('library')[0].activePlanIds).toEqual(['plan:deep-work'])
})

test.each([
  ['names no question', [{ questionId: 'missing', value: 'Yes' }]],
  ['is not an option', [{ questionId: LIFE_QUESTION_ID, value: ['A dragon'] }]],
  ['is text for a multi question', [{ questionId: LIFE_QUESTION_ID, value: LIFE_OPTIONS.job }]],
  ['is repeated', Array(2).fill({ questionId: LIFE_QUESTION_ID, value: [] })],
])('when an answer %s, refuses with invalid-input', async (_description, answers) => {
  const account = await createPlanAccount()

  await expect(account.generatePlan({ answers })).rejects.toMatchObject({ code: 'invalid-input' })
})

test('when an answer has 201 graphemes, refuses with text-too-long', async () => {
  const account = await createPlanAccount({ typedAnswer: '🌳'.repeat(201) })

  await expect(account.generatePlan()).rejects.toMatchObject({ code: 'text-too-long' })
})

test('when consent was declined, refuses and keeps the answers', async () => {
  const account = await createPlanAccount({ aiConsent: false })

  await expect(account.generatePlan()).rejects.toMatchObject({ code: 'consent-required' })
  expect(account.list('questionnaire')[0].answers).toEqual(account.answers)
})

test('when consent was declined, useFallback stores the catalog’s tasks without a model call', async () => {
  const account = await createPlanAccount({ aiConsent: false })

  await account.generatePlan({ useFallback: true })

  expect(account.list('task')[0].instruction).toBe(chapters[0].tasks[0].instruction)
  expect(account.model.requests).toEqual([])
})

test('when an answer has crisis wording, a catalog book takes its fallback plan', async () => {
  const account = await createPlanAccount({ typedAnswer: CRISIS_TEXT })

  await account.generatePlan()

  expect(account.getPlan()).toMatchObject({ status: 'ready', isPersonal: false })
  expect(account.model.requests).toEqual([])
})

test('when an answer has crisis wording, another book is generated without it', async () => {
  const account = await createPlanAccount({ bookId: INDEXED_BOOK.id, typedAnswer: CRISIS_TEXT })

  await account.generatePlan()

  expect(account.getPlan().status).toBe('ready')
  expect(account.getSentText()).not.toContain(CRISIS_TEXT)
})

test('when the daily limit is reached, refuses with generation-limit', async () => {
  const account = await createPlanAccount()
  await commitRecords(account.server.store, account.userId, async (records) =>
    records.put({
      ...(await getUsage(records, account.getDate())),
      planCount: DAILY_GENERATION_LIMIT,
    }),
  )

  await expect(account.generatePlan()).rejects.toMatchObject({ code: 'generation-limit' })
})

test('when a free user starts another book during generation, fails with book-limit', async () => {
  const account = await createPlanAccount()
  account.clock.advanceTime(16 * DAY_MS)
  account.onNextRequest(() => addTestBook(account.server, account.userId))

  await expect(account.generatePlan()).rejects.toMatchObject({ code: 'book-limit' })
  expect(account.getPlan().status).toBe('failed')
})

test('when the account is deleted during generation, leaves no record', async () => {
  const account = await createPlanAccount()
  account.onNextRequest(() => account.call('deleteAccount', {}))

  await expect(account.generatePlan()).rejects.toMatchObject({ code: 'account-deleted' })
  expect(account.server.store.listDocuments(`users/${account.userId}/`)).toEqual([])
})
