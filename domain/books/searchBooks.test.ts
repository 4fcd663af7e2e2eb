import fc from 'fast-check'
import { CATALOG_BOOKS } from './catalogBooks'
import bookIndex from './data/bookIndex.json'
import { searchBooks } from './searchBooks'

const NO_RESULTS = { catalogBooks: [], generationCandidates: [] }

describe('searchBooks', () => {
  it.each([
    ['hab', 'atomic-habits'],
    ['at', 'atomic-habits'],
    ['ATOMIC habbits', 'atomic-habits'],
    ['atmoic', 'atomic-habits'],
    ['atomichabits', 'atomic-habits'],
    ['the atomic habits by james clear', 'atomic-habits'],
    ['clear atomic', 'atomic-habits'],
    ['Atomic Habits: An Easy & Proven Way to Build Good Habits', 'atomic-habits'],
    ['power of habits', 'the-power-of-habit'],
    ['girt', 'grit'],
    ['esential', 'essentialism'],
    ['mind set', 'mindset'],
    ['deep wrk', 'deep-work'],
    ['seven habits', 'the-7-habits-of-highly-effective-people'],
    ['7habits', 'the-7-habits-of-highly-effective-people'],
    ['4,000 weeks', 'four-thousand-weeks'],
    ['four hour work week', 'the-4-hour-workweek'],
    ['cant hurt me', 'cant-hurt-me'],
    ['can not hurt me', 'cant-hurt-me'],
    ['man’s search', 'mans-search-for-meaning'],
    ['brene brown', 'daring-greatly'],
    ['b.j. fogg', 'tiny-habits'],
    ['j peterson', '12-rules-for-life'],
    ['gtd', 'getting-things-done'],
    ['think & grow rich', 'think-and-grow-rich'],
    ['subtle art of not giving a f***', 'the-subtle-art-of-not-giving-a-fck'],
    ['csikzentmihaly', 'flow'],
    ['how to make friends and influence people', 'how-to-win-friends-and-influence-people'],
  ])('when the query is "%s", lists %s first', (query, expectedId) => {
    expect(searchBooks(query).catalogBooks[0]?.id).toBe(expectedId)
  })

  it.each([
    ['forty eight laws', 'The 48 Laws of Power'],
    ['ten percent happier', '10% Happier'],
    ['Quiet: The Power of Introverts', 'Quiet'],
    ['drive the surprising truth about what motivates us', 'Drive'],
    ['mastery leonard', 'Mastery'],
  ])('when the query is "%s", offers to generate %s', (query, expectedTitle) => {
    expect(searchBooks(query).generationCandidates[0]).toMatchObject({
      title: expectedTitle,
      source: 'generated',
    })
  })

  it('when the query is the title of a catalog book, lists that book first', () => {
    const firstResults = CATALOG_BOOKS.map((book) => searchBooks(book.title).catalogBooks[0])
    expect(firstResults).toEqual(CATALOG_BOOKS)
  })

  it('when the query is the title and author of an indexed book, offers that book first', () => {
    const firstResults = bookIndex.map(
      ({ title, author }) => searchBooks(`${title} by ${author}`).generationCandidates[0],
    )
    expect(firstResults).toMatchObject(bookIndex)
  })

  it.each([
    '',
    'h',
    ' h ',
    '!!',
    '😀😀',
    'the quiet orchard',
    'harry potter',
    'my life in pictures',
    '論語',
  ])('when the query is "%s", finds nothing', (query) => {
    expect(searchBooks(query)).toEqual(NO_RESULTS)
  })

  it('when a megabyte is pasted, finds nothing', () => {
    expect(searchBooks('lorem ipsum '.repeat(90_000))).toEqual(NO_RESULTS)
  })

  it('when given any text, does not throw', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(() => searchBooks(query)).not.toThrow()
      }),
      { seed: 1 },
    )
  })
})
