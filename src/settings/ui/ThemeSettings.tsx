import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { type ThemePreference, useThemePreference } from '@/appearance'
import { formatTimeOfDay } from '@/intl'
import { SegmentedControl, Text } from '@/ui'

export function ThemeSettings(): ReactElement {
  const { t } = useLingui()
  const [preference, setPreference] = useThemePreference()
  const eveningTime = formatTimeOfDay('18:00')
  return (
    <>
      <SegmentedControl<ThemePreference>
        label={t`Theme`}
        options={[
          { value: 'system', label: t`System` },
          { value: 'light', label: t`Light` },
          { value: 'dark', label: t`Dark` },
        ]}
        value={preference}
        onChange={setPreference}
      />
      <Text variant="bodySm" color="secondary">
        {t`Light turns warmer and dimmer after ${eveningTime}.`}
      </Text>
    </>
  )
}
