import { act, fireEvent, screen } from '@testing-library/react-native'
import { createFakeContentGenerator } from '@dev/fakes/createFakeContentGenerator'
import { findCatalogBook } from '@domain/books'
import { AppError } from '@domain/errors'
import { createTestAccount, createTestServer, type TestDevice } from '@test/harness'
import { pressControl } from '@test/harness/pressControl'
import { flushUpdates, renderRoute } from '@test/harness/renderApp'

const book = findCatalogBook('deep-work')!

async function createAccountWithModel({ aiConsent = true } = {}) {
  const generate = jest.fn(createFakeContentGenerator().generate)
  const server = createTestServer({ contentGenerator: { generate } })
  const device = await createTestAccount({ server, bookIds: [], profile: { aiConsent } })
  return { device, generate }
}

/** Ticks "A job" and skips to the last question, which takes text. */
async function openLastQuestion(device: TestDevice) {
  const view = await renderRoute(device, 'Questionnaire', { book })
  await pressControl('A job', 'checkbox')
  await pressControl('Next')
  while (!screen.queryByLabelText('Your answer')) await pressControl('Skip')
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Finishing a draft')
  await flushUpdates()
  return view
}

const listPlans = (device: TestDevice) => device.server.listRecords(device.userId, 'plan')
const findReadyPlan = () => screen.findByRole('button', { name: 'Stop this book' })

describe('the questionnaire', () => {
  it('when the model fails, offers the standard questions', async () => {
    const { device, generate } = await createAccountWithModel()
    generate.mockRejectedValue(new AppError('generation-failed'))
    await renderRoute(device, 'Questionnaire', { book })

    await pressControl('Use the standard questions')

    expect(await screen.findByText(/^Question 1 of/)).toBeOnTheScreen()
  })

  it('when "None of these" is ticked, clears the other options', async () => {
    const { device } = await createAccountWithModel()
    await renderRoute(device, 'Questionnaire', { book })
    await pressControl('Children', 'checkbox')

    await pressControl('None of these', 'checkbox')

    expect(screen.getByRole('checkbox', { name: 'Children' })).not.toBeChecked()
  })

  it('when the user goes back, shows the previous question with its answer', async () => {
    const { device } = await createAccountWithModel()
    await renderRoute(device, 'Questionnaire', { book })
    await pressControl('A job', 'checkbox')
    await pressControl('Next')

    await pressControl('Back')

    expect(screen.getByRole('checkbox', { name: 'A job' })).toBeChecked()
  })

  it('when the app relaunches, restores the page and the typed answer', async () => {
    const { device } = await createAccountWithModel()
    const view = await openLastQuestion(device)

    view.unmount()
    await device.relaunch()
    await renderRoute(device, 'Questionnaire', { book })

    expect(await screen.findByDisplayValue('Finishing a draft')).toBeOnTheScreen()
  })

  it('when an answer has crisis wording offline, shows the support message', async () => {
    const { device } = await createAccountWithModel()
    await openLastQuestion(device)
    device.services.connectivity.setConnected(false)

    fireEvent.changeText(screen.getByLabelText('Your answer'), 'I want to end my life')
    await pressControl('Make my plan')

    expect(screen.getByText('You deserve a real person right now')).toBeOnTheScreen()
  })

  it('when the user has not consented, makes the standard plan without a model call', async () => {
    const { device, generate } = await createAccountWithModel({ aiConsent: false })
    await openLastQuestion(device)

    await pressControl('Use the standard plan')

    await findReadyPlan()
    expect(generate).not.toHaveBeenCalled()
  })

  it('when the user consents on the last question, makes a personal plan', async () => {
    const { device } = await createAccountWithModel({ aiConsent: false })
    await openLastQuestion(device)

    await pressControl('Make it personal with AI')
    await pressControl('Allow and continue')

    await findReadyPlan()
    expect(listPlans(device)).toMatchObject([{ isPersonal: true }])
  })
})

describe('plan generation', () => {
  it('when submitted offline, a retry sends the same answers', async () => {
    const { device } = await createAccountWithModel()
    await openLastQuestion(device)
    device.services.connectivity.setConnected(false)
    await pressControl('Make my plan')
    await screen.findByRole('heading', { name: 'You’re offline' })

    device.services.connectivity.setConnected(true)
    await pressControl('Try again')

    await findReadyPlan()
    const [questionnaire] = device.server.listRecords(device.userId, 'questionnaire')
    expect(questionnaire.answers.map(({ value }) => value)).toEqual([
      ['A job'],
      'Finishing a draft',
    ])
  })

  it('when a failed plan is opened after a relaunch, offers the standard plan', async () => {
    const { device, generate } = await createAccountWithModel()
    const view = await openLastQuestion(device)
    generate.mockRejectedValue(new AppError('generation-failed'))
    await pressControl('Make my plan')
    await screen.findByText('Your plan didn’t come through')
    view.unmount()
    await device.relaunch()
    await device.sync()
    await renderRoute(device, 'Plan', { planId: 'plan:deep-work' })

    await pressControl('Use the standard plan')

    await findReadyPlan()
    expect(listPlans(device)).toMatchObject([{ status: 'ready', isPersonal: false }])
  })

  it('when a plan stays generating for over 60 s after a relaunch, shows the timeout', async () => {
    const { device, generate } = await createAccountWithModel()
    const view = await openLastQuestion(device)
    generate.mockReturnValue(new Promise(() => {}))
    await pressControl('Make my plan')
    view.unmount()
    await device.relaunch()
    await device.sync()
    await renderRoute(device, 'Plan', { planId: 'plan:deep-work' })
    await screen.findByText('Writing chapters, 0 of 7')

    await act(async () => device.setLocalTime('2027-03-01 09:02'))

    expect(await screen.findByText(/longer than a minute/)).toBeOnTheScreen()
  })
})
