import { millisecondsInDay } from 'date-fns/constants'
import { callServer, closeSession, getDatabaseName, readLocal } from '@/session'
import { FREE_CHAT_LIMIT, FULL_ACCESS_DAYS } from '@domain/access'
import type { CallableName } from '@domain/api'
import { AppError } from '@domain/errors'
import { getUser } from '@domain/records'
import { addTestBook } from '../harness'
import {
  createSimulatedDevice,
  type SimulatedAccount,
  type SimulatedDevice,
} from './createSimulatedDevice'
import { createTextLedger } from './createTextLedger'
import type { History, Step, UserAction } from './history'
import {
  expectAllowancesRespected,
  expectAwardsCountedOnce,
  expectDeviceEqualsServer,
  expectTextsStored,
  expectTextsVisible,
  listServerRecords,
} from './invariants'
import { createUserActions } from './userActions'

function ignoreAppError(error: unknown) {
  if (!(error instanceof AppError)) throw error
}

/** Sends one message more than the free tier allows. */
async function sendChatMessages({ session, settings }: SimulatedDevice) {
  const user = await readLocal(session, ({ records }) => getUser(records))
  for (let count = 0; count <= FREE_CHAT_LIMIT; count++) {
    await callServer(session, 'mentorChat', {
      messageId: session.services.createId(),
      mentorId: user.activeMentorId,
      text: 'How do I begin?',
      timeZone: settings.timeZone,
    })
  }
}

/** Plays `history` on two devices of a new `account`, and asserts the invariants. */
export async function runHistory(account: SimulatedAccount, history: History) {
  const { server, store, userId, backend } = account
  await addTestBook({ store, clock: server.clock }, userId, { bookId: 'long', chapterCount: 10 })
  await addTestBook({ store, clock: server.clock }, userId, { bookId: 'short', chapterCount: 2 })
  if (!history.hasFullAccess) server.clock.advanceTime((FULL_ACCESS_DAYS + 2) * millisecondsInDay)

  const ledger = createTextLedger()
  const sentCalls: [CallableName, never][] = []
  const devices: SimulatedDevice[] = []
  let idCount = 0

  const performAction = (device: SimulatedDevice, { name, choice }: UserAction) =>
    createUserActions(device, ledger, choice)[name]()

  for (const deviceIndex of [0, 1]) {
    devices[deviceIndex] = await createSimulatedDevice(account, {
      batchSizes: history.batchSizes,
      createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
      onCall: (name, request) => sentCalls.push([name, request as never]),
      async onConcurrentAction(action, isOnOtherDevice) {
        const device = devices[isOnOtherDevice ? 1 - deviceIndex : deviceIndex]
        await performAction(device, action).catch(ignoreAppError)
        if (isOnOtherDevice) await device.sync()
      },
    })
  }

  async function runStep(step: Step) {
    const device = devices[step.deviceIndex]
    switch (step.type) {
      case 'act':
        return device.runWithFault(step.fault, () => performAction(device, step.action))
      case 'sync':
        return device.runWithFault(step.fault, device.sync)
      case 'chat':
        return device.runWithFault(step.fault, () => sendChatMessages(device))
      case 'replayRequest': {
        const call = sentCalls[step.choice % sentCalls.length]
        return call && backend.call(...call).catch(ignoreAppError)
      }
      case 'advanceTime':
        return server.clock.advanceTime(step.durationMs)
      case 'workOffline':
        for (let choice = 0; choice < step.dayCount; choice++) {
          await performAction(device, { name: 'finishDay', choice }).catch(ignoreAppError)
          server.clock.advanceTime(millisecondsInDay)
        }
        return
      case 'setTimeZone':
        device.settings.timeZone = step.timeZone
        return
      case 'setClockOffset':
        device.settings.clockOffsetMs = step.offsetMs
    }
  }

  try {
    // The second device starts with only today's records, as after a first sign-in.
    await devices[0].sync()
    for (const step of history.steps) {
      await runStep(step)
      await expectTextsVisible(account, devices[step.deviceIndex], ledger)
    }
    for (const device of devices) await device.sync()
    for (const device of devices) await device.session.sync.synchronize()

    const records = await listServerRecords(account)
    expectTextsStored(records, ledger)
    for (const device of devices) await expectDeviceEqualsServer(device, records)
    expectAwardsCountedOnce(records)
    expectAllowancesRespected(records, server.clock.now())
  } finally {
    for (const { session } of devices) {
      await closeSession(session)
      await session.services.sqlStorage.delete(getDatabaseName(userId))
    }
  }
}
