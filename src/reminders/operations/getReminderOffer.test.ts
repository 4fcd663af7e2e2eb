import { createTestAccount, sealDates } from '@test/harness'
import { getReminderOffer } from './getReminderOffer'

async function createDeviceWithUnlock() {
  const device = await createTestAccount()
  await sealDates(device, '2027-03-01', '2027-03-08')
  return device
}

test('when a mentor unlock is still to be celebrated, waits for it', async () => {
  const device = await createDeviceWithUnlock()

  expect(await device.read(getReminderOffer)).toBeNull()
})

test('when AI replies are off, does not wait for an unlock that is never celebrated', async () => {
  const device = await createDeviceWithUnlock()
  await device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: false } })

  expect(await device.read(getReminderOffer)).toMatchObject({ title: 'Yesterday you wrote' })
})
