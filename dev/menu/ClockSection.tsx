import { formatInTimeZone } from 'date-fns-tz'
import { type ReactElement, useSyncExternalStore } from 'react'
import type { DeviceClock } from '@/services'
import { Text } from '@/ui'
import { updateControls, useControls } from '../app/controlsStore'
import { getClockOffsetMs } from '../app/devControls'
import { ActionRow } from './ActionRow'
import { ChoiceRow } from './ChoiceRow'
import { CLOCK_JUMPS } from './clockJumps'
import { MenuSection } from './MenuSection'

const TIME_ZONES = [
  null,
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Tokyo',
  'Pacific/Auckland',
]

function formatTimeZone(timeZone: string | null): string {
  return timeZone?.replace(/.*\//, '').replace('_', ' ') ?? 'Device'
}

export function ClockSection({ clock }: { clock: DeviceClock }): ReactElement {
  const controls = useControls()
  const localTime = useSyncExternalStore(clock.subscribe, () =>
    formatInTimeZone(clock.now(), clock.getTimeZone(), 'EEEE d MMMM yyyy, HH:mm'),
  )
  const jumps = CLOCK_JUMPS.map(({ label, getTarget }) => ({
    label,
    onPress() {
      const target = getTarget({ timestamp: clock.now(), timeZone: clock.getTimeZone() })
      void updateControls({ clockOffsetMs: getClockOffsetMs(target) })
    },
  }))
  const reset = { label: 'Real time', onPress: () => updateControls({ clockOffsetMs: 0 }) }

  return (
    <MenuSection title="Clock">
      <Text>{localTime}</Text>
      <ActionRow actions={controls.clockOffsetMs === 0 ? jumps : [...jumps, reset]} />
      <ChoiceRow
        label="Time zone"
        values={TIME_ZONES}
        selectedValue={controls.timeZone}
        formatValue={formatTimeZone}
        onSelect={(timeZone) => updateControls({ timeZone })}
      />
    </MenuSection>
  )
}
