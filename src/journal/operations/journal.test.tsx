import { AppState } from 'react-native'
import { SEAL_NOTES_PARENT_ID } from '@/data'
import { saveNote } from '@/notes'
import { hideToast } from '@/ui'
import { runToastAction } from '@/ui/overlays/toastStore'
import { completeTasks, createTestAccount, sealDates, sealToday } from '@test/harness'
import { countSearchResults } from './countSearchResults'
import { deleteNoteWithUndo, useHiddenNoteVersions } from './deleteNoteWithUndo'
import { exportJournal } from './exportJournal'
import { listJournalEntries } from './listJournalEntries'
import { listJournalGroups } from './listJournalGroups'
import { PRACTICE_NOTES_GROUP_ID } from './noteFilters'
import { PAGE_SIZE } from './pagination'

const BOOK = { groupId: 'plan:book' }
const PRACTICE_ID = 'practice:task:book:1:2'
const SEAL_TARGET = { type: 'day', id: 'day:2027-03-01' }

const getTaskTarget = (bookId = 'book') => ({ type: 'task', id: `task:${bookId}:1:1` })

const readPage = (device, filter, pageIndex = 0) =>
  device.read((reader) => listJournalEntries(reader, filter, pageIndex))

const readTexts = async (device, filter, pageIndex = 0) =>
  (await readPage(device, filter, pageIndex)).items.map(({ note }) => note.text)

const readGroups = (device, pageIndex = 0) =>
  device.read((reader) => listJournalGroups(reader, pageIndex))

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Entry ${index}.`)

/** Saves the notes one second apart. */
async function saveNotes(device, texts, target = getTaskTarget()) {
  const { clock } = device.services
  for (const text of texts) {
    clock.setTime(new Date(clock.now().getTime() + 1000))
    await saveNote(device.session, target, text)
  }
}

/** Returns a device with a task note, a note on a removed practice and a seal note, all synced. */
async function createDeviceWithEveryKind() {
  const device = await createTestAccount()
  await completeTasks(device, 'Task text')
  await device.run({
    type: 'keepPractice',
    payload: { taskId: 'task:book:1:2', replacedPracticeId: null },
  })
  await saveNotes(device, ['Practice text'], { type: 'practice', id: PRACTICE_ID })
  await device.run({ type: 'removePractice', payload: { practiceId: PRACTICE_ID } })
  await sealToday(device)
  await saveNotes(device, ['Seal text'], SEAL_TARGET)
  await device.sync()
  return device
}

const switchAiOff = (device) =>
  device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

describe('entries', () => {
  test('when an earlier chapter gets a late note, still lists by chapter', async () => {
    const device = await createTestAccount()
    await sealDates(device, '2027-03-01', '2027-03-02')
    await saveNotes(device, ['Late'])

    const { items } = await readPage(device, BOOK)

    expect(items.map(({ chapter }) => chapter.order)).toEqual([2, 1, 1])
  })

  test.each([[BOOK], [{ searchQuery: 'entry' }]])(
    'when %j has more than a page, returns each note once, newest first',
    async (filter) => {
      const device = await createTestAccount()
      const texts = createTexts(2 * PAGE_SIZE)
      await saveNotes(device, texts)

      const pages = [await readPage(device, filter, 0), await readPage(device, filter, 1)]

      expect(pages.map((page) => page.hasNextPage)).toEqual([true, false])
      expect(pages.flatMap((page) => page.items).map(({ note }) => note.text)).toEqual(
        texts.reverse(),
      )
    },
  )

  test('when a practice is removed, keeps its notes with its title', async () => {
    const device = await createDeviceWithEveryKind()

    const { items } = await readPage(device, { groupId: PRACTICE_NOTES_GROUP_ID })

    expect(items).toMatchObject([{ title: 'Do task 1', note: { text: 'Practice text' } }])
  })

  test('when a seal note has a seal question, returns it as the reply', async () => {
    const device = await createDeviceWithEveryKind()

    const { items } = await readPage(device, { groupId: SEAL_NOTES_PARENT_ID })

    expect(items).toMatchObject([{ reply: { message: { kind: 'sealQuestion' } } }])
  })

  test('when AI replies are off, returns no replies', async () => {
    const device = await createDeviceWithEveryKind()
    await switchAiOff(device)

    const { items } = await readPage(device, { searchQuery: 'text' })

    expect(items.map(({ reply }) => reply.status)).toEqual(['none', 'none', 'none'])
  })
})

describe('groups', () => {
  test('when every kind of note exists, counts each group', async () => {
    const { items } = await readGroups(await createDeviceWithEveryKind())

    expect(items.map(({ kind, noteCount }) => [kind, noteCount])).toEqual([
      ['book', 1],
      ['seal', 1],
      ['practice', 1],
    ])
  })

  test('when a book has no notes, leaves it out', async () => {
    expect((await readGroups(await createTestAccount())).items).toEqual([])
  })

  test('when there is more than a page of books, pages them from the latest worked on', async () => {
    const bookIds = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `book-${index}`)
    const device = await createTestAccount({ bookIds, chapterCount: 2 })
    for (const bookId of bookIds) await saveNotes(device, ['Text'], getTaskTarget(bookId))
    const date = '2027-03-01'
    const chapterId = 'chapter:book-7:1'
    await device.run(
      { type: 'openChapter', payload: { chapterId, date, allowanceDate: date } },
      { type: 'completeTask', payload: { taskId: 'task:book-7:1:2', date } },
    )

    const groups = [...(await readGroups(device, 0)).items, ...(await readGroups(device, 1)).items]

    expect(groups[0].book.id).toBe('book-7')
    expect(groups.map(({ book }) => book.id).sort()).toEqual([...bookIds].sort())
  })
})

describe('search', () => {
  const CAFE = 'The Café on Große Straße'
  const PERCENT = 'Gave it 100% today'
  const QUOTES = 'I didn’t say “yes” 🙂'
  const UNDERSCORE = 'Renamed to_do.txt'

  test.each([
    ['CAFE', [CAFE]],
    ['cafe\u0301', [CAFE]],
    ['  strasse   café ', [CAFE]],
    ['cafe today', []],
    ['%', [PERCENT]],
    ['_', [UNDERSCORE]],
    ["didn't", [QUOTES]],
    ['didnt', [QUOTES]],
    ['"yes"', [QUOTES]],
    ['🙂', [QUOTES]],
    ["' or 1=1 --", []],
    ['   ', []],
  ])('when the query is %j, finds and counts %j', async (searchQuery, expectedTexts) => {
    const device = await createTestAccount({ chapterCount: 1 })
    await saveNotes(device, [CAFE, PERCENT, QUOTES, UNDERSCORE])

    expect(await readTexts(device, { searchQuery })).toEqual(expectedTexts)
    expect(await device.read((reader) => countSearchResults(reader, searchQuery))).toBe(
      expectedTexts.length,
    )
  })
})

describe('export', () => {
  async function readExport(device) {
    await exportJournal(device.session)
    return device.services.sharing.getSharedFiles()[0].text
  }

  test('when every kind of note exists, writes each under its group', async () => {
    const text = await readExport(await createDeviceWithEveryKind())

    expect(text.split('\n').filter((line) => line && !line.startsWith('>'))).toEqual([
      '# Heartwood Journal',
      'Exported on 1 March 2027',
      '## Title of book',
      '### Chapter 1: Chapter title 1',
      '#### Reflect task 1 · 1 March 2027',
      'Task text',
      '## Practice: Do task 1',
      '### 1 March 2027',
      'Practice text',
      '## Seal notes',
      '### 1 March 2027',
      'Seal text',
    ])
  })

  test('when AI replies are off, still writes the stored replies, labelled as AI', async () => {
    const device = await createDeviceWithEveryKind()
    await switchAiOff(device)

    expect((await readExport(device)).match(/^> \*\*.*AI interpretation\*\*$/gm)).toHaveLength(3)
  })

  test('when a group spans several reads, writes each note once, oldest first', async () => {
    const device = await createTestAccount()
    const texts = createTexts(130)
    await saveNotes(device, texts)

    expect((await readExport(device)).match(/^Entry \d+\.$/gm)).toEqual(texts)
  })

  test('when a note holds Markdown, writes it as text', async () => {
    const device = await createTestAccount()
    await saveNotes(device, ['# <b>Title</b>'])

    expect(await readExport(device)).toContain('\n\\# \\<b\\>Title\\</b\\>\n')
  })
})

describe('deletion', () => {
  const onError = jest.fn()
  afterEach(() => runToastAction())

  async function deleteLatestNote(device, filter = BOOK) {
    const [{ note }] = (await readPage(device, filter)).items
    deleteNoteWithUndo(device.session, note, onError)
    return note
  }

  test('when a deletion begins, hides the note and keeps it stored', async () => {
    const device = await createDeviceWithEveryKind()

    const note = await deleteLatestNote(device)

    expect(useHiddenNoteVersions.getState()).toContain(note.version)
    expect(await readTexts(device, BOOK)).toEqual(['Task text'])
  })

  test('when it is undone, shows the note with its reply', async () => {
    const device = await createDeviceWithEveryKind()
    const note = await deleteLatestNote(device)

    runToastAction()
    hideToast()

    expect(useHiddenNoteVersions.getState()).not.toContain(note.version)
    expect((await readPage(device, BOOK)).items).toMatchObject([{ reply: { status: 'replied' } }])
  })

  test.each([
    ['the toast expires', () => hideToast()],
    [
      'the app goes to the background',
      () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('background'),
    ],
    [
      'another deletion begins',
      (device) => deleteLatestNote(device, { groupId: SEAL_NOTES_PARENT_ID }),
    ],
  ])('when %s, deletes the note', async (_name, endUndo) => {
    const device = await createDeviceWithEveryKind()
    await deleteLatestNote(device)

    await endUndo(device)

    expect(await readTexts(device, BOOK)).toEqual([])
  })
})
