import { getTaskUrl, parseDeepLink } from './deepLinks'

test.each([
  ['heartwood://today', { type: 'today' }],
  ['heartwood:///today/', { type: 'today' }],
  ['HEARTWOOD://Chat?source=mail', { type: 'chat' }],
  ['heartwood://task/task:grit:1:2', { type: 'task', taskId: 'task:grit:1:2' }],
  ['heartwood://task/abc/?source=mail#top', { type: 'task', taskId: 'abc' }],
])('when the URL is %s, returns its destination', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink)
})

test('when a task id holds reserved characters, its URL parses back to the id', () => {
  const taskId = 'task:café/50%?#:1'

  expect(parseDeepLink(getTaskUrl(taskId))).toEqual({ type: 'task', taskId })
})

test.each(['heartwood://task', 'heartwood://task/', 'heartwood://task/%E0%A4%A'])(
  'when the task id of %s is missing or malformed, returns Today',
  (url) => {
    expect(parseDeepLink(url)).toEqual({ type: 'today' })
  },
)

test.each([
  'app.heartwood:/oauthredirect?code=1',
  'heartwood://apple?code=1',
  'heartwood://todays',
  '',
])('when the URL is %p, returns null', (url) => {
  expect(parseDeepLink(url)).toBeNull()
})
