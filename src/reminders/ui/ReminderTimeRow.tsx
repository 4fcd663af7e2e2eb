import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatTimeOfDay } from '@/intl'
import { useServices } from '@/services'
import { ListRow } from '@/ui'

interface ReminderTimeRowProps {
  /** `HH:mm`. */
  time: string
  onChange: (time: string) => void
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { t } = useLingui()
  const { TimePicker } = useServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="clock"
        title={t`Time`}
        value={formatTimeOfDay(time)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <View style={styles.picker}>
          <TimePicker time={time} onChange={onChange} onDismiss={() => setIsPickerOpen(false)} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  picker: { alignItems: 'center', paddingBottom: theme.space.sm },
}))
