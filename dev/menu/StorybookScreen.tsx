import { lazy, type ReactElement, Suspense } from 'react'
import type { Services } from '@/services'
import { Screen } from '@/ui'
import { StartupStatus } from '../app/StartupStatus'

const Storybook = lazy(async () => ({ default: (await import('../storybook')).Storybook }))

interface StorybookScreenProps {
  services: Services
  onBack(): void
}

export function StorybookScreen({ services, onBack }: StorybookScreenProps): ReactElement {
  return (
    <Screen navigationBar={{ title: 'Storybook', onBack }} isScrollable={false} hasGutter={false}>
      <Suspense fallback={<StartupStatus error={null} />}>
        <Storybook services={services} />
      </Suspense>
    </Screen>
  )
}
