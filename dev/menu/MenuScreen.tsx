import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Button, Screen } from '@/ui'
import type { DevEnvironment } from '../app/createDevEnvironment'
import { AccountsSection } from './AccountsSection'
import { ClockSection } from './ClockSection'
import { ConditionsSection } from './ConditionsSection'
import { RemindersSection } from './RemindersSection'
import { StoreSection } from './StoreSection'
import { StorybookScreen } from './StorybookScreen'

interface MenuScreenProps {
  services: DevEnvironment['services']
  onClose(): void
}

export function MenuScreen({ services, onClose }: MenuScreenProps): ReactElement {
  const [isStorybookOpen, setIsStorybookOpen] = useState(false)

  if (isStorybookOpen) {
    return <StorybookScreen services={services} onBack={() => setIsStorybookOpen(false)} />
  }
  return (
    <Screen
      navigationBar={{ title: 'Developer menu', onClose, hasDivider: true }}
      contentStyle={styles.content}
    >
      <ClockSection clock={services.clock} />
      <AccountsSection />
      <ConditionsSection />
      <StoreSection billing={services.billing} />
      <RemindersSection services={services} />
      <Button label="Open Storybook" variant="outline" onPress={() => setIsStorybookOpen(true)} />
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingTop: theme.space.md },
}))
