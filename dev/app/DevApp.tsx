import { hideAsync } from 'expo-splash-screen'
import { type ReactElement, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { App } from '@/App'
import { DevMenu } from '../menu/DevMenu'
import { controlsStore } from './controlsStore'
import type { DevEnvironment } from './createDevEnvironment'
import { startDevEnvironment } from './startDevEnvironment'
import { StartupStatus } from './StartupStatus'

const pendingEnvironment = startDevEnvironment()

export function DevApp(): ReactElement {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null)
  const [error, setError] = useState<Error | null>(null)
  const themeOverride = useStore(controlsStore, (controls) => controls.themeOverride)

  useEffect(() => {
    pendingEnvironment.then(setEnvironment, (startupError: Error) => {
      console.error(startupError)
      setError(startupError)
      void hideAsync()
    })
  }, [])

  if (!environment) return <StartupStatus error={error} />
  return (
    <>
      <App services={environment.services} themeOverride={themeOverride} />
      {/* Browser automation sets `webdriver`; the handle stays out of tests and screenshots. */}
      {navigator.webdriver ? null : <DevMenu environment={environment} />}
    </>
  )
}
