import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useUnistyles } from 'react-native-unistyles'
import { getLocalTime, getZonedTimestamp } from '@domain/calendar'
import type { TimePickerProps } from '../Services'

// The picker edits a time of day, so it runs on a fixed date in UTC, where no hour is skipped.
const PICKER_DATE = '2000-01-01'
const PICKER_TIME_ZONE = 'UTC'

export function NativeTimePicker({ time, onChange, onDismiss }: TimePickerProps): ReactElement {
  const { rt: runtime } = useUnistyles()

  function handleValueChange(_event: unknown, timestamp: Date): void {
    // Android's dialog has closed by now, and would open again for a new `value`.
    if (Platform.OS === 'android') onDismiss()
    onChange(getLocalTime(timestamp, PICKER_TIME_ZONE))
  }

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      themeVariant={runtime.themeName === 'dark' ? 'dark' : 'light'}
      timeZoneName={PICKER_TIME_ZONE}
      value={getZonedTimestamp(PICKER_DATE, time, PICKER_TIME_ZONE)}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  )
}
