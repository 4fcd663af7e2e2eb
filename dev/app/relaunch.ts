import { reloadAppAsync } from 'expo'
import { updateControls } from './controlsStore'
import type { LaunchOptions } from './devControls'

export async function relaunch(launchOptions: LaunchOptions = {}): Promise<void> {
  await updateControls({ launchOptions })
  await reloadAppAsync()
}
