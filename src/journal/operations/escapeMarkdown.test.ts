import { escapeMarkdown } from './escapeMarkdown'

test.each([
  ['# heading', '\\# heading'],
  ['*bold* _it_ `code` ~~no~~', '\\*bold\\* \\_it\\_ \\`code\\` \\~\\~no\\~\\~'],
  ['![image](photo.png)', '!\\[image\\](photo.png)'],
  ['<img src=x> &amp;', '\\<img src=x\\> \\&amp;'],
  ['> quote', '\\> quote'],
  ['- item', '\\- item'],
  ['1. item', '1\\. item'],
  ['title\n===', 'title  \n\\==='],
  ['a | b', 'a \\| b'],
  ['    code', '&#32;   code'],
  ['\\*', '\\\\\\*'],
  ['one\r# two', 'one  \n\\# two'],
])('when the text is %j, escapes its syntax', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected)
})

test('when the text is ordinary prose, leaves it unchanged', () => {
  const text = 'I didn’t go (again) - 100% my fault, café or not. 🙂\n\nTomorrow: 2.5 km!'
  expect(escapeMarkdown(text)).toBe(text)
})
