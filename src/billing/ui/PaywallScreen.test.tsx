import { screen, userEvent } from '@testing-library/react-native'
import type { PaywallReason } from '@/routes'
import { AppError } from '@domain/errors'
import { createTestAccount } from '@test/harness'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

async function renderPaywall(reason: PaywallReason = 'book') {
  const device = await createTestAccount()
  device.setLocalTime('2027-04-01 09:00')
  await renderRoute(device, 'Paywall', { reason })
  await screen.findByText('$39.99')
  return device
}

it.each([
  ['book', 'The free plan holds one book at a time.'],
  ['chapter', 'You’ve opened today’s free chapter.'],
  ['chat', 'Free chat is three messages after a task.'],
] as const)('when opened for a %s, gives that reason', async (reason, expectedText) => {
  await renderPaywall(reason)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('when the monthly plan is chosen and bought, shows its renewal date', async () => {
  await renderPaywall()

  await press('radio', /Monthly/)
  await press('button', 'Subscribe for $6.99 a month')

  expect(await screen.findByText('Monthly, renews on 1 May 2027')).toBeOnTheScreen()
})

it('when the purchase is cancelled, shows no message', async () => {
  const device = await renderPaywall()
  device.services.billing.setMode('cancel')

  await press('button', 'Subscribe for $39.99 a year')

  expect(screen.queryByRole('alert')).toBeNull()
  expect(screen.getByText('Always free:')).toBeOnTheScreen()
})

it('when the purchase fails, says so and offers a retry', async () => {
  const device = await renderPaywall()
  device.services.billing.setMode('failure')

  await press('button', 'Subscribe for $39.99 a year')

  expect(await screen.findByText('The purchase didn’t go through.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()
})

it('when a payment is unconfirmed, confirms it without a second purchase', async () => {
  const device = await renderPaywall()
  const purchase = jest.spyOn(device.services.billing, 'purchase')
  jest.spyOn(device.services.backend, 'call').mockRejectedValueOnce(new AppError('unavailable'))
  await press('button', 'Subscribe for $39.99 a year')

  await press('button', 'Check again')

  expect(await screen.findByText('Plus is yours')).toBeOnTheScreen()
  expect(purchase).toHaveBeenCalledTimes(1)
})
