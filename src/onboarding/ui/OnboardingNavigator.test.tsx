import { fireEvent, screen } from '@testing-library/react-native'
import { createTestServer, createTestServices } from '@test/harness'
import { pressControl } from '@test/harness/pressControl'
import { renderApp } from '@test/harness/renderApp'

async function launchApp() {
  const server = createTestServer()
  const services = createTestServices(server)
  await renderApp(services)
  return { server, services }
}

async function openAgeStep() {
  await pressControl('Begin')
  await pressControl('Focus', 'checkbox')
  await pressControl('Continue')
}

describe('OnboardingNavigator', () => {
  it('when Welcome loses focus, stops the tilt sensor', async () => {
    const unsubscribe = jest.fn()
    await renderApp({
      ...createTestServices(createTestServer()),
      tilt: { subscribe: () => unsubscribe },
    })
    expect(unsubscribe).not.toHaveBeenCalled()

    await pressControl('Begin')

    expect(unsubscribe).toHaveBeenCalledTimes(1)
  })

  it('when no goal is chosen, disables Continue', async () => {
    await launchApp()

    await pressControl('Begin')

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
  })

  it('when five goals are chosen, disables the others', async () => {
    await launchApp()
    await pressControl('Begin')

    for (const name of ['Habits', 'Career', 'Focus', 'Calm', 'Money']) {
      await pressControl(name, 'checkbox')
    }

    expect(screen.getByRole('checkbox', { name: 'Health' })).toBeDisabled()
  })

  it('when a screen reader decrements the dial repeatedly, stops at 13', async () => {
    await launchApp()
    await openAgeStep()

    for (let count = 0; count < 15; count++) {
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      })
    }

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 13 })
  })

  it('when consent is unanswered, names the provider and waits for a choice', async () => {
    await launchApp()
    await openAgeStep()

    await pressControl('Continue')

    expect(screen.getByRole('radio', { name: /Example AI/ })).not.toBeChecked()
    expect(screen.getByRole('button', { name: /^Choose a book/ })).toBeDisabled()
  })

  it('when the first attempt is offline, a retry creates the account with the same choices', async () => {
    const { server, services } = await launchApp()
    await openAgeStep()
    await pressControl('One year older')
    await pressControl('Continue')
    await pressControl(/No AI/, 'radio')
    services.connectivity.setConnected(false)
    await pressControl('Choose a book')
    await screen.findByText('You’re offline.')

    services.connectivity.setConnected(true)
    await pressControl('Try again')

    await screen.findByText('Which book will you live first?')
    expect(server.listRecords('user-1', 'user')).toMatchObject([
      { goals: ['focus'], age: 26, aiConsent: false },
    ])
  })
})
