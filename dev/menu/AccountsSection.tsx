import type { ReactElement } from 'react'
import { Text } from '@/ui'
import { updateControls } from '../app/controlsStore'
import { relaunch } from '../app/relaunch'
import { SEED_LABELS, SEED_NAMES, type SeedName } from '../seeds/seedNames'
import { ActionRow } from './ActionRow'
import { MenuSection } from './MenuSection'

async function loadSeed(seedName: SeedName): Promise<void> {
  await updateControls({ isConnected: true })
  await relaunch({ seedName })
}

export function AccountsSection(): ReactElement {
  const seeds = SEED_NAMES.map((seedName) => ({
    label: SEED_LABELS[seedName],
    onPress: () => loadSeed(seedName),
  }))
  const reinstall = { label: 'Reinstall', onPress: () => relaunch({ reinstall: true }) }

  return (
    <MenuSection title="Start again">
      <Text variant="bodySm" color="secondary">
        Each of these removes the account from this device and restarts the app.
      </Text>
      <ActionRow actions={[...seeds, reinstall]} />
    </MenuSection>
  )
}
