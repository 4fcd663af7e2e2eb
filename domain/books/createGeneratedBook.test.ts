import fc from 'fast-check'
import { findCatalogBook } from './catalogBooks'
import { createGeneratedBook } from './createGeneratedBook'
import bookIndex from './data/bookIndex.json'

const getId = (title, author) => createGeneratedBook(title, author).id

describe('createGeneratedBook', () => {
  it.each([
    [' the FIVE  rings ', 'renee o’neil'],
    ['5 Rings', 'Renée ONeil'],
    ['The Five-Rings.', "Rene\u0301e O'Neil"],
  ])('when the book is typed as "%s" by "%s", returns the same id', (title, author) => {
    expect(getId(title, author)).toBe(getId('The Five Rings', 'Renée O’Neil'))
  })

  it('when given any text, returns a valid id', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' })
    fc.assert(
      fc.property(anyText, anyText, (title, author) => {
        expect(getId(title, author)).toMatch(/^[a-z0-9][a-z0-9-]{0,79}$/)
      }),
      { seed: 1 },
    )
  })

  it('when titles have no Latin letters, returns distinct ids', () => {
    expect(new Set(['論語', '道德經', '🙂', '🙃'].map((title) => getId(title, ''))).size).toBe(4)
  })

  it('when given every book of the index, returns distinct ids', () => {
    expect(new Set(bookIndex.map(({ title, author }) => getId(title, author))).size).toBe(472)
  })

  it('when given a catalog book, returns no catalog id', () => {
    expect(findCatalogBook(getId('Grit', 'Angela Duckworth'))).toBeNull()
  })
})
