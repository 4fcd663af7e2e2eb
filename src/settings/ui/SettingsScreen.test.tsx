import { act, screen, userEvent } from '@testing-library/react-native'
import { getUser } from '@domain/records'
import { createTestAccount, type TestDevice } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

async function renderSettings(options?: Parameters<typeof createTestAccount>[0]) {
  const device = await createTestAccount(options)
  await renderRoute(device, 'Settings')
  return device
}

const readUser = (device: TestDevice) => device.read(({ records }) => getUser(records))

it('when AI replies are switched off, stores it and hides the mentor', async () => {
  const device = await renderSettings()

  await press('switch', 'AI replies')

  expect(await readUser(device)).toMatchObject({ aiRepliesEnabled: false })
  expect(screen.queryByText('Your mentor')).toBeNull()
})

it('when AI replies are switched on without consent, asks before enabling them', async () => {
  const device = await renderSettings({ profile: { aiConsent: false } })

  await press('switch', 'AI replies')
  expect(await readUser(device)).toMatchObject({ aiRepliesEnabled: false })
  await press('button', 'Turn on AI replies')

  expect(await readUser(device)).toMatchObject({ aiConsent: true, aiRepliesEnabled: true })
})

it('when a theme is chosen, stores it on the device', async () => {
  const device = await renderSettings()

  await press('radio', 'Dark')

  expect(await device.services.keyValueStorage.getItem('appearance')).toContain('"dark"')
})

it('when the provider refuses a sign-in, says so and still offers sign-in', async () => {
  const device = await renderSettings()
  device.services.identityProvider.setMode('failure')

  await press('button', 'Continue with Google')

  expect(await screen.findByText(/Sign-in didn’t finish/)).toBeOnTheScreen()
  expect(screen.getByText(/You are a guest/)).toBeOnTheScreen()
})

it('when there is nothing to restore, says so', async () => {
  await renderSettings()

  await press('button', /Restore purchase/)

  expect(await screen.findByText('No active subscription found.')).toBeOnTheScreen()
})

it('when a guest’s auth session belongs to another account, offers to finish the switch', async () => {
  const device = await renderSettings()
  jest.spyOn(device.services.authentication, 'getUserId').mockResolvedValue('other-user')

  await act(() => device.sync().catch(() => undefined))

  expect(await screen.findByRole('button', { name: 'Open my account' })).toBeOnTheScreen()
})
