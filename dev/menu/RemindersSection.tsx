import { formatInTimeZone } from 'date-fns-tz'
import type { ReactElement } from 'react'
import { ListRow, Text } from '@/ui'
import { updateControls, useControls } from '../app/controlsStore'
import type { DevEnvironment } from '../app/createDevEnvironment'
import { ChoiceRow } from './ChoiceRow'
import { MenuSection } from './MenuSection'

export function RemindersSection({ services }: Pick<DevEnvironment, 'services'>): ReactElement {
  'use no memo' // The fake is not observable, so each render reads it again.
  const controls = useControls()
  const reminders = services.reminders.getScheduledReminders()

  return (
    <MenuSection title="Reminders">
      <ChoiceRow
        label="Notification permission"
        values={['undetermined', 'granted', 'denied'] as const}
        selectedValue={controls.notificationPermission}
        onSelect={(notificationPermission) => updateControls({ notificationPermission })}
      />
      {reminders.length === 0 ? <Text color="secondary">None is scheduled.</Text> : null}
      {reminders.map(({ time, text }) => (
        <ListRow
          key={time}
          title={formatInTimeZone(time, services.clock.getTimeZone(), 'EEE d MMM, HH:mm')}
          description={text}
        />
      ))}
    </MenuSection>
  )
}
