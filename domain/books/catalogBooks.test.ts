import { GOALS } from './book'
import { CATALOG_BOOKS, findCatalogBook, getBooksForGoal } from './catalogBooks'

describe('CATALOG_BOOKS', () => {
  it('when loaded, has 58 distinct ids', () => {
    expect(new Set(CATALOG_BOOKS.map((book) => book.id)).size).toBe(58)
  })

  it('when loaded, uses exactly the known goals', () => {
    expect(new Set(CATALOG_BOOKS.flatMap((book) => book.goalTags))).toEqual(new Set(GOALS))
  })
})

describe('findCatalogBook', () => {
  it('when the id is known, returns the book', () => {
    expect(findCatalogBook('atomic-habits')).toMatchObject({ source: 'catalog', chapterCount: 20 })
  })

  it('when the id is unknown, returns null', () => {
    expect(findCatalogBook('constructor')).toBeNull()
  })
})

describe('getBooksForGoal', () => {
  it.each(GOALS)('when the goal is %s, starts with a book that is mainly about it', (goal) => {
    expect(getBooksForGoal(goal)[0].goalTags[0]).toBe(goal)
  })
})
