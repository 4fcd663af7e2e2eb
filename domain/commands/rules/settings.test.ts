import { createTestAccount, readRecord, sealDates } from '@test/harness'

test('when there is no consent, refuses to switch AI replies on', async () => {
  const device = await createTestAccount({ profile: { aiConsent: false } })

  await expect(
    device.run({ type: 'updateSettings', payload: { aiRepliesEnabled: true } }),
  ).rejects.toMatchObject({ code: 'consent-required' })
})

test('when a mentor is locked, refuses to make them active', async () => {
  const device = await createTestAccount()

  await expect(
    device.run({ type: 'updateSettings', payload: { activeMentorId: 'laozi' } }),
  ).rejects.toMatchObject({ code: 'mentor-locked' })
})

test('when the settings name paid access, refuses them', async () => {
  const device = await createTestAccount()

  await expect(
    device.run({ type: 'updateSettings', payload: { proActive: true } as never }),
  ).rejects.toMatchObject({ code: 'invalid-input' })
})

test('when the user works daily for two weeks, unlocks another mentor', async () => {
  const device = await createTestAccount()

  await sealDates(device, '2027-03-01', '2027-03-14')

  const { unlockedMentorIds } = await readRecord(device, 'progress', 'progress')
  expect(unlockedMentorIds.length).toBeGreaterThan(1)
})
