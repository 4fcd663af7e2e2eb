import { getOpeningSentence } from './getOpeningSentence'

describe('getOpeningSentence', () => {
  it.each([
    ['two sentences', 'I scroll in bed. It costs an hour.', 'I scroll in bed.'],
    ['no full stop', 'i scroll in bed', 'i scroll in bed'],
    ['several lines', '\n\nThe sofa\nand the bus', 'The sofa'],
    [
      'an abbreviation',
      'I saw Dr. Lee at 9 a.m. today. It helped.',
      'I saw Dr. Lee at 9 a.m. today.',
    ],
    ['a decimal number', 'I ran 2.5 km. Slowly.', 'I ran 2.5 km.'],
    ['a list number', '1. Walk more. Then rest.', '1. Walk more.'],
    ['a pause', 'Well... it worked. Mostly.', 'Well... it worked.'],
    ['a closing quote', 'I said “no.” It felt odd.', 'I said “no.”'],
    ['Japanese punctuation', '歩いた。楽しかった。', '歩いた。'],
    ['only an emoji', '🙂', '🙂'],
    ['nothing', ' ', ''],
  ])('when text has %s, returns its first sentence', (_, text, expected) => {
    expect(getOpeningSentence(text)).toBe(expected)
  })
})
