import fc from 'fast-check'

const HOUR_MS = 3_600_000
const DAY_MS = 24 * HOUR_MS

const ACTION_WEIGHTS = {
  finishDay: 6,
  openChapter: 4,
  completeTask: 4,
  skipTask: 1,
  saveNote: 5,
  openEditor: 1,
  editNote: 8,
  deleteNote: 2,
  sealDay: 2,
  sealYesterday: 1,
  rescueStreak: 2,
  keepPractices: 2,
  toggleCheckOff: 3,
  removePractice: 1,
  toggleBook: 1,
  toggleAiReplies: 1,
}

export type ActionName = keyof typeof ACTION_WEIGHTS

/** `choice` selects the action's target among those on the device. */
export interface UserAction {
  name: ActionName
  choice: number
}

/** `index` counts the step's SQL statements for `killAtStatement`, and otherwise its requests. */
export type Fault =
  | { type: 'dropRequest' | 'dropResponse' | 'killAtResponse' | 'killAtStatement'; index: number }
  | { type: 'actDuringRequest' | 'actOnOtherDevice'; index: number; action: UserAction }

export type Step = { deviceIndex: number } & (
  | { type: 'act'; action: UserAction; fault: Fault | null }
  | { type: 'sync' | 'chat'; fault: Fault | null }
  | { type: 'replayRequest'; choice: number }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'workOffline'; dayCount: number }
  | { type: 'setTimeZone'; timeZone: string }
  | { type: 'setClockOffset'; offsetMs: number }
)

export interface History {
  hasFullAccess: boolean
  batchSizes: { commandsPerPush: number; recordsPerPage: number }
  steps: Step[]
}

// Without `noBias`, fast-check favours the ends of each range, which makes histories alike.
const createIndex = (max: number) => fc.noBias(fc.nat(max))

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as ActionName),
      weight,
    })),
  ),
  choice: createIndex(5),
})

const createKill = (maxIndex: number) =>
  fc.record({ type: fc.constant('killAtStatement'), index: createIndex(maxIndex) })

const syncFaultArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('dropRequest', 'dropResponse', 'killAtResponse'),
    index: createIndex(4),
  }),
  fc.record({
    type: fc.constantFrom('actDuringRequest', 'actOnOtherDevice'),
    index: createIndex(4),
    action: actionArbitrary,
  }),
  createKill(30),
)

function createStep(weight: number, type: Step['type'], fields: object) {
  const arbitrary = fc.record({ type: fc.constant(type), deviceIndex: createIndex(1), ...fields })
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Step> }
}

const stepArbitrary = fc.oneof(
  createStep(36, 'act', {
    action: actionArbitrary,
    fault: fc.oneof({ arbitrary: fc.constant(null), weight: 7 }, createKill(14)),
  }),
  createStep(24, 'sync', { fault: fc.option(syncFaultArbitrary, { freq: 3 }) }),
  createStep(2, 'chat', { fault: fc.option(syncFaultArbitrary, { freq: 2 }) }),
  createStep(6, 'replayRequest', { choice: createIndex(20) }),
  createStep(10, 'advanceTime', {
    durationMs: fc.constantFrom(...[1, 5, 16, 24, 24, 48, 21 * 24].map((hours) => hours * HOUR_MS)),
  }),
  createStep(1, 'workOffline', { dayCount: fc.constantFrom(2, 3, 5, 15) }),
  createStep(3, 'setTimeZone', {
    timeZone: fc.constantFrom(
      'America/New_York',
      'Asia/Kathmandu',
      'Europe/London',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
  }),
  createStep(3, 'setClockOffset', {
    offsetMs: fc.constantFrom(
      0,
      0,
      HOUR_MS,
      -HOUR_MS,
      2 * DAY_MS,
      -3 * DAY_MS,
      400 * DAY_MS,
      -9000 * DAY_MS,
    ),
  }),
)

export const historyArbitrary: fc.Arbitrary<History> = fc.record({
  hasFullAccess: fc.boolean(),
  batchSizes: fc.record({
    commandsPerPush: fc.constantFrom(25, 2),
    recordsPerPage: fc.constantFrom(300, 12, 4),
  }),
  steps: fc.noBias(fc.array(stepArbitrary, { maxLength: 50, size: 'max' })),
})
