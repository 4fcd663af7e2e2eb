import { findBreakMessageIds } from './findBreakMessageIds'

/** A question and its answer at each of `minutes`. */
function createConversation(minutes: number[]) {
  return minutes.flatMap((minute) =>
    (['user', 'mentor'] as const).map((role) => ({
      id: `${role}:${minute}`,
      role,
      kind: 'chat' as const,
      createdAt: new Date(minute * 60_000).toISOString(),
    })),
  )
}

const EVERY_20_MINUTES = createConversation([0, 20, 40, 60, 80, 100, 120, 140, 160, 180])

test('when the user is under 18, suggests a break every hour', () => {
  expect([...findBreakMessageIds(EVERY_20_MINUTES, 17)]).toEqual([
    'mentor:60',
    'mentor:120',
    'mentor:180',
  ])
})

test('when the user is 18, suggests a break after three hours', () => {
  expect([...findBreakMessageIds(EVERY_20_MINUTES, 18)]).toEqual(['mentor:180'])
})

test('when the user pauses for half an hour, restarts the interval', () => {
  const messages = createConversation([0, 20, 50, 70, 90, 110])

  expect([...findBreakMessageIds(messages, 17)]).toEqual(['mentor:110'])
})
