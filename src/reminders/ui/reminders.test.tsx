import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { deleteNote } from '@/notes'
import { createSessionStore } from '@/session'
import { SYSTEM_SETTINGS_URL } from '@dev/fakes/createFakeLinks'
import { findDayQuote } from '@domain/today'
import { completeTasks, createTestAccount, readAgenda, sealToday } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

const OFFER_TITLE = 'Would a reminder help?'

let device

const getScheduledReminders = () => device.services.reminders.getScheduledReminders()

const getScheduledText = () => JSON.stringify(getScheduledReminders())

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

async function enableInSettings() {
  await renderRoute(device, 'Settings')
  await press('switch', 'Daily reminder')
  await waitFor(() => expect(getScheduledReminders()).toHaveLength(14))
}

async function resumeApp() {
  await act(async () => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener('active')
    }
  })
  await flushUpdates()
}

beforeEach(async () => {
  AppState.addEventListener.mockClear()
  device = await createTestAccount({ localTime: '2027-03-01 07:00' })
  await completeTasks(device, 'The sofa.')
})

describe('Settings', () => {
  test('when the reminder is switched on, schedules the text that it previews', async () => {
    await enableInSettings()

    expect(screen.getByText('“The sofa.”')).toBeOnTheScreen()
    expect(getScheduledReminders()[0]).toEqual({
      time: '2027-03-01T13:00:00.000Z',
      text: 'Earlier today you wrote\n“The sofa.”',
    })
  })

  test('when the reminder is switched off, leaves none scheduled', async () => {
    await enableInSettings()

    await press('switch', 'Daily reminder')

    await waitFor(() => expect(getScheduledReminders()).toEqual([]))
  })

  test('when text is kept off the lock screen, no reminder quotes the note', async () => {
    await enableInSettings()

    await press('switch', 'Keep text off the lock screen')

    await waitFor(() => expect(getScheduledText()).not.toContain('sofa'))
    expect(getScheduledReminders()).toHaveLength(14)
  })

  test('when AI replies are off, offers no mentor question', async () => {
    await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

    await enableInSettings()

    expect(screen.queryByRole('radio', { name: 'Mentor’s question' })).toBeNull()
  })

  test('when notifications are denied, stays off and links to the system settings', async () => {
    device.services.reminders.setPermission('denied')
    await renderRoute(device, 'Settings')

    await press('switch', 'Daily reminder')
    await press('button', 'Open system settings')

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked()
    expect(device.services.links.getOpenedUrls()).toEqual([SYSTEM_SETTINGS_URL])
  })

  test('when the user allows notifications after a denial, schedules on resume', async () => {
    device.services.reminders.setPermission('denied')
    await renderRoute(device, 'Settings')
    await press('switch', 'Daily reminder')

    device.services.reminders.setPermission('granted')
    await resumeApp()

    await waitFor(() => expect(getScheduledReminders()).toHaveLength(14))
    expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull()
  })
})

describe('the scheduler', () => {
  test('when the quoted note is deleted, its text leaves every pending reminder', async () => {
    await enableInSettings()
    const { day } = await readAgenda(device)
    const note = await device.read(({ records }) => findDayQuote(records, day))

    await act(() => deleteNote(device.session, note))

    await waitFor(() => expect(getScheduledText()).not.toContain('sofa'))
    expect(getScheduledReminders()).toHaveLength(14)
  })

  test('when the app resumes and nothing has changed, does not reschedule', async () => {
    await enableInSettings()
    const cancel = jest.spyOn(device.services.reminders, 'cancel')

    await resumeApp()

    expect(cancel).not.toHaveBeenCalled()
  })

  test('when the session ends, clears the reminders, the widget and its taps', async () => {
    const { widgetStorage } = device.services
    await enableInSettings()
    expect(widgetStorage.getTimelineJson()).not.toBeNull()
    widgetStorage.queueTap('{}')
    screen.unmount()
    const sessionStore = createSessionStore(device.services)
    await sessionStore.restore()

    await sessionStore.end()

    expect(getScheduledReminders()).toEqual([])
    expect(widgetStorage.getTimelineJson()).toBeNull()
    expect(await widgetStorage.readTaps()).toEqual([])
  })
})

describe('the offer', () => {
  test('when no day is sealed, does not appear', async () => {
    await renderRoute(device, 'Tabs')

    expect(screen.queryByText(OFFER_TITLE)).toBeNull()
  })

  test('when accepted after the first seal, schedules from tomorrow at the chosen time', async () => {
    await sealToday(device)
    await renderRoute(device, 'Tabs')

    await press('radio', '20:00')
    await press('button', 'Remind me at 20:00')

    await waitFor(() => expect(getScheduledReminders()[0].time).toBe('2027-03-03T01:00:00.000Z'))
  })

  test('when declined, does not return after a relaunch', async () => {
    await sealToday(device)
    await renderRoute(device, 'Tabs')

    await press('button', 'No thanks')
    screen.unmount()
    await device.relaunch()
    await renderRoute(device, 'Tabs')

    expect(screen.queryByText(OFFER_TITLE)).toBeNull()
  })

  test('when accepted but denied by the system, links to the system settings', async () => {
    device.services.reminders.setPermission('denied')
    await sealToday(device)
    await renderRoute(device, 'Tabs')

    await press('button', /^Remind me at/)
    await press('button', 'Open system settings')

    expect(device.services.links.getOpenedUrls()).toEqual([SYSTEM_SETTINGS_URL])
  })
})
