import { type ReactElement, useState } from 'react'
import { Text } from '@/ui'
import { updateControls, useControls } from '../app/controlsStore'
import { BILLING_MODES, type FakeBilling, type StoreEvent } from '../fakes/createFakeBilling'
import { ActionRow } from './ActionRow'
import { ChoiceRow } from './ChoiceRow'
import { MenuSection } from './MenuSection'

const STORE_EVENTS: { event: StoreEvent; label: string }[] = [
  { event: 'approve', label: 'Approve pending' },
  { event: 'cancel', label: 'Stop renewal' },
  { event: 'expire', label: 'Expire' },
  { event: 'refund', label: 'Refund' },
]

export function StoreSection({ billing }: { billing: FakeBilling }): ReactElement {
  const controls = useControls()
  const [result, setResult] = useState('')
  const actions = STORE_EVENTS.map(({ event, label }) => ({
    label,
    onPress: () =>
      billing.simulateStoreEvent(event).then(
        () => setResult('Done. The app sees it at its next refresh, or on Restore.'),
        (error: Error) => setResult(`${error.message}.`),
      ),
  }))

  return (
    <MenuSection title="Store">
      <ChoiceRow
        label="Next purchase"
        values={BILLING_MODES}
        selectedValue={controls.billingMode}
        onSelect={(billingMode) => updateControls({ billingMode })}
      />
      <ActionRow actions={actions} />
      {result ? (
        <Text variant="bodySm" color="secondary" role="alert">
          {result}
        </Text>
      ) : null}
    </MenuSection>
  )
}
