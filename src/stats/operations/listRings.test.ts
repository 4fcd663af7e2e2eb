import { completeTasks, createTestAccount, sealDates, sealToday } from '@test/harness'
import { listRings } from './listRings'

test('when 32 days are sealed, returns the latest 30 with their ordinals', async () => {
  const device = await createTestAccount({ chapterCount: 33 })
  await sealDates(device, '2027-03-01', '2027-04-01')

  const rings = await device.read(listRings)

  expect(rings).toHaveLength(30)
  expect(rings[0]).toMatchObject({ ordinal: 3, date: '2027-03-03' })
  expect(rings.at(-1)).toMatchObject({ ordinal: 32, date: '2027-04-01' })
})

test('when a sealed day has a note, quotes it', async () => {
  const device = await createTestAccount()
  await completeTasks(device, 'I walked before breakfast.')
  await sealToday(device)

  expect(await device.read(listRings)).toMatchObject([{ quote: 'I walked before breakfast.' }])
})

test('when the day’s only note has crisis wording, quotes nothing', async () => {
  const device = await createTestAccount()
  await completeTasks(device, 'I want to kill myself.')
  await sealToday(device)

  expect(await device.read(listRings)).toMatchObject([{ quote: null }])
})
